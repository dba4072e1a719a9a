// A crash between a write to the bucket and a write to Firestore leaves objects that no marker
// names. The journal lists the uploads that are between the two, so the clean-up finds those
// objects without listing every photo. It is kept in the bucket and costs no Firestore writes.
import { randomUUID } from 'node:crypto';

import { FORMAT_VERSION } from '../../domain/index.js';

const JOURNAL_PREFIX = 'journal/';

/**
 * Runs `change` on an upload, `{ uid, reportId, objectPrefix }`, while the journal has an entry
 * for it. The entry remains if `change` fails.
 */
export async function runJournaled({ clock, photoStorage }, upload, change) {
  const entryKey = `${JOURNAL_PREFIX}${randomUUID()}.json`;
  const entry = { formatVersion: FORMAT_VERSION, ...upload, startedAtMs: clock.now() };
  await photoStorage.putObject(entryKey, Buffer.from(JSON.stringify(entry)));
  await change();
  await photoStorage.removeObject(entryKey);
}

/** Returns the storage keys of the journal's entries. */
export function listJournalKeys(photoStorage) {
  return photoStorage.listKeys(JOURNAL_PREFIX);
}

/** Returns an entry's upload with its `startedAtMs`, or null if its change has since finished. */
export async function readJournalEntry(photoStorage, entryKey) {
  const bytes = await photoStorage.getObject(entryKey);
  return bytes && JSON.parse(bytes.toString());
}
