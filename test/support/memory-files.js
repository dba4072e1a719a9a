import { createKeyValueFiles } from '../../dev/stand-ins/key-value-files.js';

/** Returns the `files` service in memory. Every source URI that it copies holds `photoBytes`. */
export function createMemoryFiles({
  table = new Map(),
  photoBytes = Uint8Array.of(0xff, 0xd8),
} = {}) {
  return createKeyValueFiles({
    table,
    uris: { createUri: (key) => `file:///${key}`, readUri: () => photoBytes, removeUri: () => {} },
  });
}
