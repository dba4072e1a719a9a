import pMap from 'p-map';

import { DAY_MS, HOUR_MS, REPORT_KINDS } from '../../domain/index.js';
import { removeObjects } from './photo-objects.js';
import { getUploadReference, removePhoto, UPLOADS_COLLECTION } from './store-photo.js';
import {
  deleteUnreceivedDocuments,
  findUnreceivedReports,
  ID_RANGES,
} from './unreceived-documents.js';
import { listJournalKeys, readJournalEntry } from './upload-journal.js';

/** How long an upload or a report's document waits for its `submitReport`. */
export const UPLOAD_RETENTION_MS = 7 * DAY_MS;

/** Far above the timeout of a request, so an older journal entry belongs to none in progress. */
export const JOURNAL_RETENTION_MS = HOUR_MS;

const MAX_UPLOADS_PER_RUN = 10_000;
const MAP_OPTIONS = { concurrency: 16, stopOnError: false };

async function removeAbandonedUpload(context, marker) {
  try {
    await removePhoto(context, marker.data());
  } catch (error) {
    // The report was received after the query.
    if (error.code !== 'photo_locked') throw error;
  }
}

/**
 * Removes the uploads that never became a report, with their documents, and returns how many it
 * found. A phone repeats its upload on every try, so one that returns later still succeeds.
 */
export async function removeAbandonedUploads(context) {
  const { docs } = await context.db
    .collection(UPLOADS_COLLECTION)
    .where('isReceived', '==', false)
    .where('uploadedAt', '<', new Date(context.clock.now() - UPLOAD_RETENTION_MS))
    .limit(MAX_UPLOADS_PER_RUN)
    .get();
  await pMap(docs, (marker) => removeAbandonedUpload(context, marker), MAP_OPTIONS);
  return docs.length;
}

/**
 * Removes the documents that were never received, also those without an upload, and returns the
 * number of reports. Each day searches the next of `ID_RANGES`.
 */
export async function removeAbandonedDocuments({ db, clock }) {
  const nowMs = clock.now();
  const range = ID_RANGES.at(Math.floor(nowMs / DAY_MS) % ID_RANGES.length);
  const reports = [];
  for (const { collection, authorField } of Object.values(REPORT_KINDS)) {
    for (const snapshot of await findUnreceivedReports(db.collection(collection), range)) {
      const isExpired = nowMs - snapshot.createTime.toMillis() > UPLOAD_RETENTION_MS;
      if (isExpired) reports.push({ uid: snapshot.get(authorField), reportId: snapshot.id });
    }
  }

  const removeReport = (report) =>
    db.runTransaction((transaction) => deleteUnreceivedDocuments(db, transaction, report));
  await pMap(reports, removeReport, MAP_OPTIONS);
  return reports.length;
}

async function resolveJournalEntry({ db, clock, photoStorage }, entryKey) {
  const entry = await readJournalEntry(photoStorage, entryKey);
  if (!entry || clock.now() - entry.startedAtMs <= JOURNAL_RETENTION_MS) return false;

  const marker = await getUploadReference(db, entry.uid, entry.reportId).get();
  const isOrphaned = marker.get('objectPrefix') !== entry.objectPrefix;
  if (isOrphaned) await removeObjects(photoStorage, entry.objectPrefix);
  await photoStorage.removeObject(entryKey);
  return isOrphaned;
}

/** Removes the objects that interrupted requests left without a marker. Returns the photo count. */
export async function removeOrphanedPhotos(context) {
  const entryKeys = await listJournalKeys(context.photoStorage);
  const results = await pMap(entryKeys, (key) => resolveJournalEntry(context, key), MAP_OPTIONS);
  return results.filter((isOrphaned) => isOrphaned).length;
}
