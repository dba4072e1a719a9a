export const PHOTO_LIMITS = {
  maxBytes: 3 * 1024 * 1024,
  maxPixels: 2048 * 2048,
  // A teacher's two-week backlog is at most 140 photos; the rest is for retries and officers.
  maxDailyUploads: 400,
};

export const PHOTO_SIZES = ['full', 'thumbnail'];

/** Upload errors that a retry with the same bytes cannot fix. */
export const PHOTO_REJECTION_CODES = ['invalid_photo', 'photo_too_large'];

/** Returns the key of a report's photo. It includes the author, so no report names another user's photo. */
export function getPhotoKey(uid, reportId) {
  return `${uid}/${reportId}`;
}
