import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_SUFFIX = '.tmp';

/**
 * Returns the files of the document directory, and as `cache` those of the cache directory, which
 * the system may empty. Every `path` is relative, because an iOS update moves both directories.
 */
export function createFiles() {
  return { ...createFileStore(Paths.document), cache: createFileStore(Paths.cache) };
}

function createFileStore(rootDirectory) {
  async function readFile(path, readContent) {
    const file = new File(rootDirectory, path);
    return file.exists ? readContent(file) : null;
  }

  function prepareFile(path) {
    const file = new File(rootDirectory, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  // `File.write` is not atomic on either platform, so an interrupted write must not have the final name.
  async function writeFile(path, content) {
    const temporaryFile = prepareFile(path + TEMPORARY_SUFFIX);
    temporaryFile.write(content);
    temporaryFile.moveSync(new File(rootDirectory, path), { overwrite: true });
  }

  return {
    getUri: (path) => readFile(path, (file) => file.uri),
    getInfo: (path) =>
      readFile(path, (file) => ({ byteCount: file.size, modifiedAtMs: file.lastModified })),
    readBytes: (path) => readFile(path, (file) => file.bytes()),
    readText: (path) => readFile(path, (file) => file.text()),
    writeBytes: writeFile,
    writeText: writeFile,
    copyFromUri: async (sourceUri, path) => new File(sourceUri).copy(prepareFile(path)),
    removePath: async (path) => removeFile(new File(rootDirectory, path)),
    removeUri: async (uri) => removeFile(new File(uri)),

    async listFileNames(directoryPath) {
      const directory = new Directory(rootDirectory, directoryPath);
      const names = directory.exists ? directory.list().map((entry) => entry.name) : [];
      return names.filter((name) => !name.endsWith(TEMPORARY_SUFFIX));
    },
  };
}

function removeFile(file) {
  if (file.exists) file.delete();
}
