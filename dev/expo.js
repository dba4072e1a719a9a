import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { startServer } from './child-process.js';
import { BASE_PORT, DATA_DIRECTORY, HOST, PORTS, ROOT_DIRECTORY } from './environment.js';

export const WEB_URL = `http://${HOST}:${PORTS.expo}`;

/** Starts Expo on the dev entry; with `isOnNetwork`, a phone on the same network can reach it. */
export async function startExpo({ isOnNetwork = false, onLine } = {}) {
  await mkdir(DATA_DIRECTORY, { recursive: true });
  await startServer({
    command: process.execPath,
    args: [
      '--dns-result-order=ipv4first',
      'node_modules/expo/bin/cli',
      'start',
      'dev',
      isOnNetwork ? '--lan' : '--localhost',
      `--port=${PORTS.expo}`,
    ],
    cwd: ROOT_DIRECTORY,
    env: {
      EXPO_PUBLIC_BASE_PORT: BASE_PORT,
      EXPO_NO_METRO_LAZY: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    logPath: path.join(DATA_DIRECTORY, 'expo.log'),
    readyText: 'Waiting on',
    onLine,
  });
}
