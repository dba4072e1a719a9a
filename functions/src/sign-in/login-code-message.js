import { LOGIN_CODE_LIMITS, MINUTE_MS, toBanglaDigits } from '../../domain/index.js';

const LIFETIME_MINUTES = String(LOGIN_CODE_LIMITS.lifetimeMs / MINUTE_MS);

/**
 * Returns the SMS text. It fits one Unicode segment of 70 characters, and `code` stays in ASCII
 * digits for the phone's autofill.
 */
export function formatLoginCodeMessage(code) {
  return `পাঠচিত্র কোড (OTP): ${code}\nমেয়াদ ${toBanglaDigits(LIFETIME_MINUTES)} মিনিট। কাউকে জানাবেন না।`;
}
