import { useTranslation } from 'react-i18next';

import QueryView from '../../components/QueryView.js';
import Screen from '../../components/Screen.js';
import { useSavedQuery } from '../../hooks/queries/useSavedQuery.js';
import { useGetUserQuery } from '../../store/admin-api.js';
import PastAssignments from './components/PastAssignments.js';
import UserActions from './components/UserActions.js';
import UserSummary from './components/UserSummary.js';

/** One user's account, and what an admin can do to it. */
export default function UserRecordScreen({ route }) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const query = useSavedQuery(['user', userId], useGetUserQuery(userId));

  return (
    <Screen
      title={t('admin.users.account')}
      onRefresh={query.refetch}
      isRefreshing={query.isRefreshing}
    >
      <QueryView query={query}>
        {(user) => (
          <>
            <UserSummary user={user} />
            <UserActions user={user} />
            <PastAssignments assignments={user.assignmentHistory} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
