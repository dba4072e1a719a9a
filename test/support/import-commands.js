import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** Runs an operator command on a file of `bytes`, and returns `{ stdout, stderr, exitCode }`. */
export async function runListCommand(name, bytes, args = [], environment = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'pathchitra-import-'));
  const filePath = path.join(directory, 'list');
  await writeFile(filePath, bytes);

  const options = { env: { ...process.env, ...environment }, maxBuffer: Infinity };
  const command = promisify(execFile)('node', ['dev/admin.js', name, filePath, ...args], options);
  const { stdout, stderr, code = 0 } = await command.catch((error) => error);
  await rm(directory, { recursive: true });
  return { stdout, stderr, exitCode: code };
}
