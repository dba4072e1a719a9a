import { CodedError, toRecord } from '../domain/index.js';

/** Returns the `{ id, claimsVersion }` of a request's ID token, or throws `unauthenticated`. */
export function identifyCaller(decodedToken) {
  if (!decodedToken) throw new CodedError('unauthenticated', 'The request has no ID token.');
  return { id: decodedToken.uid, claimsVersion: decodedToken.claimsVersion };
}

/**
 * Returns the record in the snapshot of the caller's user document, which must be active and have
 * the token's `claimsVersion`. Every request checks this, because an ID token keeps its claims for
 * an hour after a right is removed.
 */
export function requireCurrentUser(snapshot, { id, claimsVersion }) {
  const user = toRecord(snapshot);
  if (!user) throw new CodedError('forbidden', `User ${id} has no user document.`);
  if (!user.active) throw new CodedError('account_deactivated', `User ${id} is not active.`);
  if (user.claimsVersion !== claimsVersion) {
    throw new CodedError(
      'stale_claims',
      `The token has claimsVersion ${claimsVersion}; expected ${user.claimsVersion}.`,
    );
  }
  return user;
}

/** Returns the caller's user record, if their token is current and they have one of `roles`. */
export async function authorizeCaller({ db }, decodedToken, roles) {
  const identity = identifyCaller(decodedToken);
  const caller = requireCurrentUser(await db.collection('users').doc(identity.id).get(), identity);
  if (!roles.includes(caller.role)) {
    throw new CodedError('forbidden', `Role ${caller.role} is not one of: ${roles.join(', ')}.`);
  }
  return caller;
}

/**
 * Throws `forbidden` unless the user has, or once had, one of `roles`. A report can stay queued
 * past a change of role.
 */
export function requireHeldRole(user, roles) {
  if (![user, ...user.assignmentHistory].some(({ role }) => roles.includes(role))) {
    throw new CodedError('forbidden', `User ${user.id} never had a role of: ${roles.join(', ')}.`);
  }
}
