import { useTranslation } from 'react-i18next';

import Card from '../../components/Card.js';
import EiinSearch from '../../components/EiinSearch.js';
import HomeScreen from '../../components/HomeScreen.js';
import QueryView from '../../components/QueryView.js';
import ReportCountTiles from '../../components/ReportCountTiles.js';
import { useUserOutbox } from '../../hooks/outbox/useUserOutbox.js';
import { useMonthVisitCount } from '../../hooks/reports/useMonthVisitCount.js';
import { useAssignedSchools } from '../../hooks/schools/useAssignedSchools.js';
import { useSchoolCacheRefresh } from '../../hooks/schools/useSchoolCacheRefresh.js';
import HomeSchools from './components/HomeSchools.js';
import NoSchools from './components/NoSchools.js';
import UnfinishedVisits from './components/UnfinishedVisits.js';

/** The officer's first tab. It stays mounted, so it also keeps the school cache current. */
export default function OfficerHome() {
  const { t } = useTranslation();
  const { sendNow } = useUserOutbox();
  const schoolsQuery = useAssignedSchools();
  const visitCountQuery = useMonthVisitCount();
  useSchoolCacheRefresh();

  function refreshHome() {
    sendNow();
    schoolsQuery.refetch();
    visitCountQuery.refetch();
  }

  return (
    <HomeScreen onRefresh={refreshHome} isRefreshing={schoolsQuery.isRefreshing}>
      <Card isRaised>
        <EiinSearch />
        <ReportCountTiles
          monthLabel={t('officer.home.monthVisits')}
          monthCount={visitCountQuery.data}
        />
      </Card>
      <UnfinishedVisits />
      <QueryView query={schoolsQuery}>
        {(schools) => (schools.length > 0 ? <HomeSchools schools={schools} /> : <NoSchools />)}
      </QueryView>
    </HomeScreen>
  );
}
