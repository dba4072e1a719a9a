import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Returns a photo storage that keeps each object as a file in `directory`. */
export function createDirectoryPhotoStorage(directory) {
  const getFilePath = (key) => path.join(directory, encodeURIComponent(key));

  return {
    // A bucket replaces an object atomically; the rename does the same for a file.
    async putObject(key, bytes) {
      const temporaryPath = path.join(directory, `${randomUUID()}.tmp`);
      await mkdir(directory, { recursive: true });
      await writeFile(temporaryPath, bytes);
      await rename(temporaryPath, getFilePath(key));
    },

    async getObject(key) {
      try {
        return await readFile(getFilePath(key));
      } catch (error) {
        if (error.code === 'ENOENT') return null;
        throw error;
      }
    },

    removeObject: (key) => rm(getFilePath(key), { force: true }),

    async listKeys(prefix) {
      await mkdir(directory, { recursive: true });
      const keys = (await readdir(directory)).map(decodeURIComponent);
      return keys.filter((key) => key.startsWith(prefix));
    },
  };
}
