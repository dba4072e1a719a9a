import { ignoreError } from '../../utils/ignore-error.js';

const BACKUP_EXTENSION = '.json';

/**
 * Returns the stored text of one user's outbox items. Each record has an AsyncStorage key, and a
 * backup file beside its photo: on Android, AsyncStorage deletes its whole database after one
 * failure to open it, which a full disk can cause.
 */
export function createRecordStorage({ storage, files, uid }) {
  const keyPrefix = `outbox:v1:${uid}:item:`;
  const directoryPath = `outbox/${uid}`;
  const getBackupPath = (id) => `${directoryPath}/${id}${BACKUP_EXTENSION}`;

  async function listBackupIds() {
    return (await files.listFileNames(directoryPath))
      .filter((fileName) => fileName.endsWith(BACKUP_EXTENSION))
      .map((fileName) => fileName.slice(0, -BACKUP_EXTENSION.length));
  }

  /** Resolves to a Map from each id to its text, which is null for an unreadable backup. */
  async function readRecords() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
    const textsById = new Map(entries.map(([key, text]) => [key.slice(keyPrefix.length), text]));

    const lostIds = (await listBackupIds()).filter((id) => !textsById.has(id));
    for (const id of lostIds) {
      textsById.set(id, await files.readText(getBackupPath(id)).catch(() => null));
    }
    return textsById;
  }

  async function writeRecord(id, text) {
    await storage.setItem(keyPrefix + id, text);
    await files.writeText(getBackupPath(id), text).catch(ignoreError);
  }

  // The backup is removed first, so that an interrupted removal leaves the current text.
  async function removeRecord(id) {
    await files.removePath(getBackupPath(id));
    await storage.removeItem(keyPrefix + id);
  }

  return { readRecords, writeRecord, removeRecord };
}
