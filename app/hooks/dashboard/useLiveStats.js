import { useLiveQuery } from '../queries/useLiveQuery.js';
import { useIsOffline } from '../useIsOffline.js';

const OFFLINE_ERROR = { code: 'network_unavailable', details: {} };

/**
 * Returns the live query of `{ period, totalStats, dailyStats }` for the result of
 * `useStatsFilters`. The saved result is not keyed by date, so a phone that stays offline past
 * midnight still has its last statistics; `data.period` then says which period they describe.
 */
export function useLiveStats({ areasQuery, scope, period, selection }) {
  const isOffline = useIsOffline();
  const query = useLiveQuery(
    scope && ['stats', scope.filter, selection.periodType, selection.monthKey],
    ({ stats }, onData, onError) => stats.subscribeToStats(scope.filter, period, onData, onError),
    { restartKey: period.todayKey },
  );
  if (!scope) return areasQuery;

  // A listener takes seconds to notice what the phone already knows.
  const error = query.error ?? (isOffline && query.savedAtMs ? OFFLINE_ERROR : null);
  const isOutdated = query.data?.period.key !== period.key;
  return { ...query, error, data: isOutdated && !error ? undefined : query.data };
}
