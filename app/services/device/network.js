import NetInfo from '@react-native-community/netinfo';

import { createNetworkState } from '../network-state.js';

/** Returns the connectivity that the operating system reports. */
export function createNetwork() {
  const { setState, ...network } = createNetworkState(null);
  // NetInfo would otherwise poll a third party's address with the user's mobile data.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => setState(isConnected));

  async function refreshState() {
    const { isConnected } = await NetInfo.refresh();
    return isConnected;
  }

  return { ...network, refreshState };
}
