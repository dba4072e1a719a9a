import { resetUserPassword } from '../../functions/src/accounts/user-accounts.js';
import { serverContext } from './server.js';

/**
 * Makes Firebase end the open session of `user`, as an admin's password reset does. The emulator
 * still refreshes revoked tokens, so the Auth account is disabled until `waitForSessionEnd()` resolves.
 */
export async function endFirebaseSession({ id: userId, password }, waitForSessionEnd) {
  await serverContext.auth.updateUser(userId, { disabled: true });
  await resetUserPassword(serverContext, null, { userId, password });
  await waitForSessionEnd();
  await serverContext.auth.updateUser(userId, { disabled: false });
}
