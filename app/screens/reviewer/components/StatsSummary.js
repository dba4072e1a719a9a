import { sumStats } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Notice from '../../../components/Notice.js';
import StatTile from '../../../components/StatTile.js';
import TileGrid from '../../../components/TileGrid.js';
import { useStatsText } from '../../../hooks/dashboard/useStatsText.js';
import { sumAreaCounts } from '../../../utils/area-counts.js';
import { buildTrend, calculateDailyAverage } from '../../../utils/dashboard/trend.js';
import RegisteredTodayNote from './RegisteredTodayNote.js';

/** The four statistics of the data of `useLiveStats`, with what a reader must know about them. */
export default function StatsSummary({ stats, filters }) {
  const { t } = useTranslation();
  const { formatPeriod, listStatistics } = useStatsText();
  const { level, scope } = filters;
  const { period } = stats;
  const periodName = formatPeriod(period);

  const values = sumStats(stats.totalStats, level);
  const { mmcCount } = sumAreaCounts(scope.areas, level);
  const dailyAverage =
    period.type === 'day' ? null : calculateDailyAverage(buildTrend(stats, level));
  const isOutdated = period.key !== filters.period.key;
  const noReportsKey = isOutdated || period.isEarlier ? 'earlier' : period.type;

  return (
    <>
      {isOutdated && (
        <AppText variant="label">{t('dashboard.stat.savedPeriod', { period: periodName })}</AppText>
      )}
      <TileGrid>
        {listStatistics({ values, mmcCount, dailyAverage }).map((statistic) => (
          <StatTile key={statistic.icon} {...statistic} />
        ))}
      </TileGrid>
      <RegisteredTodayNote period={period} mmcCount={mmcCount} />
      {values.classReports + values.visits === 0 && (
        <Notice
          tone="neutral"
          icon="calendar-blank-outline"
          title={t(`dashboard.noReports.${noReportsKey}`, { period: periodName })}
        />
      )}
    </>
  );
}
