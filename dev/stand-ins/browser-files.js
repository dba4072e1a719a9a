import { del, get, keys, set } from 'idb-keyval';

import { createKeyValueFiles } from './key-value-files.js';

/** Stands in for expo-file-system, which has no browser implementation. Files survive a reload. */
export function createBrowserFiles() {
  const objectUrls = new Map();

  function getObjectUrl(key, bytes) {
    if (!objectUrls.has(key)) {
      objectUrls.set(key, URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })));
    }
    return objectUrls.get(key);
  }

  return createKeyValueFiles({
    table: { get, set, keys, delete: del },
    uris: {
      createUri: getObjectUrl,
      readUri: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
      removeUri: (uri) => URL.revokeObjectURL(uri),
    },
  });
}
