import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice.js';
import { useCaptureLocation } from '../../../hooks/capture/useCaptureLocation.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive.js';

/** The live GPS accuracy, as the camera would see it, so that the user can find a better position. */
export default function GpsStatusNotice() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { fix, isAccurate } = useCaptureLocation({
    isEnabled: useIsScreenActive(),
    capturedAtMs: null,
  });

  if (!fix) return <Notice icon="crosshairs" message={t('accounts.help.location.searching')} />;

  const values = { distance: formatDistance(fix.accuracyM) };
  return isAccurate ? (
    <Notice
      tone="success"
      icon="crosshairs-gps"
      message={t('accounts.help.location.accurate', values)}
    />
  ) : (
    <Notice icon="crosshairs-question" message={t('accounts.help.location.weak', values)} />
  );
}
