import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from '../../dev/environment.js';

/** Runs an operator command against the emulators. Returns the promise of `execFile`. */
export function runAdminCommand(args, environment) {
  return promisify(execFile)(process.execPath, ['dev/admin.js', ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    maxBuffer: Infinity,
  });
}
