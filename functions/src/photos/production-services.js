import { defineSecret, defineString } from 'firebase-functions/params';

import { readSetting } from '../settings.js';
import { createS3PhotoStorage } from './s3-photo-storage.js';

/** Returns the `photoStorage` of a deployment, and the `secrets` that its users must be granted. */
export function createPhotoServices() {
  const endpoint = defineString('PHOTO_STORAGE_ENDPOINT');
  const region = defineString('PHOTO_STORAGE_REGION');
  const bucket = defineString('PHOTO_STORAGE_BUCKET');
  const accessKeyId = defineSecret('PHOTO_STORAGE_ACCESS_KEY_ID');
  const secretAccessKey = defineSecret('PHOTO_STORAGE_SECRET_ACCESS_KEY');

  const getSettings = () => ({
    endpoint: readSetting(endpoint),
    region: readSetting(region),
    bucket: readSetting(bucket),
    accessKeyId: readSetting(accessKeyId),
    secretAccessKey: readSetting(secretAccessKey),
  });
  return {
    photoStorage: createS3PhotoStorage({ getSettings }),
    secrets: { photos: [accessKeyId, secretAccessKey] },
  };
}
