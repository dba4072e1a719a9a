import { CodedError, FUNCTIONS_REGION } from '@pathchitra/functions/domain';
import { initializeAuth } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';

import { REQUEST_TIMEOUT_MS, runRequest } from './requests.js';

/**
 * Returns the Firebase services of `app`. `persistence` is where Firebase Auth keeps its session,
 * and `functionsUrl` is the address below which every function is served.
 */
export function createFirebaseClient({ app, persistence, functionsUrl }) {
  const auth = initializeAuth(app, { persistence });
  // The default cache would keep one user's documents for the next user of a shared phone.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  const db = initializeFirestore(app, { localCache });
  const functions = getFunctions(app, FUNCTIONS_REGION);

  /** Resolves to Firebase Auth's user, or to null, once Auth has restored its session. */
  async function findAuthUser() {
    await runRequest(auth.authStateReady());
    return auth.currentUser;
  }

  async function requireAuthUser() {
    const authUser = await findAuthUser();
    if (!authUser) throw new CodedError('unauthenticated', 'Firebase Auth has no user.');
    return authUser;
  }

  async function readIdToken() {
    const authUser = await requireAuthUser();
    return authUser.getIdToken();
  }

  async function callFunction(name, data, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
    const url = `${functionsUrl}/${name}`;
    const callable = httpsCallableFromURL(functions, url, { timeout: timeoutMs });
    // The SDK's own timeout starts only after it has an ID token, which can take a minute.
    const reply = await runRequest(callable(data), timeoutMs);
    return reply.data;
  }

  // On a phone, Firestore does not learn of a restored connection and backs off for up to 60 s.
  async function resetConnection() {
    await Promise.all([disableNetwork(db), enableNetwork(db)]);
  }

  return {
    auth,
    db,
    functionsUrl,
    findAuthUser,
    requireAuthUser,
    getIdToken: () => runRequest(readIdToken()),
    callFunction,
    resetConnection,
  };
}
