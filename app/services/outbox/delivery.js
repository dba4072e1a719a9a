import { buildReportDocuments, CodedError, getPhotoKey } from '@pathchitra/functions/domain';

import { ignoreError } from '../../utils/ignore-error.js';

const TOKEN_ERROR_CODES = ['stale_claims', 'unauthenticated'];

/** Returns the steps that move one of a user's reports from the phone to the server. */
export function createDelivery({
  uid,
  store,
  sentHistory,
  gateway,
  mediaStore,
  photoCache,
  device,
}) {
  const { files, clock } = device;

  async function requireOwnerToken() {
    const tokenUid = await gateway.getSignedInUid();
    if (tokenUid !== uid) {
      throw new CodedError(
        'unauthenticated',
        `Firebase Auth has user ${tokenUid}; expected ${uid}.`,
      );
    }
  }

  // Each request is idempotent, so a retry repeats all three and needs no record of progress.
  async function sendRequests({ kind, reportId, school, capture, fields, photoPath }) {
    await requireOwnerToken();
    await mediaStore.put(getPhotoKey(uid, reportId), photoPath);

    await requireOwnerToken();
    await gateway.writeDocuments(
      buildReportDocuments({ kind, reportId, authorId: uid, schoolId: school.id, capture, fields }),
    );

    await requireOwnerToken();
    const receipt = await gateway.submitReport({ kind, reportId, deviceSentAtMs: clock.now() });
    if (receipt?.reportId !== reportId) {
      throw new CodedError(
        'network_unavailable',
        `The reply has reportId ${receipt?.reportId}; expected ${reportId}.`,
      );
    }
    return receipt;
  }

  /** Sends an item and returns the server's receipt for its uuid. */
  async function sendReport(item) {
    try {
      return await sendRequests(item);
    } catch (error) {
      if (!TOKEN_ERROR_CODES.includes(error.code)) throw error;
      // The SDK judges a token's expiry by the phone's clock, so it can keep an expired one.
      await gateway.refreshIdToken();
      return sendRequests(item);
    }
  }

  async function cachePhoto({ reportId, photoPath }) {
    const photo = { uid, photoKey: getPhotoKey(uid, reportId), size: 'full' };
    await photoCache.addPhoto(photo, await files.readBytes(photoPath));
  }

  /** Removes a received item from the phone. A record that remains is sent again, harmlessly. */
  async function removeLocalCopy(item) {
    await Promise.allSettled([sentHistory.addItem(item), cachePhoto(item)]);
    await store
      .removeRecord(item.id)
      .then(() => files.removePath(item.photoPath))
      .catch(ignoreError);
  }

  /** Removes a rejected item's photo from the server, if it got there. */
  function removeUpload({ reportId }) {
    return mediaStore.remove(getPhotoKey(uid, reportId)).catch(ignoreError);
  }

  return { sendReport, removeLocalCopy, removeUpload };
}
