import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { startServer } from './child-process.js';
import {
  BASE_PORT,
  DATA_DIRECTORY,
  EMULATOR_ENVIRONMENT,
  HOST,
  PORTS,
  ROOT_DIRECTORY,
} from './environment.js';
import { isPortInUse } from './ports.js';
import { PROJECT_ID } from './project.js';

// The CLI takes ports only from a configuration file, and paths only below that file's directory.
async function writeConfiguration(publicHost) {
  const configuration = JSON.parse(await readFile(path.join(ROOT_DIRECTORY, 'firebase.dev.json')));
  Object.assign(configuration.emulators, {
    auth: { host: publicHost, port: PORTS.auth },
    firestore: { host: publicHost, port: PORTS.firestore, websocketPort: PORTS.firestoreWebSocket },
    functions: { host: publicHost, port: PORTS.functions },
    hub: { host: HOST, port: PORTS.hub },
    logging: { host: HOST, port: PORTS.logging },
    eventarc: { host: HOST, port: PORTS.eventarc },
    tasks: { host: HOST, port: PORTS.tasks },
  });
  const configurationPath = path.join(ROOT_DIRECTORY, `firebase.dev.${BASE_PORT}.json`);
  await writeFile(configurationPath, JSON.stringify(configuration));
  return configurationPath;
}

/** Starts empty Auth, Firestore and Functions emulators that listen on `publicHost`. */
export async function startEmulators({ publicHost = HOST, onLine } = {}) {
  if (await isPortInUse(PORTS.firestore)) {
    throw new Error(
      `Port ${PORTS.firestore} is in use. Set PATHCHITRA_BASE_PORT to the first of ten free ports.`,
    );
  }
  await rm(DATA_DIRECTORY, { recursive: true, force: true });
  await mkdir(DATA_DIRECTORY, { recursive: true });

  await startServer({
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${await writeConfiguration(publicHost)}`,
    ],
    cwd: DATA_DIRECTORY,
    env: {
      ...EMULATOR_ENVIRONMENT,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // The emulator starts a process for each concurrent request; its default limit is 50.
      FUNCTIONS_EMULATOR_PARALLEL: process.env.FUNCTIONS_EMULATOR_PARALLEL ?? '8',
      NO_UPDATE_NOTIFIER: '1',
    },
    logPath: path.join(DATA_DIRECTORY, 'emulators.log'),
    readyText: 'All emulators ready',
    onLine,
  });
}
