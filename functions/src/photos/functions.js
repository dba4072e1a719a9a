import { onRequest } from 'firebase-functions/https';

import { CodedError, idSchema, PHOTO_SIZES, z } from '../../domain/index.js';
import { authorizeCaller } from '../authorization.js';
import { createErrorReply } from '../error-reply.js';
import { parseInput } from '../input.js';
import { PHOTO_HANDLERS } from './photo-handlers.js';

// Each upload holds its decoded pixels in memory, so the default of 80 requests would not fit.
const MAX_CONCURRENT_REQUESTS = 16;

const requestSchema = z.object({
  method: z.enum(Object.keys(PHOTO_HANDLERS)),
  path: z.tuple([idSchema, idSchema]),
  size: z.enum(PHOTO_SIZES).default('full'),
});

/**
 * Returns the `photos` function: PUT, GET and DELETE of `/{uid}/{reportId}`, with the ID token in
 * the Authorization header. GET takes `?size=thumbnail`. Errors have the body of a callable's.
 */
export function createPhotoFunctions(context) {
  const options = {
    cors: true,
    concurrency: MAX_CONCURRENT_REQUESTS,
    secrets: context.secrets.photos,
  };
  return {
    photos: onRequest(options, (request, response) => handleRequest(context, request, response)),
  };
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
