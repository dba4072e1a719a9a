import { useTranslation } from 'react-i18next';

import Pill from './Pill.js';

const STATUS_STYLES = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  queued: { tone: 'warning', icon: 'clock-outline' },
  uploading: { tone: 'info', icon: 'cloud-upload-outline' },
  sent: { tone: 'info', icon: 'check' },
  accepted: { tone: 'success', icon: 'check-all' },
  flagged: { tone: 'danger', icon: 'flag-outline' },
  needsAttention: { tone: 'danger', icon: 'alert-circle-outline' },
};

/** A report's status, as an icon and a word. */
export default function StatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill {...STATUS_STYLES[status]} label={t(`status.${status}`)} />;
}
