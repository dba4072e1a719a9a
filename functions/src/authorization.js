import { CodedError, toRecord } from '../domain/index.js';

/**
 * Returns the caller's user record. The user document is checked on every request because an ID
 * token keeps its claims for an hour after a right is removed.
 */
export async function authorizeCaller({ db }, decodedToken, roles) {
  if (!decodedToken) throw new CodedError('unauthenticated', 'The request has no ID token.');

  const { uid, claimsVersion } = decodedToken;
  const caller = toRecord(await db.collection('users').doc(uid).get());
  if (!caller) throw new CodedError('forbidden', `User ${uid} has no user document.`);
  if (!caller.active) throw new CodedError('account_deactivated', `User ${uid} is not active.`);
  if (caller.claimsVersion !== claimsVersion) {
    throw new CodedError(
      'stale_claims',
      `The token has claimsVersion ${claimsVersion}; expected ${caller.claimsVersion}.`,
    );
  }
  if (!roles.includes(caller.role)) {
    throw new CodedError('forbidden', `Role ${caller.role} is not one of: ${roles.join(', ')}.`);
  }
  return caller;
}

/** Throws `forbidden` unless the user has, or once had, one of `roles`: a queue outlasts a role. */
export function requireHeldRole(user, roles) {
  if (![user, ...user.assignmentHistory].some(({ role }) => roles.includes(role))) {
    throw new CodedError('forbidden', `User ${user.id} never had a role of: ${roles.join(', ')}.`);
  }
}
