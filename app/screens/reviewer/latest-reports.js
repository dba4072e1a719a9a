import { useTranslation } from 'react-i18next';

import QueryList from '../../components/QueryList.js';
import ReportRow from '../../components/ReportRow.js';
import Screen from '../../components/Screen.js';
import { useStatsFilters } from '../../hooks/dashboard/useStatsFilters.js';
import { useStatsText } from '../../hooks/dashboard/useStatsText.js';
import { useReportPages } from '../../hooks/reports/useReportPages.js';
import NoLatestReports from './components/NoLatestReports.js';

/** Every report of the dashboard's list. Params: its `selection` and its report `filter`. */
export default function LatestReports({ route }) {
  const { t } = useTranslation();
  const { formatLevel, formatPeriod, formatScopeName } = useStatsText();
  const { level, period, scope } = useStatsFilters(route.params.selection);
  const query = useReportPages(route.params.filter);
  const subtitleParts = [
    scope && formatScopeName(scope),
    formatLevel(level),
    period.isEarlier && formatPeriod(period),
  ];

  return (
    <Screen
      title={t('dashboard.latest.title')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      isScrollable={false}
    >
      <QueryList
        query={query}
        empty={<NoLatestReports period={period} />}
        renderItem={({ item }) => <ReportRow report={item} showsSchool />}
      />
    </Screen>
  );
}
