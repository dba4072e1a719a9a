import { onCall } from 'firebase-functions/https';

import { authorizeCaller } from './authorization.js';
import { createErrorReply } from './error-reply.js';
import { parseInput } from './input.js';

/** The `roles` of a function that is called before sign-in. Its handler's caller is null. */
export const PUBLIC = Symbol('public');

/**
 * Defines a callable function that authorizes the caller, parses the input with `schema` and
 * returns `handler(context, caller, input)`. `options` are Cloud Functions runtime options.
 */
export function defineCallable(context, { roles, schema, options = {} }, handler) {
  return onCall(options, async ({ auth, data }) => {
    try {
      const caller = roles === PUBLIC ? null : await authorizeCaller(context, auth?.token, roles);
      return await handler(context, caller, parseInput(schema, data));
    } catch (error) {
      throw createErrorReply(error, auth?.uid);
    }
  });
}
