import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runAdminCommand } from './admin-command.js';
import { runInTemporaryDirectory } from './temporary-directory.js';

/** Runs an operator command on a file of `bytes`, and returns `{ stdout, stderr, exitCode }`. */
export function runListCommand(name, bytes, args = [], environment = {}) {
  return runInTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'list');
    await writeFile(filePath, bytes);

    const command = runAdminCommand([name, filePath, ...args], environment);
    const { stdout, stderr, code = 0 } = await command.catch((error) => error);
    return { stdout, stderr, exitCode: code };
  });
}
