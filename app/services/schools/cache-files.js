import { runStorageOperation } from '../storage-operation.js';

/** Raise it when the content of a file changes. Files of another version are downloaded again. */
const CACHE_FORMAT_VERSION = 1;
const FILE_EXTENSION = '.json';

/**
 * Returns the versioned JSON files of one user's school cache. They are files, not AsyncStorage
 * values, because Android limits that store to 6 MB, which the outbox must never find full.
 */
export function createCacheFiles({ files, uid }) {
  const rootPath = `schools/${uid}`;
  const getPath = (name) => `${rootPath}/${name}${FILE_EXTENSION}`;

  return {
    /** Resolves to a file's content, or to null if it is missing, unreadable or of another version. */
    async readFile(name) {
      try {
        const { formatVersion, content } = JSON.parse(await files.readText(getPath(name)));
        return formatVersion === CACHE_FORMAT_VERSION ? content : null;
      } catch {
        return null;
      }
    },

    writeFile(name, content) {
      const text = JSON.stringify({ formatVersion: CACHE_FORMAT_VERSION, content });
      return runStorageOperation(() => files.writeText(getPath(name), text));
    },

    removeFile: (name) => runStorageOperation(() => files.removePath(getPath(name))),
  };
}
