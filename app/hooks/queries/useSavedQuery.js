import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { saveResult, selectSavedResult } from '../../store/saved-results-slice.js';

/**
 * Converts an RTK Query result to the form that QueryView and QueryList take, and keeps its data
 * on the phone under `key` (an array naming every argument; null keeps nothing).
 *
 * `data` is undefined until there is something to show. `savedAtMs` is the time of the data when
 * the server has not confirmed it, and otherwise null. A pinned result is never evicted.
 */
export function useSavedQuery(key, result, { isPinned = false } = {}) {
  const { currentData, error, fulfilledTimeStamp } = result;
  const cacheKey = key && JSON.stringify(key);
  const hasData = currentData !== undefined;
  const dispatch = useDispatch();
  const savedResult = useSelector((state) => (hasData ? null : selectSavedResult(state, cacheKey)));
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    if (!cacheKey || currentData === undefined) return;
    dispatch(saveResult({ cacheKey, data: currentData, savedAtMs: fulfilledTimeStamp, isPinned }));
  }, [dispatch, cacheKey, currentData, fulfilledTimeStamp, isPinned]);

  async function refetch() {
    if (result.isUninitialized) return;
    setIsRefreshing(true);
    await result.refetch();
    setIsRefreshing(false);
  }

  const query = { error: error ?? null, isRefreshing, refetch };
  if (hasData) return { ...query, data: currentData, savedAtMs: error ? fulfilledTimeStamp : null };
  return { ...query, data: savedResult?.data, savedAtMs: savedResult?.savedAtMs ?? null };
}
