import { onCall } from 'firebase-functions/https';

import { authorizeCaller, identifyCaller } from './authorization.js';
import { createErrorReply } from './error-reply.js';
import { parseInput } from './input.js';

/** The `roles` of a function that is called before sign-in. Its handler's caller is null. */
export const PUBLIC = Symbol('public');

/**
 * The `roles` of a function whose handler reads the user document itself, which saves a round trip.
 * Its caller is the result of `identifyCaller`, and it must call `requireCurrentUser`.
 */
export const CHECKED_BY_HANDLER = Symbol('checked by handler');

function resolveCaller(context, decodedToken, roles) {
  if (roles === PUBLIC) return null;
  if (roles === CHECKED_BY_HANDLER) return identifyCaller(decodedToken);
  return authorizeCaller(context, decodedToken, roles);
}

/**
 * Defines a callable function that authorizes the caller, parses the input with `schema` and
 * returns `handler(context, caller, input)`. `options` are Cloud Functions runtime options.
 */
export function defineCallable(context, { roles, schema, options = {} }, handler) {
  return onCall(options, async ({ auth, data }) => {
    try {
      const caller = await resolveCaller(context, auth?.token, roles);
      return await handler(context, caller, parseInput(schema, data));
    } catch (error) {
      throw createErrorReply(error, auth?.uid);
    }
  });
}
