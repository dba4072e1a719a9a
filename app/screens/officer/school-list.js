import { parseEiin } from '@pathchitra/functions/domain';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText.js';
import EmptyState from '../../components/EmptyState.js';
import QueryList from '../../components/QueryList.js';
import Screen from '../../components/Screen.js';
import SearchField from '../../components/SearchField.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import { useAssignedSchools } from '../../hooks/schools/useAssignedSchools.js';
import { useSchoolCache } from '../../hooks/schools/useSchoolCache.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useTodayKey } from '../../hooks/useTodayKey.js';
import { sortByLastVisit } from '../../utils/visit-schedule.js';
import CacheStatus from './components/CacheStatus.js';
import NoSchools from './components/NoSchools.js';
import SchoolRow from './components/SchoolRow.js';

function listMatches(schools, queryText, cache) {
  const eiin = parseEiin(queryText);
  if (eiin) return schools.filter((school) => school.eiin === eiin);
  // The cache also holds closed schools, and knows nothing of queued visits.
  const schoolsById = new Map(schools.map((school) => [school.id, school]));
  return cache.searchByName(queryText).flatMap(({ id }) => schoolsById.get(id) ?? []);
}

/** The schools of the officer's areas, searchable offline by either name or by number. */
export default function SchoolList({ route }) {
  const { t } = useTranslation();
  const todayKey = useTodayKey();
  const { cache } = useSchoolCache();
  const query = useAssignedSchools();
  const [order, setOrder] = useState(route.params?.order ?? 'name');
  const [text, setText] = useState('');
  const queryText = useDeferredValue(text.trim());
  const schools = query.data;

  useEffect(() => {
    cache.buildNameIndex();
  }, [cache, schools]);

  const rows = useMemo(() => {
    if (!schools) return undefined;
    if (queryText) return listMatches(schools, queryText, cache);
    return order === 'name' ? schools : sortByLastVisit(schools);
  }, [schools, queryText, order, cache]);

  const orderOptions = [
    { value: 'name', label: t('officer.list.orderByName') },
    { value: 'lastVisit', label: t('officer.list.orderByLastVisit') },
  ];
  const hasSchools = schools?.length > 0;
  const matchCountText =
    hasSchools && queryText !== '' && t('officer.list.matchCount', { count: rows.length });
  useAnnouncement(matchCountText);

  const header = hasSchools && (
    <>
      <SearchField label={t('officer.list.searchLabel')} value={text} onChange={setText} />
      {queryText === '' && (
        <SegmentedControl
          aria-label={t('officer.list.order')}
          options={orderOptions}
          value={order}
          onChange={setOrder}
        />
      )}
      <CacheStatus />
      {matchCountText && rows.length > 0 && <AppText variant="label">{matchCountText}</AppText>}
    </>
  );
  const noMatches = (
    <EmptyState
      drawing="search"
      title={t('officer.list.noMatchTitle')}
      message={t('officer.list.noMatchMessage')}
      actionLabel={t('officer.list.clearSearch')}
      onAction={() => setText('')}
    />
  );

  return (
    <Screen
      title={t('officer.home.mySchools')}
      subtitle={schools && t('officer.cache.schoolCount', { count: schools.length })}
      isScrollable={false}
    >
      <QueryList
        query={{ ...query, data: rows }}
        header={header}
        empty={hasSchools ? noMatches : <NoSchools />}
        renderItem={({ item }) => <SchoolRow school={item} todayKey={todayKey} />}
        keyboardDismissMode="on-drag"
        windowSize={7}
      />
    </Screen>
  );
}
