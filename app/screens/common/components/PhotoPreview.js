import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import PhotoFrame from '../../../components/PhotoFrame.js';
import Screen from '../../../components/Screen.js';
import { SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import CaptureFacts from './CaptureFacts.js';
import GpsNotice from './GpsNotice.js';

// An upright photo must leave room for its time and position.
const MAX_PHOTO_HEIGHT_RATIO = 0.46;

function getSaveLabelKey({ hasTimedOut, fix }, error) {
  if (error) return 'common.retry';
  if (!hasTimedOut) return 'common.continue';
  return fix ? 'capture.gps.saveWeak' : 'capture.gps.saveMissing';
}

/** The photo just taken, with its time and position, and the choice to retake or keep it. */
export default function PhotoPreview({
  photo,
  capture,
  school,
  location,
  isBusy,
  error,
  onRetake,
  onRetryStamp,
  onSave,
}) {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const windowSize = useWindowDimensions();
  const aspectRatio = photo.isStamped ? photo.width / photo.height : 1;
  const width = Math.min(
    windowSize.width - 2 * SPACING.md,
    windowSize.height * MAX_PHOTO_HEIGHT_RATIO * aspectRatio,
  );
  const isLocating = !location.isAccurate && !location.hasTimedOut;

  const retakeButton = (
    <Button
      variant="secondary"
      label={t('capture.preview.retake')}
      disabled={isBusy}
      onPress={onRetake}
    />
  );
  const saveButton = (
    <Button
      label={t(getSaveLabelKey(location, error))}
      isLoading={isBusy}
      disabled={photo.isStamped && isLocating}
      onPress={photo.isStamped ? onSave : onRetryStamp}
    />
  );
  const footer = location.hasTimedOut ? (
    <>
      {saveButton}
      <ButtonRow>
        {retakeButton}
        {location.canImprove && (
          <Button
            variant="secondary"
            label={t('capture.gps.keepWaiting')}
            onPress={location.restartTimeout}
          />
        )}
      </ButtonRow>
    </>
  ) : (
    <ButtonRow>
      {retakeButton}
      {saveButton}
    </ButtonRow>
  );

  return (
    <Screen title={t('capture.preview.title')} subtitle={getName(school)} footer={footer}>
      <ErrorNotice error={error} />
      {!location.isAccurate && <GpsNotice location={location} />}
      <PhotoFrame
        uri={photo.uri}
        size="full"
        resizeMode="contain"
        style={{ alignSelf: 'center', aspectRatio, width }}
      />
      <CaptureFacts capture={capture} school={school} isLocating={isLocating} />
    </Screen>
  );
}
