import { CodedError } from '@pathchitra/functions/domain';

import { ignoreError } from '../../utils/ignore-error.js';
import { runRequest } from '../firebase/requests.js';
import { createSessionState } from './session-state.js';

/**
 * Returns the session service. The cached profile, not Firebase Auth, decides who is signed in:
 * offline, Firebase can take a minute to restore its user. When Firebase has lost that user, the
 * session continues with `needsSignIn`, so that reports can still be captured and queued.
 */
export function createSession({ authClient, profileSync, profileCache }) {
  const { getState, subscribe, publishUser } = createSessionState();
  let startPromise = null;
  // Undefined until Firebase Auth first reports; null while it has no user.
  let authUid;
  let pendingChangeCount = 0;
  let profileWatch = null;

  function stopWatchingProfile() {
    profileWatch?.unsubscribe();
    profileWatch = null;
  }

  function applyProfile(uid, profile) {
    const { user } = getState();
    if (!profile && user?.id !== uid) return;
    const nextUser = profile ?? { ...user, active: false };
    profileCache.writeProfile(nextUser);
    publishUser(nextUser);
  }

  /** Applies every version of the profile of `uid`, and resolves to the first. */
  function startWatchingProfile(uid) {
    stopWatchingProfile();
    return new Promise((resolve) => {
      const unsubscribe = profileSync.watchProfile(uid, (profile) => {
        applyProfile(uid, profile);
        resolve(profile);
      });
      profileWatch = { uid, unsubscribe };
    });
  }

  // Not awaited, because it queues behind Firebase's start-up. If it fails or the app is killed
  // first, reconcileWithAuth repeats it at the next start.
  function discardAuthUser() {
    authClient.signOut().catch(ignoreError);
  }

  function reconcileWithAuth() {
    if (authUid === undefined || pendingChangeCount > 0) return;

    const { user } = getState();
    const isAuthenticated = authUid === user?.id;
    if (user) publishUser(user, { needsSignIn: !isAuthenticated });
    if (isAuthenticated) {
      if (profileWatch?.uid !== authUid) startWatchingProfile(authUid);
      return;
    }
    stopWatchingProfile();
    if (authUid) discardAuthUser();
  }

  // Firebase and the cache disagree while a sign-in or sign-out runs, so reconciling waits for it.
  async function changeUser(operation) {
    await ensureStarted();
    pendingChangeCount += 1;
    stopWatchingProfile();
    try {
      await operation();
    } finally {
      pendingChangeCount -= 1;
      reconcileWithAuth();
    }
  }

  async function restoreSession() {
    publishUser(await profileCache.readProfile());
    authClient.subscribeToUid((uid) => {
      authUid = uid;
      reconcileWithAuth();
    });
  }

  function ensureStarted() {
    startPromise ??= restoreSession();
    return startPromise;
  }

  function signIn(authenticate, newPassword) {
    return changeUser(async () => {
      const uid = await authenticate();
      authUid = uid;
      if (newPassword) await authClient.setPassword(newPassword);
      const profile = await runRequest(startWatchingProfile(uid));
      if (!profile) throw new CodedError('invalid_credentials', `User ${uid} has no document.`);
    });
  }

  function signOut() {
    return changeUser(async () => {
      await profileCache.clearProfile();
      publishUser(null);
    });
  }

  return {
    ensureStarted,
    getState,
    subscribe,
    signOut,
    signInWithPassword: (credentials) => signIn(() => authClient.signInWithPassword(credentials)),
    /** Signs in with the token of a verified login code, and sets `newPassword` if it is given. */
    signInWithToken: ({ customToken, newPassword }) =>
      signIn(() => authClient.signInWithToken(customToken), newPassword),
  };
}
