import { useMemo, useState } from 'react';

import { applyLocalVisit } from '../../utils/visit-schedule.js';
import { useFormatter } from '../useFormatter.js';
import { useLocalVisits } from './useLocalVisits.js';
import { useSchoolCache } from './useSchoolCache.js';

// `localeCompare` calls into the platform for each comparison on Android, which is slow.
function sortByName(schools, getName) {
  return schools
    .map((school) => ({ school, sortKey: getName(school).toLowerCase() }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ school }) => school);
}

/**
 * Returns a query of the open schools in the officer's areas, by name, from the school cache. Their
 * `lastVisitAtMs` includes the visits that are still in the outbox.
 */
export function useAssignedSchools() {
  const { cache, schools, refreshedAtMs, error } = useSchoolCache();
  const { getName } = useFormatter();
  const visitsBySchoolId = useLocalVisits();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const openSchools = useMemo(
    () =>
      sortByName(
        schools.filter((school) => !school.closedAtMs),
        getName,
      ),
    [schools, getName],
  );
  const data = useMemo(
    () => openSchools.map((school) => applyLocalVisit(school, visitsBySchoolId.get(school.id))),
    [openSchools, visitsBySchoolId],
  );

  async function refetch() {
    setIsRefreshing(true);
    await cache.refreshSchools();
    setIsRefreshing(false);
  }

  // An empty cache means "no schools" only after a complete download.
  const hasData = data.length > 0 || refreshedAtMs !== null;
  return { data: hasData ? data : undefined, error, savedAtMs: null, isRefreshing, refetch };
}
