import { useTranslation } from 'react-i18next';

import QueryPlaceholder from '../../components/QueryPlaceholder.js';
import QueryView from '../../components/QueryView.js';
import ReportRow from '../../components/ReportRow.js';
import SavedDataNotice from '../../components/SavedDataNotice.js';
import Section from '../../components/Section.js';
import Skeleton from '../../components/Skeleton.js';
import TabScreen from '../../components/TabScreen.js';
import { useFollowUpCount } from '../../hooks/dashboard/useFollowUps.js';
import { useLiveStats } from '../../hooks/dashboard/useLiveStats.js';
import { useStatsFilters } from '../../hooks/dashboard/useStatsFilters.js';
import { useStatsText } from '../../hooks/dashboard/useStatsText.js';
import { useLatestReports } from '../../hooks/reports/useLatestReports.js';
import { sumAreaCounts } from '../../utils/area-counts.js';
import { buildLatestReportsFilter } from '../../utils/dashboard/report-filter.js';
import DashboardShortcuts from './components/DashboardShortcuts.js';
import FollowUpNotice from './components/FollowUpNotice.js';
import LatestReportsMap from './components/LatestReportsMap.js';
import LiveStatus from './components/LiveStatus.js';
import NoLatestReports from './components/NoLatestReports.js';
import StatsFilters from './components/StatsFilters.js';
import StatsSummary from './components/StatsSummary.js';
import TrendCard from './components/TrendCard.js';

const LISTED_REPORT_COUNT = 5;
// This many are read from each of the two report collections whenever the dashboard opens.
const MAPPED_REPORT_COUNT = 10;

const STATS_SKELETON = (
  <>
    <Skeleton variant="tiles" />
    <Skeleton variant="block" />
  </>
);

/** The reviewer's first tab: live statistics, the trend, the latest reports and their map. */
export default function Dashboard({ navigation }) {
  const { t } = useTranslation();
  const { formatScopeName } = useStatsText();
  const filters = useStatsFilters();
  const { areasQuery, level, period, scope, selection } = filters;
  const statsQuery = useLiveStats(filters);
  const followUpQuery = useFollowUpCount(filters, 'last7Days');
  const reportFilter = scope && buildLatestReportsFilter(filters);
  const reportsQuery = useLatestReports(reportFilter, MAPPED_REPORT_COUNT);
  const queries = [areasQuery, statsQuery, followUpQuery, reportsQuery];
  const refetchAll = () => queries.forEach((query) => query.refetch());
  const reports = reportsQuery.data;
  const hasSchools = Boolean(scope) && sumAreaCounts(scope.areas, level).schoolCount > 0;

  // Without a connection both listeners fail, and the statistics already say so.
  const showsReports = Boolean(scope) && (Boolean(reports) || !statsQuery.error);

  return (
    <TabScreen
      showsAvatar
      eyebrow={scope && t('tabs.Dashboard')}
      title={scope ? formatScopeName(scope) : t('tabs.Dashboard')}
      subtitle={<LiveStatus query={statsQuery} />}
      isRefreshing={queries.some((query) => query.isRefreshing)}
      onRefresh={refetchAll}
    >
      <StatsFilters filters={filters} />
      <QueryView query={{ ...statsQuery, refetch: refetchAll }} skeleton={STATS_SKELETON}>
        {(stats) => (
          <>
            <StatsSummary stats={stats} filters={filters} />
            <TrendCard key={stats.period.key} stats={stats} level={level} />
          </>
        )}
      </QueryView>
      {hasSchools && (
        <FollowUpNotice
          listName="last7Days"
          count={followUpQuery.data}
          onPress={() => navigation.navigate('FollowUp', { selection })}
        />
      )}
      <DashboardShortcuts selection={selection} />

      {showsReports && (
        <Section
          title={t('dashboard.latest.title')}
          actionLabel={reports?.length > LISTED_REPORT_COUNT && t('common.seeAll')}
          onAction={() => navigation.navigate('LatestReports', { selection, filter: reportFilter })}
        >
          {!reports && <QueryPlaceholder query={reportsQuery} />}
          {!statsQuery.error && <SavedDataNotice query={reportsQuery} />}
          {reports?.length === 0 && <NoLatestReports period={period} />}
          {reports?.slice(0, LISTED_REPORT_COUNT).map((report) => (
            <ReportRow key={report.id} report={report} showsSchool />
          ))}
        </Section>
      )}
      {reports && (
        <LatestReportsMap
          key={JSON.stringify(reportFilter)}
          filter={reportFilter}
          reports={reports}
          hasMore={reports.length === MAPPED_REPORT_COUNT}
        />
      )}
    </TabScreen>
  );
}
