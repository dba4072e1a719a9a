import { createMutex } from '../../utils/mutex.js';
import { runStorageOperation } from '../storage-operation.js';

const MEGABYTE = 1024 * 1024;

/** Each size has its own limit, so that opening photos never evicts the thumbnails of a list. */
const MAX_BYTES = { thumbnail: 5 * MEGABYTE, full: 20 * MEGABYTE };

// Eviction reads every file's size, so it frees enough space for many later writes.
const RETAINED_FRACTION = 0.8;

/** Returns the cache of report photos. Each user of the phone has a separate one. */
export function createPhotoCache({ cacheFiles, mediaStore, maxBytes = MAX_BYTES }) {
  const freeBytesByDirectory = new Map();
  const runExclusively = createMutex();

  async function evictOldestFiles(directory, retainedByteLimit) {
    const paths = (await cacheFiles.listFileNames(directory)).map((name) => `${directory}/${name}`);
    const entries = await Promise.all(
      paths.map(async (path) => ({ path, byteCount: 0, ...(await cacheFiles.getInfo(path)) })),
    );
    let usedBytes = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
    for (const entry of entries.sort((a, b) => a.modifiedAtMs - b.modifiedAtMs)) {
      if (usedBytes <= retainedByteLimit) break;
      await cacheFiles.removePath(entry.path);
      usedBytes -= entry.byteCount;
    }
    return usedBytes;
  }

  async function writePhoto(photo, bytes) {
    const directory = getDirectory(photo);
    const byteLimit = maxBytes[photo.size];
    let freeBytes = freeBytesByDirectory.get(directory) ?? 0;
    if (freeBytes < bytes.length) {
      const retainedByteLimit = Math.min(byteLimit * RETAINED_FRACTION, byteLimit - bytes.length);
      freeBytes = byteLimit - (await evictOldestFiles(directory, retainedByteLimit));
    }
    freeBytesByDirectory.set(directory, freeBytes - bytes.length);
    await cacheFiles.writeBytes(getPath(photo), bytes);
  }

  /** Stores the `bytes` of a photo, `{ uid, photoKey, size }`, where `uid` is the reader. */
  function addPhoto(photo, bytes) {
    return runExclusively(() => runStorageOperation(() => writePhoto(photo, bytes)));
  }

  /** Returns a local URI of a photo, which is downloaded unless it is cached. */
  async function getPhotoUri(photo) {
    const cachedUri = await cacheFiles.getUri(getPath(photo));
    if (cachedUri) return cachedUri;
    await addPhoto(photo, await mediaStore.get(photo.photoKey, photo.size));
    return cacheFiles.getUri(getPath(photo));
  }

  return { addPhoto, getPhotoUri };
}

function getDirectory({ uid, size }) {
  return `photos/${uid}/${size}`;
}

function getPath(photo) {
  return `${getDirectory(photo)}/${photo.photoKey.replace('/', '_')}.jpg`;
}
