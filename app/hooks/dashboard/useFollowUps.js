import { skipToken } from '@reduxjs/toolkit/query/react';

import { useCountFollowUpsQuery, useListFollowUpsInfiniteQuery } from '../../store/stats-api.js';
import { buildFollowUpFilter } from '../../utils/dashboard/follow-up.js';
import { usePagedQuery } from '../queries/usePagedQuery.js';
import { useSavedQuery } from '../queries/useSavedQuery.js';

// Firestore has no listener for a count, and the dashboard can stay open all day.
const COUNT_OPTIONS = { pollingInterval: 300_000, skipPollingIfUnfocused: true };

// `savedKey` has no date, so that yesterday's result is still there offline.
function buildRequest({ scope, level, period }, listName) {
  if (!scope) return { filter: skipToken, savedKey: null };
  return {
    filter: buildFollowUpFilter({
      listName,
      areaFilter: scope.filter,
      level,
      todayKey: period.todayKey,
    }),
    savedKey: [listName, scope.filter, level],
  };
}

/** Returns the query of the number of schools in one of `FOLLOW_UP_LISTS`. */
export function useFollowUpCount(filters, listName) {
  const { filter, savedKey } = buildRequest(filters, listName);
  const result = useCountFollowUpsQuery(filter, COUNT_OPTIONS);
  return useSavedQuery(savedKey && ['followUpCount', savedKey], result);
}

/** Returns the paged query of one of `FOLLOW_UP_LISTS`, for the result of `useStatsFilters`. */
export function useFollowUps(filters, listName) {
  const { filter, savedKey } = buildRequest(filters, listName);
  const query = usePagedQuery(
    savedKey && ['followUps', savedKey],
    useListFollowUpsInfiniteQuery(filter),
  );
  return filters.scope ? query : filters.areasQuery;
}
