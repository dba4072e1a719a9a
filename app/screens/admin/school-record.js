import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.js';
import QueryView from '../../components/QueryView.js';
import Screen from '../../components/Screen.js';
import { useUserPages } from '../../hooks/admin/useAdminLists.js';
import { useSavedQuery } from '../../hooks/queries/useSavedQuery.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useGetRegisteredSchoolQuery } from '../../store/admin-api.js';
import SchoolActions from './components/SchoolActions.js';
import SchoolSummary from './components/SchoolSummary.js';
import SchoolTeachers from './components/SchoolTeachers.js';

/** One school as it is registered, with its teachers. */
export default function SchoolRecordScreen({ navigation, route }) {
  const { schoolId } = route.params;
  const { t } = useTranslation();
  const { formatEiin } = useFormatter();
  const query = useSavedQuery(
    ['registeredSchool', schoolId],
    useGetRegisteredSchoolQuery(schoolId),
  );
  const teachersQuery = useUserPages({ schoolId });
  const refetchAll = () => Promise.all([query.refetch(), teachersQuery.refetch()]);
  const openForm = () => navigation.navigate('SchoolForm', { school: query.data });

  return (
    <Screen
      title={t('admin.field.school')}
      subtitle={query.data && formatEiin(query.data.eiin)}
      footer={
        query.data && (
          <Button icon="pencil-outline" label={t('admin.schools.edit')} onPress={openForm} />
        )
      }
      onRefresh={refetchAll}
      isRefreshing={query.isRefreshing}
    >
      <QueryView query={query}>
        {(school) => (
          <>
            <SchoolSummary school={school} onAddPosition={openForm} />
            <SchoolTeachers school={school} query={teachersQuery} />
            <SchoolActions school={school} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
