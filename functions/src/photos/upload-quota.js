import { FieldValue } from 'firebase-admin/firestore';
import {
  CodedError,
  DAY_MS,
  FORMAT_VERSION,
  formatDateKey,
  PHOTO_LIMITS,
} from '../../domain/index.js';

/** Counts one upload against the user's daily quota. Throws `rate_limited` above it. */
export async function consumeUploadQuota({ db, clock }, uid) {
  const nowMs = clock.now();
  const reference = db.collection('photoQuotas').doc(`${uid}_${formatDateKey(nowMs)}`);
  // Incrementing before reading holds the limit under parallel requests without a transaction.
  await reference.set(
    {
      formatVersion: FORMAT_VERSION,
      uploadCount: FieldValue.increment(1),
      expiresAt: new Date(nowMs + 2 * DAY_MS),
    },
    { merge: true },
  );
  const uploadCount = (await reference.get()).get('uploadCount');
  if (uploadCount > PHOTO_LIMITS.maxDailyUploads) {
    throw new CodedError(
      'rate_limited',
      `uploadCount ${uploadCount} is over ${PHOTO_LIMITS.maxDailyUploads} a day.`,
    );
  }
}
