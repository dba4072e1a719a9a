import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { CodedError } from '@pathchitra/functions/domain';

import { readLocalPhoto } from '../../app/services/outbox/media-store.js';

/**
 * Returns a MediaStore that keeps photos in `directory` and needs no server. It makes no
 * thumbnails and checks no access.
 */
export function createDirectoryMediaStore({ directory, files }) {
  const getFilePath = (key) => path.join(directory, key);

  return {
    async put(key, localPath) {
      const bytes = await readLocalPhoto(files, localPath);
      const filePath = getFilePath(key);
      await mkdir(path.dirname(filePath), { recursive: true });
      if (!existsSync(filePath)) await writeFile(filePath, bytes);
      return { photoKey: key };
    },

    async get(key) {
      if (!existsSync(getFilePath(key)))
        throw new CodedError('not_found', `No photo has key ${key}.`);
      return readFile(getFilePath(key));
    },

    urlFor: (key) => pathToFileURL(getFilePath(key)).href,
    remove: (key) => rm(getFilePath(key), { force: true }),
  };
}
