import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow.js';
import Notice from '../../../components/Notice.js';
import Section from '../../../components/Section.js';
import { useSchoolCache } from '../../../hooks/schools/useSchoolCache.js';
import { useAreas } from '../../../hooks/useAreas.js';
import { useCurrentUser } from '../../../hooks/useCurrentUser.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTodayKey } from '../../../hooks/useTodayKey.js';
import { listDueSchools, VISIT_INTERVAL_DAYS } from '../../../utils/visit-schedule.js';
import CacheStatus from './CacheStatus.js';
import SchoolRow from './SchoolRow.js';

const MAX_DUE_ROW_COUNT = 5;

/** The home screen's link to all `schools`, then the recent ones and those due for a visit. */
export default function HomeSchools({ schools }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const todayKey = useTodayKey();
  const { areaIds } = useCurrentUser();
  const { areas } = useAreas();
  const { getName } = useFormatter();
  const { recentSchoolIds } = useSchoolCache();

  const dueSchools = useMemo(() => listDueSchools(schools, todayKey), [schools, todayKey]);
  const recentSchools = useMemo(
    () => recentSchoolIds.flatMap((schoolId) => schools.find(({ id }) => id === schoolId) ?? []),
    [schools, recentSchoolIds],
  );
  const countText = t('officer.cache.schoolCount', { count: schools.length });
  const areaNames = areas.filter(({ id }) => areaIds.includes(id)).map(getName);
  const renderRow = (school) => <SchoolRow key={school.id} school={school} todayKey={todayKey} />;

  return (
    <>
      <ListRow
        icon="format-list-bulleted"
        title={t('officer.home.mySchools')}
        subtitle={[countText, areaNames.join(', ')].filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('SchoolList')}
      >
        <CacheStatus />
      </ListRow>
      {recentSchools.length > 0 && (
        <Section title={t('officer.home.recentSchools')}>{recentSchools.map(renderRow)}</Section>
      )}
      <Section
        title={t('officer.home.dueSchools')}
        actionLabel={t('common.seeAll')}
        onAction={() => navigation.navigate('SchoolList', { order: 'lastVisit' })}
      >
        {dueSchools.slice(0, MAX_DUE_ROW_COUNT).map(renderRow)}
        {dueSchools.length === 0 && (
          <Notice
            tone="success"
            message={t('officer.home.noneDue', { dayCount: VISIT_INTERVAL_DAYS })}
          />
        )}
      </Section>
    </>
  );
}
