import { useSyncExternalStore } from 'react';

import { useServices } from './useServices.js';

/** Whether the phone reports no connection. An unknown state (null) does not count as offline. */
export function useIsOffline() {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.getState) === false;
}
