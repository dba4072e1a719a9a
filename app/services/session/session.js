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
  let stopWatching = null;

  function stopWatchingProfile() {
    stopWatching?.();
    stopWatching = null;
  }

  function handleProfile(profile) {
    const user = profile ?? { ...getState().user, active: false };
    profileCache.write(user);
    publishUser(user);
  }

  // Not awaited, because it queues behind Firebase's start-up. If it fails or the app is killed
  // first, reconcileWithAuth repeats it at the next start.
  function discardAuthUser() {
    authClient.signOut().catch(() => {});
  }

  function reconcileWithAuth() {
    stopWatchingProfile();
    if (authUid === undefined || pendingChangeCount > 0) return;

    const { user } = getState();
    const isAuthenticated = authUid === user?.id;
    if (user) publishUser(user, { needsSignIn: !isAuthenticated });
    if (isAuthenticated) stopWatching = profileSync.watchProfile(user.id, handleProfile);
    else if (authUid) discardAuthUser();
  }

  // Firebase and the cache disagree while a sign-in or sign-out runs, so reconciling waits for it.
  async function changeUser(operation) {
    await start();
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
    publishUser(await profileCache.read());
    authClient.subscribeToUid((uid) => {
      authUid = uid;
      reconcileWithAuth();
    });
  }

  function start() {
    startPromise ??= restoreSession();
    return startPromise;
  }

  function signIn(authenticate, newPassword) {
    return changeUser(async () => {
      const uid = await authenticate();
      authUid = uid;
      if (newPassword) await authClient.setPassword(newPassword);
      const user = await profileSync.loadProfile(uid);
      await profileCache.write(user);
      publishUser(user);
    });
  }

  function signOut() {
    return changeUser(async () => {
      await profileCache.clear();
      publishUser(null);
    });
  }

  return {
    start,
    getState,
    subscribe,
    signOut,
    signInWithPassword: (credentials) => signIn(() => authClient.signInWithPassword(credentials)),
    /** Signs in with the token of a verified login code, and sets `newPassword` if it is given. */
    signInWithToken: ({ customToken, newPassword }) =>
      signIn(() => authClient.signInWithToken(customToken), newPassword),
  };
}
