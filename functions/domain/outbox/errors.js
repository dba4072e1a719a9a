export const OUTBOX_ERROR_STATUSES = {
  invalid_photo: 'invalid-argument',
  photo_too_large: 'invalid-argument',
  photo_locked: 'failed-precondition',
};
