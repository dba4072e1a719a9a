import { createKeyValueFiles } from '../../../dev/stand-ins/key-value-files.js';

/** Returns a value with the `getState` and `subscribe` of the network and session services. */
export function createObservable(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
      listeners.forEach((listener) => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns the `files` service in memory. Every source URI that it copies holds `photoBytes`. */
export function createMemoryFiles({
  table = new Map(),
  photoBytes = Uint8Array.of(0xff, 0xd8),
} = {}) {
  return createKeyValueFiles({
    table,
    uris: { create: (key) => `file:///${key}`, read: () => photoBytes, remove: () => {} },
  });
}

/** Returns the part of the AsyncStorage API that the outbox uses, on a Map. */
export function createMemoryStorage(values = new Map()) {
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
