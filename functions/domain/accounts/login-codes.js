import { MINUTE_MS } from '../dates.js';
import { normalizeSearchText } from '../text.js';
import { z } from '../zod.js';

export const LOGIN_CODE_LENGTH = 6;

export const LOGIN_CODE_LIMITS = {
  lifetimeMs: 5 * MINUTE_MS,
  resendIntervalMs: MINUTE_MS,
  maxAttemptCount: 5,
  maxDailyIssueCount: 5,
};

/** A one-time code in digits of either script. The output has ASCII digits only. */
export const loginCodeSchema = z
  .string('accounts.validation.code')
  .overwrite((text) => normalizeSearchText(text).replaceAll(' ', ''))
  .regex(new RegExp(`^\\d{${LOGIN_CODE_LENGTH}}$`), 'accounts.validation.code');
