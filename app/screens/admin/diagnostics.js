import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState.js';
import QueryList from '../../components/QueryList.js';
import Screen from '../../components/Screen.js';
import { usePagedQuery } from '../../hooks/queries/usePagedQuery.js';
import { useListDiagnosticsInfiniteQuery } from '../../store/admin-api.js';
import DiagnosticsCard from './components/DiagnosticsCard.js';

/** The diagnostics that users sent from Help, or only those of the route's `user`. */
export default function DiagnosticsScreen({ route }) {
  const user = route.params?.user;
  const { t } = useTranslation();
  const filter = { userId: user?.id ?? null };
  const query = usePagedQuery(['diagnostics', filter], useListDiagnosticsInfiniteQuery(filter));

  return (
    <Screen
      title={t('admin.diagnostics.title')}
      subtitle={user?.name ?? t('admin.diagnostics.subtitle')}
      isScrollable={false}
    >
      <QueryList
        query={query}
        empty={
          <EmptyState
            drawing="outbox"
            title={t('admin.diagnostics.emptyTitle')}
            message={t('admin.diagnostics.emptyMessage')}
          />
        }
        renderItem={({ item }) => <DiagnosticsCard diagnostics={item} opensUser={!user} />}
      />
    </Screen>
  );
}
