import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import AccuracyPill from '../../../components/AccuracyPill.js';
import AppText from '../../../components/AppText.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import FocusedStatusBar from '../../../components/FocusedStatusBar.js';
import IconButton from '../../../components/IconButton.js';
import Notice from '../../../components/Notice.js';
import { SPACING } from '../../../constants/theme.js';
import { useLimitWarning } from '../../../hooks/capture/useLimitWarning.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useServices } from '../../../hooks/useServices.js';
import { useTheme } from '../../../hooks/useTheme.js';
import CameraFrame from './CameraFrame.js';
import ShutterButton from './ShutterButton.js';

const CAMERA_START_TIMEOUT_MS = 20_000;

function getHintKey({ hasTimedOut, fix }) {
  if (!hasTimedOut) return 'capture.camera.hint';
  return fix ? 'capture.camera.weakGpsHint' : 'capture.camera.noFixHint';
}

/** The live camera, open while `isActive`. The shutter calls `onShutter` with the camera's preview. */
export default function Viewfinder({ kind, isActive, location, isBusy, error, onShutter }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { camera } = useServices();
  const navigation = useNavigation();
  const limitCode = useLimitWarning(kind);
  const previewRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const limitMessage = limitCode && t(`capture.camera.${limitCode}`);

  useAnnouncement(hasFailed ? t('capture.camera.unavailableTitle') : limitMessage);

  // A camera that another app holds can stay black without reporting an error.
  useEffect(() => {
    if (!isActive || isReady || hasFailed) return undefined;
    const timer = setTimeout(() => setHasFailed(true), CAMERA_START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isActive, isReady, hasFailed]);

  function restartCamera() {
    setIsReady(false);
    setHasFailed(false);
  }

  const notices = (
    <>
      {hasFailed && (
        <Notice
          tone="danger"
          title={t('capture.camera.unavailableTitle')}
          message={t('capture.camera.unavailableMessage')}
          actionLabel={t('common.retry')}
          onPress={restartCamera}
        />
      )}
      <ErrorNotice error={error} />
      {limitMessage && <Notice role="alert" message={limitMessage} />}
    </>
  );

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.camera }]}>
      <FocusedStatusBar style="light" />
      <View style={styles.topBar}>
        <IconButton
          icon="close"
          color="onCamera"
          label={t('capture.camera.close')}
          onPress={navigation.goBack}
        />
        <View style={styles.accuracy}>
          <AccuracyPill isLocating accuracyM={location.fix?.accuracyM ?? null} />
        </View>
      </View>
      <CameraFrame overlay={notices}>
        {isActive && !hasFailed && (
          <camera.Preview
            ref={previewRef}
            style={styles.fill}
            onReady={() => setIsReady(true)}
            onError={() => setHasFailed(true)}
          />
        )}
      </CameraFrame>
      <View style={styles.controls}>
        <AppText variant="small" color="onCamera" align="center" maxFontSizeMultiplier={1.4}>
          {t(getHintKey(location))}
        </AppText>
        <ShutterButton
          isBusy={isBusy}
          disabled={!isReady || hasFailed}
          onPress={() => onShutter(previewRef.current)}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.sm,
    paddingRight: SPACING.md,
  },
  accuracy: { flexShrink: 1 },
  controls: { gap: SPACING.md, padding: SPACING.md },
});
