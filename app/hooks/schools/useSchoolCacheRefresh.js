import { useEffect } from 'react';

import { useOutbox } from '../outbox/useOutbox.js';
import { useCurrentUser } from '../useCurrentUser.js';
import { useServices } from '../useServices.js';
import { useSchoolCache } from './useSchoolCache.js';

/**
 * Opens the officer's school cache, and refreshes it at start, on reconnect, on return to the app,
 * after a visit is sent and when the assignment changes.
 */
export function useSchoolCacheRefresh() {
  const { appState, network } = useServices();
  const { areaIds } = useCurrentUser();
  const { cache } = useSchoolCache();
  const sentCount = useOutbox().sentItems.length;

  useEffect(() => {
    cache.openAreas(areaIds).then(cache.refreshSchools);
  }, [cache, areaIds, sentCount]);

  useEffect(() => network.subscribeToReconnect(cache.refreshSchools), [network, cache]);
  useEffect(
    () => appState.subscribe((isActive) => isActive && cache.refreshSchools()),
    [appState, cache],
  );
}
