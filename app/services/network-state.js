import { createObservable } from '../utils/observable.js';

/** Holds whether the phone is connected: true, false, or null while that is unknown. */
export function createNetworkState(initialState) {
  const { getState, setState, subscribe } = createObservable(initialState);

  function subscribeToReconnect(listener) {
    let wasOffline = getState() === false;
    return subscribe((isConnected) => {
      if (isConnected && wasOffline) listener();
      if (isConnected !== null) wasOffline = !isConnected;
    });
  }

  return {
    getState,
    subscribe,
    subscribeToReconnect,
    setState(isConnected) {
      if (isConnected !== getState()) setState(isConnected);
    },
  };
}
