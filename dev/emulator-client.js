import { FUNCTIONS_REGION } from '@pathchitra/functions/domain';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import { createFirebaseClient } from '../app/services/firebase/client.js';
import { PROJECT_ID } from './project.js';

/** Returns the app's Firebase client, connected to the emulators at `host`. */
export function createEmulatorClient({ host, ports, persistence, appName }) {
  const firebase = createFirebaseClient({
    app: initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName),
    persistence,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  return firebase;
}
