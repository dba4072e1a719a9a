import { resetUserPassword } from '../../functions/src/accounts/user-accounts.js';
import { serverContext } from './server.js';

/**
 * Makes Firebase drop the open session of `user`, as an admin's password reset does. The emulator
 * still refreshes revoked tokens, so the Auth account is disabled until `waitForDrop()` resolves.
 */
export async function endFirebaseSession({ id: userId, password }, waitForDrop) {
  await serverContext.auth.updateUser(userId, { disabled: true });
  await resetUserPassword(serverContext, null, { userId, password });
  await waitForDrop();
  await serverContext.auth.updateUser(userId, { disabled: false });
}
