/**
 * Returns the `files` service on a key-value `table` (`get`, `set`, `delete`, `keys`).
 * `uris` (`createUri`, `readUri`, `removeUri`) handles the URIs of image views and the camera.
 */
export function createKeyValueFiles({ table, uris }) {
  function createFileStore(rootName) {
    const getKey = (path) => `${rootName}/${path}`;

    async function readFile(path, readContent) {
      const file = await table.get(getKey(path));
      return file ? readContent(file) : null;
    }

    async function writeFile(path, content) {
      await table.set(getKey(path), { content, modifiedAtMs: Date.now() });
    }

    return {
      getUri: (path) => readFile(path, ({ content }) => uris.createUri(getKey(path), content)),
      getInfo: (path) =>
        readFile(path, ({ content, modifiedAtMs }) => ({
          byteCount: content.length,
          modifiedAtMs,
        })),
      readBytes: (path) => readFile(path, ({ content }) => content),
      readText: (path) => readFile(path, ({ content }) => content),
      writeBytes: writeFile,
      writeText: writeFile,
      copyFromUri: async (sourceUri, path) => writeFile(path, await uris.readUri(sourceUri)),
      removePath: async (path) => table.delete(getKey(path)),
      removeUri: async (uri) => uris.removeUri(uri),

      async listFileNames(directoryPath) {
        const prefix = `${getKey(directoryPath)}/`;
        const keys = [...(await table.keys())];
        return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
      },
    };
  }

  return { ...createFileStore('document'), cache: createFileStore('cache') };
}
