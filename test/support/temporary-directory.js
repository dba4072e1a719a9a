import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns the result of `task(directory)`. The directory is new, and is removed afterwards. */
export async function runInTemporaryDirectory(task) {
  const directory = await mkdtemp(path.join(tmpdir(), 'pathchitra-'));
  try {
    return await task(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
