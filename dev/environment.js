import path from 'node:path';

import { DEFAULT_BASE_PORT, getPorts, PROJECT_ID } from './project.js';

export const HOST = '127.0.0.1';
export const BASE_PORT = Number(process.env.PATHCHITRA_BASE_PORT ?? DEFAULT_BASE_PORT);
export const PORTS = getPorts(BASE_PORT);
export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** Photos, SMS messages and logs of this environment. Emptied whenever its emulators start. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache', String(BASE_PORT));

/** The variables that point the Admin SDK at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  // Google's libraries otherwise probe a cloud metadata address for credentials.
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${HOST}:${PORTS.unused}`,
};
