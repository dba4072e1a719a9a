// Firebase clients for Node. Tests import client.js, which also closes them after the test file.
import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';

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

/** Closes the connections of every client, so that the process can exit. */
export async function closeClients() {
  await Promise.all(getApps().map(deleteApp));
}
