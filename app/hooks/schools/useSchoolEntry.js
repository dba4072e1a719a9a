import { useEffect } from 'react';

import { useGetSchoolEntryQuery } from '../../store/officer-api.js';
import { applyLocalVisit } from '../../utils/visit-schedule.js';
import { useSavedQuery } from '../queries/useSavedQuery.js';
import { useLocalVisits } from './useLocalVisits.js';
import { useSchoolCache } from './useSchoolCache.js';

/**
 * Returns a query of one school. A cached school shows at once and joins the recent schools; the
 * server's copy replaces it if that is newer.
 */
export function useSchoolEntry(schoolId) {
  const { cache, schools, refreshedAtMs } = useSchoolCache();
  const query = useSavedQuery(null, useGetSchoolEntryQuery(schoolId));
  const localVisit = useLocalVisits().get(schoolId);
  const cachedSchool = schools.find(({ id }) => id === schoolId);
  const isCached = Boolean(cachedSchool);

  useEffect(() => {
    if (isCached) cache.addRecentSchool(schoolId);
  }, [cache, isCached, schoolId]);

  const isServerCopyNewer = query.data?.updatedAtMs > cachedSchool?.updatedAtMs;
  if (isCached && !isServerCopyNewer) {
    return { ...query, data: applyLocalVisit(cachedSchool, localVisit), savedAtMs: refreshedAtMs };
  }
  if (query.data === null) return { ...query, data: undefined, error: { code: 'not_found' } };
  return { ...query, data: query.data && applyLocalVisit(query.data, localVisit) };
}
