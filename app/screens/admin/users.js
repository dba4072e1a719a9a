import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import QueryList from '../../components/QueryList.js';
import TabScreen from '../../components/TabScreen.js';
import { useUserPages } from '../../hooks/admin/useAdminLists.js';
import { useAssignmentText } from '../../hooks/admin/useAssignmentText.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import AddButton from './components/AddButton.js';
import NoMatches from './components/NoMatches.js';
import UserFilters from './components/UserFilters.js';
import UserRow from './components/UserRow.js';

const EMPTY_FILTER = { text: '', role: null, school: null, active: null };

/** The admin's Users tab. */
export default function UsersScreen() {
  const { t } = useTranslation();
  const { formatAssignment } = useAssignmentText();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { role, school, active } = filter;
  const text = useDebouncedValue(filter.text);
  const query = useUserPages({ text, role, schoolId: school?.id ?? null, active });

  const addButton = <AddButton label={t('admin.users.add')} routeName="NewUser" />;

  return (
    <TabScreen title={t('tabs.Users')} headerRight={addButton} isScrollable={false}>
      <QueryList
        query={query}
        header={
          <UserFilters
            filter={filter}
            searchedText={text}
            onChange={(changes) => setFilter({ ...filter, ...changes })}
          />
        }
        empty={<NoMatches onClear={() => setFilter(EMPTY_FILTER)} />}
        renderItem={({ item: user }) => (
          <UserRow user={user} assignmentLabel={formatAssignment(user)} />
        )}
      />
    </TabScreen>
  );
}
