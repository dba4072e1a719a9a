// Firebase clients for Node. Tests import client.js, which also closes them after the test file.
import { randomUUID } from 'node:crypto';

import { buildLoginEmail } from '@pathchitra/functions/domain';
import { deleteApp, getApps } from 'firebase/app';
import {
  getAuth,
  inMemoryPersistence,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import { createEmulatorClient } from '../../dev/emulator-client.js';
import { HOST, PORTS } from '../../dev/environment.js';
import { serverContext } from './server.js';

/** Returns a signed-out client. `ports` replaces emulator ports, for example with a proxy's. */
export function createClient({ ports } = {}) {
  return createEmulatorClient({
    host: HOST,
    ports: { ...PORTS, ...ports },
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
}

/** Returns a client that is signed in as a user record. */
export async function signInAs(user, options) {
  const firebase = createClient(options);
  await signInWithCustomToken(firebase.auth, await serverContext.auth.createCustomToken(user.id));
  return firebase;
}

/** Signs in to Firebase Auth on a new client, and returns the claims of the ID token. */
export async function fetchClaimsByPassword({ username, phone, password }) {
  const email = buildLoginEmail({ username, phone });
  const { user } = await signInWithEmailAndPassword(createClient().auth, email, password);
  return (await user.getIdTokenResult()).claims;
}

// Signing out stops a session's profile listener, which would resubscribe on the deleted client.
async function closeClient(app) {
  await signOut(getAuth(app));
  await deleteApp(app);
}

/** Closes the connections of every client, so that the process can exit. */
export async function closeClients() {
  await Promise.all(getApps().map(closeClient));
}
