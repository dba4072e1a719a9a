import { useTranslation } from 'react-i18next';

import HomeScreen from '../../components/HomeScreen.js';
import ReportCountTiles from '../../components/ReportCountTiles.js';
import { useOutbox } from '../../hooks/outbox/useOutbox.js';
import { useLatestReports } from '../../hooks/reports/useLatestReports.js';
import { useMonthlyReportCount } from '../../hooks/reports/useMonthlyReportCount.js';
import { useOwnSchool } from '../../hooks/schools/useOwnSchool.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import MyReports from './components/MyReports.js';
import NewFlagNotices from './components/NewFlagNotices.js';
import SchoolCard from './components/SchoolCard.js';

/** The teacher's first tab: the school, the button that reports a class, and the latest reports. */
export default function TeacherHome() {
  const { t } = useTranslation();
  const ownReportsFilter = { teacherId: useCurrentUser().id };
  const schoolQuery = useOwnSchool();
  const reportsQuery = useLatestReports(ownReportsFilter);
  const sentCountQuery = useMonthlyReportCount(ownReportsFilter);
  const { items, sendNow } = useOutbox();

  function refreshHome() {
    sendNow();
    [schoolQuery, reportsQuery, sentCountQuery].forEach((query) => query.refetch());
  }

  return (
    <HomeScreen isRefreshing={sentCountQuery.isRefreshing} onRefresh={refreshHome}>
      <SchoolCard query={schoolQuery}>
        <ReportCountTiles
          monthLabel={t('capture.home.sentThisMonth')}
          monthCount={sentCountQuery.data}
        />
      </SchoolCard>
      <NewFlagNotices />
      <MyReports query={reportsQuery} outboxItems={items} />
    </HomeScreen>
  );
}
