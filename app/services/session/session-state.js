import { createObservable } from '../../utils/observable.js';

function getStatus(user) {
  if (!user) return 'signedOut';
  return user.active ? 'signedIn' : 'deactivated';
}

/** Returns the observable `{ status, user, needsSignIn }`, which notifies only of real changes. */
export function createSessionState() {
  const initialState = { status: 'starting', user: null, needsSignIn: false };
  const { getState, setState, subscribe } = createObservable(initialState);

  function publishUser(user, { needsSignIn = false } = {}) {
    const nextState = { status: getStatus(user), user, needsSignIn };
    if (JSON.stringify(nextState) !== JSON.stringify(getState())) setState(nextState);
  }

  return { getState, subscribe, publishUser };
}
