import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import Button from '../../components/Button.js';
import ErrorState from '../../components/ErrorState.js';
import Screen from '../../components/Screen.js';
import Skeleton from '../../components/Skeleton.js';
import { useReportPhoto } from '../../hooks/reports/useReportPhoto.js';
import { useFormatter } from '../../hooks/useFormatter.js';

const BUTTON_ZOOM = 3;
const MAX_ZOOM = 6;

/** A report's full photo, with pinch and button zoom. */
export default function PhotoViewer({ route }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { photoKey, capturedAtMs } = route.params;
  const { uri, error, refetch } = useReportPhoto(photoKey, 'full');
  const [isEnlarged, setIsEnlarged] = useState(false);
  const header = { title: t('review.photo.title'), subtitle: formatDateTime(capturedAtMs) };

  if (!uri) {
    return (
      <Screen {...header}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton variant="block" height={260} />
        )}
      </Screen>
    );
  }

  // The button serves those who cannot pinch.
  const zoomButton = (
    <Button
      variant="secondary"
      icon={isEnlarged ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      label={isEnlarged ? t('review.photo.zoomOut') : t('review.photo.zoomIn')}
      onPress={() => setIsEnlarged(!isEnlarged)}
    />
  );

  return (
    <Screen {...header} isScrollable={false} footer={zoomButton}>
      <ReactNativeZoomableView
        key={String(isEnlarged)}
        initialZoom={isEnlarged ? BUTTON_ZOOM : 1}
        minZoom={1}
        maxZoom={MAX_ZOOM}
        zoomStep={1.5}
        visualTouchFeedbackEnabled={false}
      >
        <Image
          alt={t('outbox.photo.label')}
          source={{ uri }}
          resizeMode="contain"
          style={styles.image}
        />
      </ReactNativeZoomableView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
