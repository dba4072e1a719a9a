import { useSyncExternalStore } from 'react';

import { useCurrentUser } from '../useCurrentUser.js';
import { useServices } from '../useServices.js';

/** Returns the signed-in user's school cache as `cache`, beside its current state. */
export function useSchoolCache() {
  const cache = useServices().schoolCache.getUserCache(useCurrentUser().id);
  return { cache, ...useSyncExternalStore(cache.subscribe, cache.getState) };
}
