import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card.js';
import EiinSearch from '../../components/EiinSearch.js';
import HomeScreen from '../../components/HomeScreen.js';
import QueryView from '../../components/QueryView.js';
import StatTile from '../../components/StatTile.js';
import TileGrid from '../../components/TileGrid.js';
import { useAssignedSchools } from '../../hooks/useAssignedSchools.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useMonthVisitCount } from '../../hooks/useMonthVisitCount.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { useSchoolCacheRefresh } from '../../hooks/useSchoolCacheRefresh.js';
import HomeSchools from './components/HomeSchools.js';
import NoSchools from './components/NoSchools.js';
import UnfinishedVisits from './components/UnfinishedVisits.js';

/** The officer's first tab. It stays mounted, so it also keeps the school cache current. */
export default function OfficerHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const { counts } = useOutbox();
  const schoolsQuery = useAssignedSchools();
  const visitCountQuery = useMonthVisitCount();
  useSchoolCacheRefresh();

  function refreshQueries() {
    schoolsQuery.refetch();
    visitCountQuery.refetch();
  }

  return (
    <HomeScreen onRefresh={refreshQueries} isRefreshing={schoolsQuery.isRefreshing}>
      <Card isRaised>
        <EiinSearch />
        <TileGrid>
          <StatTile
            gradient="green"
            icon="clipboard-check-outline"
            label={t('officer.home.monthVisits')}
            value={visitCountQuery.data === undefined ? '–' : formatNumber(visitCountQuery.data)}
            onPress={() => navigation.navigate('Archive')}
          />
          <StatTile
            gradient="pink"
            icon="tray-arrow-up"
            label={t('officer.home.waiting')}
            value={formatNumber(counts.waiting)}
            caption={counts.needsAttention > 0 ? t('status.needsAttention') : null}
            onPress={() => navigation.navigate('Outbox')}
          />
        </TileGrid>
      </Card>
      <UnfinishedVisits />
      <QueryView query={schoolsQuery}>
        {(schools) => (schools.length > 0 ? <HomeSchools schools={schools} /> : <NoSchools />)}
      </QueryView>
    </HomeScreen>
  );
}
