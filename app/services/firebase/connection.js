/** Reopens Firestore's connection on reconnect, and after the background, where it can die unseen. */
export function resetConnectionWhenStale({ resetConnection }, { network, appState }) {
  network.subscribeToReconnect(resetConnection);
  appState.subscribe((isActive) => isActive && resetConnection());
}
