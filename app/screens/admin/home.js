import { useTranslation } from 'react-i18next';

import Card from '../../components/Card.js';
import HomeScreen from '../../components/HomeScreen.js';
import QueryView from '../../components/QueryView.js';
import Section from '../../components/Section.js';
import Skeleton from '../../components/Skeleton.js';
import { useAuditPages } from '../../hooks/admin/useAdminLists.js';
import { useAssignmentText } from '../../hooks/admin/useAssignmentText.js';
import { useSavedQuery } from '../../hooks/queries/useSavedQuery.js';
import { useGetAdminOverviewQuery } from '../../store/admin-api.js';
import AuditRow from './components/AuditRow.js';
import FollowUpRows from './components/FollowUpRows.js';
import NoSchools from './components/NoSchools.js';
import OverviewTiles from './components/OverviewTiles.js';
import QuickActions from './components/QuickActions.js';

const RECENT_CHANGE_COUNT = 3;

/** The admin's home: the country's totals, shortcuts, open tasks and the latest changes. */
export default function AdminHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const assignmentText = useAssignmentText();
  const overview = useSavedQuery(['adminOverview'], useGetAdminOverviewQuery());
  const auditLog = useAuditPages({ subjectType: null, subjectId: null });
  const recentEntries = auditLog.data?.slice(0, RECENT_CHANGE_COUNT) ?? [];

  function refreshScreen() {
    overview.refetch();
    auditLog.refetch();
  }

  return (
    <HomeScreen onRefresh={refreshScreen} isRefreshing={overview.isRefreshing}>
      <QueryView query={overview} skeleton={<Skeleton variant="tiles" />}>
        {(counts) =>
          counts.schoolCount > 0 ? (
            <OverviewTiles overview={counts} />
          ) : (
            <Card isRaised>
              <NoSchools />
            </Card>
          )
        }
      </QueryView>
      <Section title={t('admin.home.quickActions')}>
        <QuickActions />
      </Section>
      {overview.data && (
        <Section title={t('admin.home.followUp')}>
          <FollowUpRows overview={overview.data} />
        </Section>
      )}
      {recentEntries.length > 0 && (
        <Section
          title={t('admin.home.recentChanges')}
          actionLabel={t('common.seeAll')}
          onAction={() => navigation.navigate('AuditLog')}
        >
          {recentEntries.map((entry) => (
            <AuditRow key={entry.id} opensSubject entry={entry} assignmentText={assignmentText} />
          ))}
        </Section>
      )}
    </HomeScreen>
  );
}
