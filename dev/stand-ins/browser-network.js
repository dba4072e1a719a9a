import { createNetworkState } from '../../app/services/network-state.js';

/** NetInfo's browser build misses the `online` and `offline` events in Chromium. */
export function createBrowserNetwork() {
  const { setState, ...network } = createNetworkState(navigator.onLine);
  window.addEventListener('online', () => setState(true));
  window.addEventListener('offline', () => setState(false));
  return { ...network, refreshState: async () => navigator.onLine };
}
