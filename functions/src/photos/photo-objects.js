import { PHOTO_SIZES } from '../../domain/index.js';

/** Returns the storage key of one size of an upload. */
export function getObjectKey(objectPrefix, size) {
  return `${objectPrefix}-${size}.jpg`;
}

/** Stores `images`, a JPEG for each size. */
export function putObjects(photoStorage, objectPrefix, images) {
  return Promise.all(
    PHOTO_SIZES.map((size) =>
      photoStorage.putObject(getObjectKey(objectPrefix, size), images[size]),
    ),
  );
}

/** Removes every size of an upload. */
export function removeObjects(photoStorage, objectPrefix) {
  return Promise.all(
    PHOTO_SIZES.map((size) => photoStorage.removeObject(getObjectKey(objectPrefix, size))),
  );
}
