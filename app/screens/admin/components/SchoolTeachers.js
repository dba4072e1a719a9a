import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import Notice from '../../../components/Notice.js';
import QueryView from '../../../components/QueryView.js';
import Section from '../../../components/Section.js';
import Skeleton from '../../../components/Skeleton.js';
import UserRow from './UserRow.js';

/** The teachers who are assigned to `school`, from their paged `query`. */
export default function SchoolTeachers({ school, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderTeachers(teachers) {
    if (teachers.length === 0)
      return <Notice icon="account-off-outline" message={t('admin.schools.noTeachers')} />;
    return teachers.map((teacher) => <UserRow key={teacher.id} user={teacher} />);
  }

  return (
    <Section
      title={t('admin.schools.teachers')}
      actionLabel={school.isClosed ? null : t('admin.schools.addTeacher')}
      onAction={() => navigation.navigate('NewUser', { school })}
    >
      <QueryView query={query} skeleton={<Skeleton count={1} />}>
        {renderTeachers}
      </QueryView>
      {query.hasMore && (
        <Button
          variant="secondary"
          label={t('query.loadMore')}
          isLoading={query.isLoadingMore}
          onPress={query.loadMore}
        />
      )}
    </Section>
  );
}
