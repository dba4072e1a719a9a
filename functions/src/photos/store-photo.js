import { randomUUID } from 'node:crypto';
import { GrpcStatus } from 'firebase-admin/firestore';
import { CodedError, FORMAT_VERSION, getPhotoKey, PHOTO_SIZES } from '../../domain/index.js';
import { encodePhoto } from './encode-photo.js';
import { consumeUploadQuota } from './upload-quota.js';

export { getPhotoKey };

/** Returns the marker of an upload. `submitReport` sets its `isReceived`, which locks the photo. */
export function getUploadReference(db, uid, reportId) {
  return db.collection('photoUploads').doc(`${uid}_${reportId}`);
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
  const { db, clock, photoStorage } = context;
  const photoKey = getPhotoKey(uid, reportId);
  const markerReference = getUploadReference(db, uid, reportId);
  if ((await markerReference.get()).exists) return { photoKey };

  await consumeUploadQuota(context, uid);
  const images = await encodePhoto(bytes);
  const objectPrefix = `${photoKey}/${randomUUID()}`;
  await Promise.all(
    PHOTO_SIZES.map((size) => photoStorage.put(getObjectKey(objectPrefix, size), images[size])),
  );

  try {
    await markerReference.create({
      formatVersion: FORMAT_VERSION,
      uid,
      reportId,
      objectPrefix,
      uploadedAt: new Date(clock.now()),
      isReceived: false,
    });
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    // The SDK repeats a commit whose reply was lost, so the existing marker can be this upload's own.
    const marker = await markerReference.get();
    if (marker.get('objectPrefix') !== objectPrefix)
      await removeObjects(photoStorage, objectPrefix);
  }
  return { photoKey };
}

/** Returns the JPEG of `size` ('full' or 'thumbnail'), or null. The caller checks access. */
export async function readPhoto({ db, photoStorage }, { uid, reportId, size }) {
  const marker = await getUploadReference(db, uid, reportId).get();
  return marker.exists ? photoStorage.get(getObjectKey(marker.get('objectPrefix'), size)) : null;
}

/** Removes an upload, if there is one. Throws `photo_locked` once its report is received. */
export async function removePhoto({ db, photoStorage }, { uid, reportId }) {
  const markerReference = getUploadReference(db, uid, reportId);
  const objectPrefix = await db.runTransaction(async (transaction) => {
    const marker = await transaction.get(markerReference);
    if (!marker.exists) return null;
    if (marker.get('isReceived')) {
      throw new CodedError('photo_locked', `Report ${reportId} is received, so its photo is kept`);
    }
    transaction.delete(markerReference);
    return marker.get('objectPrefix');
  });
  if (objectPrefix) await removeObjects(photoStorage, objectPrefix);
}

function getObjectKey(objectPrefix, size) {
  return `${objectPrefix}-${size}.jpg`;
}

function removeObjects(photoStorage, objectPrefix) {
  return Promise.all(
    PHOTO_SIZES.map((size) => photoStorage.remove(getObjectKey(objectPrefix, size))),
  );
}
