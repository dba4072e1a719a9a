import { randomUUID } from 'node:crypto';

import { GrpcStatus } from 'firebase-admin/firestore';

import { CodedError, FORMAT_VERSION, getPhotoKey } from '../../domain/index.js';
import { encodePhoto } from './encode-photo.js';
import { getObjectKey, putObjects, removeObjects } from './photo-objects.js';
import { deleteUnreceivedDocuments } from './unreceived-documents.js';
import { runJournaled } from './upload-journal.js';
import { consumeUploadQuota } from './upload-quota.js';

export const UPLOADS_COLLECTION = 'photoUploads';

/** Returns the marker of an upload. `submitReport` sets its `isReceived`, which locks the photo. */
export function getUploadReference(db, uid, reportId) {
  return db.collection(UPLOADS_COLLECTION).doc(`${uid}_${reportId}`);
}

/**
 * Stores a report's photo and its thumbnail, and returns `{ photoKey }`. The first upload wins:
 * a later one succeeds without writing.
 *
 * Object storage takes no part in Firestore transactions. So each upload writes under a prefix of
 * its own, and becomes the report's photo only by creating the marker. No request can then
 * overwrite or delete the objects of another upload, whatever the order of events.
 */
export async function storePhoto(context, { uid, reportId, bytes }) {
  const { db, photoStorage } = context;
  const photoKey = getPhotoKey(uid, reportId);
  if ((await getUploadReference(db, uid, reportId).get()).exists) return { photoKey };

  await consumeUploadQuota(context, uid);
  const images = await encodePhoto(bytes);
  const upload = { uid, reportId, objectPrefix: `${photoKey}/${randomUUID()}` };
  await runJournaled(context, upload, async () => {
    await putObjects(photoStorage, upload.objectPrefix, images);
    const isFirstUpload = await createMarker(context, upload);
    if (!isFirstUpload) await removeObjects(photoStorage, upload.objectPrefix);
  });
  return { photoKey };
}

/** Returns the JPEG of `size` ('full' or 'thumbnail'), or null. The caller checks access. */
export async function readPhoto({ db, photoStorage }, { uid, reportId, size }) {
  const marker = await getUploadReference(db, uid, reportId).get();
  return marker.exists
    ? photoStorage.getObject(getObjectKey(marker.get('objectPrefix'), size))
    : null;
}

/**
 * Removes an upload, if there is one, and the documents that its user wrote for the report. Throws
 * `photo_locked` once the report is received.
 */
export async function removePhoto(context, { uid, reportId }) {
  const { db, photoStorage } = context;
  const marker = await getUploadReference(db, uid, reportId).get();
  if (!marker.exists) return;
  requireUnreceived(marker);

  const upload = { uid, reportId, objectPrefix: marker.get('objectPrefix') };
  await runJournaled(context, upload, async () => {
    await db.runTransaction((transaction) => deleteMarkerAndDocuments(db, transaction, upload));
    await removeObjects(photoStorage, upload.objectPrefix);
  });
}

/** Returns whether the report's marker names this upload. */
async function createMarker({ db, clock }, upload) {
  const markerReference = getUploadReference(db, upload.uid, upload.reportId);
  try {
    await markerReference.create({
      formatVersion: FORMAT_VERSION,
      ...upload,
      uploadedAt: new Date(clock.now()),
      isReceived: false,
    });
    return true;
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    // The SDK repeats a commit whose reply was lost, so the existing marker can be this upload's own.
    return (await markerReference.get()).get('objectPrefix') === upload.objectPrefix;
  }
}

async function deleteMarkerAndDocuments(db, transaction, upload) {
  const marker = await transaction.get(getUploadReference(db, upload.uid, upload.reportId));
  if (marker.get('objectPrefix') !== upload.objectPrefix) return;
  requireUnreceived(marker);

  await deleteUnreceivedDocuments(db, transaction, upload);
  transaction.delete(marker.ref);
}

function requireUnreceived(marker) {
  const { isReceived, reportId } = marker.data();
  if (isReceived) {
    throw new CodedError('photo_locked', `Report ${reportId} is received, so its photo is kept.`);
  }
}
