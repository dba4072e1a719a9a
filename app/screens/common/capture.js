import { buildCapture, formatStampText } from '@pathchitra/functions/domain';

import DiscardDialog from '../../components/DiscardDialog.js';
import { useCaptureLocation } from '../../hooks/capture/useCaptureLocation.js';
import { useCapturePermissions } from '../../hooks/capture/useCapturePermissions.js';
import { useStampedPhoto } from '../../hooks/capture/useStampedPhoto.js';
import { useDraftRoute } from '../../hooks/outbox/useDraftRoute.js';
import { useUserOutbox } from '../../hooks/outbox/useUserOutbox.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useIsScreenActive } from '../../hooks/useIsScreenActive.js';
import PermissionExplainer from './components/PermissionExplainer.js';
import PhotoPreview from './components/PhotoPreview.js';
import StampView from './components/StampView.js';
import Viewfinder from './components/Viewfinder.js';

/** Takes the photo of a class or a visit, saves it as a draft, and opens that draft's form. */
export default function Capture({ navigation, route }) {
  const { kind, school } = route.params;
  const { createDraft } = useUserOutbox();
  const formRoute = useDraftRoute({ kind });
  const permissions = useCapturePermissions();
  const isScreenActive = useIsScreenActive();
  const isActive = isScreenActive && permissions.areGranted;
  const { photo, stampJob, isBusy, error, takePhoto, retryStamp, savePhoto, discardPhoto } =
    useStampedPhoto();
  const location = useCaptureLocation({
    // A photo must reach its GPS timeout even if location is turned off after the shot.
    isEnabled: photo ? isScreenActive : isActive,
    capturedAtMs: photo?.capturedAtMs ?? null,
  });
  const guard = useDiscardGuard(photo !== null);
  const statusProps = { location, isBusy, error };

  if (!photo && permissions.states && !permissions.areGranted) {
    return (
      <PermissionExplainer states={permissions.states} onRequest={permissions.requestPermissions} />
    );
  }
  if (!photo) {
    // The key resets the shutter, which must wait for a camera that is opened again.
    return (
      <Viewfinder
        key={String(isActive)}
        kind={kind}
        isActive={isActive}
        onShutter={takePhoto}
        {...statusProps}
      />
    );
  }

  const capture = buildCapture(photo.capturedAtMs, location.fix);

  async function saveDraft(photoUri) {
    const draft = await createDraft({ kind, photoUri, school, capture });
    guard.allowLeaving();
    // `replace` acts on the top route, which is Tabs if the user left during a slow write.
    if (navigation.isFocused()) navigation.replace(formRoute, { itemId: draft.id });
  }

  return (
    <>
      {stampJob && (
        <StampView text={formatStampText({ ...capture, eiin: school.eiin })} {...stampJob} />
      )}
      <PhotoPreview
        photo={photo}
        capture={capture}
        school={school}
        onRetake={discardPhoto}
        onRetryStamp={retryStamp}
        onSave={() => savePhoto(saveDraft)}
        {...statusProps}
      />
      <DiscardDialog guard={guard} keyPrefix="capture.discard" />
    </>
  );
}
