import { CodedError, getPhotoKey, ROLES } from '../../domain/index.js';
import { requirePhotoOwner, requirePhotoReader } from './photo-access.js';
import { readPhoto, removePhoto, storePhoto } from './store-photo.js';

async function uploadPhoto(context, caller, photo, { request, response }) {
  requirePhotoOwner(caller, photo);
  // A request without a body has no rawBody.
  const bytes = request.rawBody ?? Buffer.alloc(0);
  response.json(await storePhoto(context, { ...photo, bytes }));
}

async function downloadPhoto(context, caller, photo, { response }) {
  await requirePhotoReader(context, caller, photo);
  const bytes = await readPhoto(context, photo);
  if (!bytes) throw new CodedError('not_found', `Report ${photo.reportId} has no photo.`);
  response.type('image/jpeg').send(bytes);
}

async function deletePhoto(context, caller, photo, { response }) {
  requirePhotoOwner(caller, photo);
  await removePhoto(context, photo);
  response.json({ photoKey: getPhotoKey(photo.uid, photo.reportId) });
}

/** The permitted roles and the handler of each HTTP method. */
export const PHOTO_HANDLERS = {
  PUT: { roles: ROLES, handle: uploadPhoto },
  GET: { roles: ['teacher', 'officer', 'reviewer'], handle: downloadPhoto },
  DELETE: { roles: ROLES, handle: deletePhoto },
};
