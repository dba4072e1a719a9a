import { randomInt } from 'node:crypto';

import * as logger from 'firebase-functions/logger';

import {
  CodedError,
  DAY_MS,
  FORMAT_VERSION,
  formatDateKey,
  LOGIN_CODE_LENGTH,
  LOGIN_CODE_LIMITS,
  toRecord,
} from '../../domain/index.js';
import { formatLoginCodeMessage } from './login-code-message.js';
import { getLoginCodeReference, hashLoginCode } from './login-code-store.js';
import { findUserByPhone } from './user-lookup.js';

const { resendIntervalMs, maxDailyIssueCount } = LOGIN_CODE_LIMITS;

function generateCode() {
  return String(randomInt(10 ** LOGIN_CODE_LENGTH)).padStart(LOGIN_CODE_LENGTH, '0');
}

function countCodesIssuedToday(previous, nowMs) {
  const isSameDay = previous && formatDateKey(previous.issuedAtMs) === formatDateKey(nowMs);
  return isSameDay ? previous.dailyIssueCount : 0;
}

function storeCode(context, { phone, code, uid }) {
  const reference = getLoginCodeReference(context.db, phone);
  return context.db.runTransaction(async (transaction) => {
    const previous = toRecord(await transaction.get(reference));
    const nowMs = context.clock.now();
    const resendAfterMs = previous ? previous.issuedAtMs + resendIntervalMs - nowMs : 0;
    if (resendAfterMs > 0) return { isStored: false, resendAfterMs };

    const dailyIssueCount = countCodesIssuedToday(previous, nowMs) + 1;
    if (dailyIssueCount > maxDailyIssueCount) {
      throw new CodedError(
        'login_code_daily_limit',
        `The phone number has reached its limit of ${maxDailyIssueCount} codes a day.`,
      );
    }

    transaction.set(reference, {
      formatVersion: FORMAT_VERSION,
      uid,
      codeHash: hashLoginCode(context, { phone, code }),
      attemptCount: 0,
      dailyIssueCount,
      issuedAt: new Date(nowMs),
      deleteAt: new Date(nowMs + DAY_MS),
    });
    return { isStored: true, resendAfterMs: resendIntervalMs };
  });
}

// A failure is only logged: an error reply would show that the number has an account.
async function deliverCode({ smsSender }, { phone, code, uid }) {
  try {
    await smsSender.sendSms({ phone, message: formatLoginCodeMessage(code) });
  } catch (error) {
    logger.error('SMS delivery failed', { uid, reason: error.message });
  }
}

/**
 * Sends a one-time code to an active user's `phone` and returns `{ resendAfterMs }`. Any other
 * number gets a stored code that is never sent, so the replies and limits of this function and of
 * `verifyLoginCode` are the same for every number. Within the resend interval the previous code
 * stays valid and nothing is sent.
 */
export async function issueLoginCode(context, { phone }) {
  const user = await findUserByPhone(context.db, phone);
  const loginCode = { phone, code: generateCode(), uid: user?.active ? user.id : null };

  const { isStored, resendAfterMs } = await storeCode(context, loginCode);
  if (isStored && loginCode.uid) await deliverCode(context, loginCode);
  return { resendAfterMs };
}
