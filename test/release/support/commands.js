import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from '../../../dev/environment.js';
import { PROJECT_ID } from '../../../dev/project.js';

const EXPO_ENVIRONMENT = {
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'test-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
};

/** Runs a command with `env` added to this process's variables, and returns its standard output. */
export async function runCommand(command, args, { cwd, env }) {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd,
    env: { ...process.env, ...env },
  });
  return stdout;
}

/** Runs the Expo CLI offline on the production project, and returns its standard output. */
export function runExpo(args, env) {
  return runCommand(process.execPath, ['node_modules/expo/bin/cli', ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, ...env },
  });
}
