import { useTranslation } from 'react-i18next';

import HomeScreen from '../../components/HomeScreen.js';
import StatTile from '../../components/StatTile.js';
import TileGrid from '../../components/TileGrid.js';
import { useCurrentUser } from '../../hooks/useCurrentUser.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useLatestReports } from '../../hooks/useLatestReports.js';
import { useMonthlyReportCount } from '../../hooks/useMonthlyReportCount.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { useOwnSchool } from '../../hooks/useOwnSchool.js';
import MyReports from './components/MyReports.js';
import NewFlagNotices from './components/NewFlagNotices.js';
import SchoolCard from './components/SchoolCard.js';

/** The teacher's first tab: the school, the button that reports a class, and the latest reports. */
export default function TeacherHome({ navigation }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const ownReportsFilter = { teacherId: useCurrentUser().id };
  const schoolQuery = useOwnSchool();
  const reportsQuery = useLatestReports(ownReportsFilter);
  const sentCountQuery = useMonthlyReportCount(ownReportsFilter);
  const { items, counts, sendNow } = useOutbox();

  function refreshHome() {
    sendNow();
    [schoolQuery, reportsQuery, sentCountQuery].forEach((query) => query.refetch());
  }

  return (
    <HomeScreen isRefreshing={sentCountQuery.isRefreshing} onRefresh={refreshHome}>
      <SchoolCard query={schoolQuery}>
        <TileGrid>
          <StatTile
            gradient="green"
            icon="check-circle-outline"
            label={t('capture.home.sentThisMonth')}
            value={sentCountQuery.data === undefined ? '–' : formatNumber(sentCountQuery.data)}
            onPress={() => navigation.navigate('Archive')}
          />
          <StatTile
            gradient="pink"
            icon="tray-arrow-up"
            label={t('capture.home.waiting')}
            value={formatNumber(counts.waiting)}
            onPress={() => navigation.navigate('Outbox')}
          />
        </TileGrid>
      </SchoolCard>
      <NewFlagNotices />
      <MyReports query={reportsQuery} outboxItems={items} />
    </HomeScreen>
  );
}
