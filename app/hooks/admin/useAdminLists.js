import {
  useListAuditEntriesInfiniteQuery,
  useListRegisteredSchoolsInfiniteQuery,
  useListUsersInfiniteQuery,
} from '../../store/admin-api.js';
import { usePagedQuery } from '../queries/usePagedQuery.js';

// Search results are not kept for offline use: each pause in typing would evict a useful page.
function getSavedKey(listName, filter) {
  return filter.text ? null : [listName, filter];
}

/** Returns the paged query of schools for `{ text, level, areaId, status }`. */
export function useSchoolPages(filter, queryOptions) {
  const result = useListRegisteredSchoolsInfiniteQuery(filter, queryOptions);
  return usePagedQuery(getSavedKey('registeredSchools', filter), result);
}

/** Returns the paged query of users for `{ text, role, schoolId, active }`. */
export function useUserPages(filter) {
  return usePagedQuery(getSavedKey('users', filter), useListUsersInfiniteQuery(filter));
}

/** Returns the paged query of audit entries for `{ subjectType, subjectId }`. */
export function useAuditPages(filter) {
  return usePagedQuery(['auditLog', filter], useListAuditEntriesInfiniteQuery(filter));
}
