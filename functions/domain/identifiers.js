import { normalizeSearchText } from './text.js';

// A spreadsheet cell can be a number. Anything else that is not text matches nothing.
function normalizeCell(value) {
  return ['string', 'number'].includes(typeof value) ? normalizeSearchText(String(value)) : '';
}

/** Returns the six ASCII digits of an institution number, or null. */
export function parseEiin(text) {
  const digits = normalizeCell(text);
  return /^\d{6}$/.test(digits) ? digits : null;
}

/**
 * Returns a Bangladeshi mobile number as `+8801XXXXXXXXX`, or null. The leading zero is optional
 * because spreadsheets drop it.
 */
export function normalizePhoneNumber(text) {
  const compactText = normalizeCell(text).replace(/[\s().\u2010-\u2015-]/g, '');
  const match = /^(?:(?:\+|00)?880)?0?(1[3-9]\d{8})$/.exec(compactText);
  return match ? `+880${match[1]}` : null;
}
