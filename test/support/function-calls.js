import { createFunctions } from '../../functions/src/create-functions.js';
import { serverContext } from './server.js';

/** Every deployed function by name. */
export const deployedFunctions = createFunctions(serverContext);

/**
 * Runs a callable in this process, without its HTTP layer, with the token that the record `user`
 * was current for, or signed out. Resolves to `success` or to the error code.
 */
export function runCallable(name, user, data) {
  const auth = user && { uid: user.id, token: { uid: user.id, claimsVersion: user.claimsVersion } };
  return deployedFunctions[name].run({ auth, data }).then(
    () => 'success',
    (error) => error.details.code,
  );
}

/** Sends a request to the emulator's `photos` function. Resolves like `runCallable`. */
export async function requestPhoto(firebase, { method, path, body }) {
  const headers = { 'Content-Type': 'image/jpeg' };
  if (firebase.auth.currentUser) headers.Authorization = `Bearer ${await firebase.getIdToken()}`;
  const response = await fetch(`${firebase.functionsUrl}/photos/${path}`, {
    method,
    headers,
    body,
  });
  const text = await response.text();
  return response.ok ? 'success' : JSON.parse(text).error.details.code;
}
