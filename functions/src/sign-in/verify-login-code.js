import { timingSafeEqual } from 'node:crypto';

import { CodedError, LOGIN_CODE_LIMITS, toRecord } from '../../domain/index.js';
import { hasPassword } from '../accounts/auth-accounts.js';
import { getLoginCodeReference, hashLoginCode } from './login-code-store.js';
import { findUserByPhone } from './user-lookup.js';

const { lifetimeMs, maxAttemptCount } = LOGIN_CODE_LIMITS;

function createExpiredError() {
  return new CodedError('login_code_expired', 'The phone number has no usable login code.');
}

function isUsable(loginCode, nowMs) {
  return (
    Boolean(loginCode?.codeHash) &&
    loginCode.attemptCount < maxAttemptCount &&
    nowMs < loginCode.issuedAtMs + lifetimeMs
  );
}

// A mismatch is returned, not thrown, because a throw would roll back the attempt count.
function recordAttempt(context, { phone, code }) {
  const reference = getLoginCodeReference(context.db, phone);
  const codeHash = hashLoginCode(context, { phone, code });
  return context.db.runTransaction(async (transaction) => {
    const stored = toRecord(await transaction.get(reference));
    if (!isUsable(stored, context.clock.now())) throw createExpiredError();

    const attemptCount = stored.attemptCount + 1;
    const isMatch = timingSafeEqual(Buffer.from(codeHash), Buffer.from(stored.codeHash));
    transaction.update(reference, { attemptCount, codeHash: isMatch ? null : stored.codeHash });
    return { uid: isMatch ? stored.uid : null, attemptCount };
  });
}

/** Consumes the code of `phone` and returns `{ customToken, hasPassword }`. */
export async function verifyLoginCode(context, { phone, code }) {
  const { uid, attemptCount } = await recordAttempt(context, { phone, code });
  if (!uid) {
    throw new CodedError('login_code_incorrect', 'The login code does not match.', {
      remainingAttemptCount: maxAttemptCount - attemptCount,
    });
  }

  // An admin may have deactivated the user or reassigned the number since the code was sent.
  const user = await findUserByPhone(context.db, phone);
  if (user?.id !== uid || !user.active) throw createExpiredError();

  return {
    customToken: await context.auth.createCustomToken(uid),
    hasPassword: hasPassword(await context.auth.getUser(uid)),
  };
}
