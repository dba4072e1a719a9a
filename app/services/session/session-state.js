function getStatus(user) {
  if (!user) return 'signedOut';
  return user.active ? 'signedIn' : 'deactivated';
}

/**
 * Returns the observable `{ status, user, needsSignIn }`. The object keeps its identity until a
 * value changes, as `useSyncExternalStore` requires.
 */
export function createSessionState() {
  const listeners = new Set();
  let state = { status: 'starting', user: null, needsSignIn: false };

  function publishUser(user, { needsSignIn = false } = {}) {
    const nextState = { status: getStatus(user), user, needsSignIn };
    if (JSON.stringify(nextState) === JSON.stringify(state)) return;
    state = nextState;
    for (const listener of [...listeners]) listener(state);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return { getState: () => state, subscribe, publishUser };
}
