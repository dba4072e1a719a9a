import { useEffect, useEffectEvent, useState } from 'react';

import { useIsAppActive } from '../useIsAppActive.js';
import { useServices } from '../useServices.js';
import { useSavedQuery } from './useSavedQuery.js';

/**
 * Like `useSavedQuery`, for a listener: `subscribe(services, onData, onError)` returns its
 * unsubscribe function. A null `key` subscribes to nothing. A listener can go stale while the app
 * is in the background, so it is ended there and started again on return. A change of `restartKey`
 * also starts it again, and keeps the saved data.
 */
export function useLiveQuery(key, subscribe, { restartKey, ...options } = {}) {
  const services = useServices();
  const cacheKey = key && JSON.stringify(key);
  const [result, setResult] = useState({});
  const isAppActive = useIsAppActive();
  const [restartCount, setRestartCount] = useState(0);

  const startListener = useEffectEvent(() => {
    const handleData = (currentData) =>
      setResult({ cacheKey, currentData, fulfilledTimeStamp: services.clock.now() });
    const handleError = (error) =>
      setResult((last) => (last.cacheKey === cacheKey ? { ...last, error } : { cacheKey, error }));
    return subscribe(services, handleData, handleError);
  });

  useEffect(
    () => (cacheKey && isAppActive ? startListener() : undefined),
    [cacheKey, isAppActive, restartCount, restartKey],
  );

  const currentResult = result.cacheKey === cacheKey ? result : {};
  const refetch = () => setRestartCount((count) => count + 1);
  return useSavedQuery(key, { ...currentResult, refetch }, options);
}
