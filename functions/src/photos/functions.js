import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { CodedError, idSchema, PHOTO_SIZES, z } from '../../domain/index.js';
import { authorizeCaller } from '../authorization.js';
import { createErrorReply } from '../error-reply.js';
import { parseInput } from '../input.js';
import {
  removeAbandonedDocuments,
  removeAbandonedUploads,
  removeOrphanedPhotos,
} from './clean-up.js';
import { PHOTO_HANDLERS } from './photo-handlers.js';

// 2,000 requests at once: 100 uploads a second that take up to 20 s each on a slow connection.
const REQUEST_OPTIONS = { cors: true, memory: '1GiB', concurrency: 40, maxInstances: 50 };

const CLEAN_UP_OPTIONS = {
  schedule: 'every day 02:00',
  timeZone: 'Asia/Dhaka',
  timeoutSeconds: 540,
  maxInstances: 1,
};

const requestSchema = z.object({
  method: z.enum(Object.keys(PHOTO_HANDLERS)),
  path: z.tuple([idSchema, idSchema]),
  size: z.enum(PHOTO_SIZES).default('full'),
});

/**
 * Returns the nightly `cleanUpUploads` and the `photos` function: PUT, GET and DELETE of
 * `/{uid}/{reportId}`, with the ID token in the Authorization header. GET takes `?size=thumbnail`.
 * Errors have the body of a callable's.
 */
export function createPhotoFunctions(context) {
  const secrets = context.secrets.photos;
  return {
    photos: onRequest({ ...REQUEST_OPTIONS, secrets }, (request, response) =>
      handleRequest(context, request, response),
    ),
    cleanUpUploads: onSchedule({ ...CLEAN_UP_OPTIONS, secrets }, () => cleanUpUploads(context)),
  };
}

async function cleanUpUploads(context) {
  const uploadCount = await removeAbandonedUploads(context);
  const orphanedPhotoCount = await removeOrphanedPhotos(context);
  const documentCount = await removeAbandonedDocuments(context);
  logger.info('Uploads cleaned up', { uploadCount, orphanedPhotoCount, documentCount });
}

async function handleRequest(context, request, response) {
  // A cached reply would be served without the access check.
  response.set({ 'Cache-Control': 'private, no-store', 'X-Content-Type-Options': 'nosniff' });
  let decodedToken = null;
  try {
    decodedToken = await verifyBearerToken(context, request);
    const { method, path, size } = parseInput(requestSchema, {
      method: request.method,
      path: request.path.split('/').slice(1),
      size: request.query.size,
    });
    const [uid, reportId] = path;
    const { roles, handle } = PHOTO_HANDLERS[method];
    const caller = await authorizeCaller(context, decodedToken, roles);
    await handle(context, caller, { uid, reportId, size }, { request, response });
  } catch (error) {
    const reply = createErrorReply(error, decodedToken?.uid);
    response.status(reply.httpErrorCode.status).json({ error: reply.toJSON() });
  }
}

async function verifyBearerToken({ auth }, request) {
  const idToken = request.get('Authorization')?.match(/^Bearer (.+)$/)?.[1];
  if (!idToken) return null;
  try {
    return await auth.verifyIdToken(idToken);
  } catch (error) {
    throw new CodedError('unauthenticated', `The ID token is not valid: ${error.code}.`);
  }
}
