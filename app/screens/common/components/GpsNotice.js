import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';

/** Says that a photo still waits for an accurate fix, or what saving it without one means. */
export default function GpsNotice({ location: { fix, hasTimedOut, remainingSeconds } }) {
  const { t } = useTranslation();
  const problem = fix ? 'weak' : 'missing';
  const stateName = hasTimedOut ? problem : 'waiting';
  const message = t(`capture.gps.${stateName}Message`);
  useAnnouncement(message);

  return (
    <Notice
      tone={hasTimedOut ? 'warning' : 'info'}
      icon="crosshairs-question"
      title={t(`capture.gps.${stateName}Title`, { seconds: remainingSeconds })}
      message={message}
    />
  );
}
