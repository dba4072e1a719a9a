import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import { useStatsText } from '../../../hooks/dashboard/useStatsText.js';

/** For an earlier month, says that `mmcCount` is today's, since past registrations are not kept. */
export default function RegisteredTodayNote({ period, mmcCount }) {
  const { t } = useTranslation();
  const { formatPeriod } = useStatsText();
  if (!period.isEarlier) return null;

  return (
    <AppText variant="caption" color="textSecondary">
      {t('dashboard.stat.registeredToday', { total: mmcCount, month: formatPeriod(period) })}
    </AppText>
  );
}
