import { normalizeSearchText } from './text.js';

/** Returns the six ASCII digits of an institution number, or null. */
export function parseEiin(text) {
  const digits = normalizeSearchText(String(text));
  return /^\d{6}$/.test(digits) ? digits : null;
}

/**
 * Returns a Bangladeshi mobile number as `+8801XXXXXXXXX`, or null. The leading zero is optional
 * because spreadsheets drop it.
 */
export function normalizePhoneNumber(text) {
  const compactText = normalizeSearchText(String(text)).replace(/[\s().\u2010-\u2015-]/g, '');
  const match = /^(?:(?:\+|00)?880)?0?(1[3-9]\d{8})$/.exec(compactText);
  return match ? `+880${match[1]}` : null;
}
