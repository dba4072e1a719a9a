const BANGLA_DIGITS = '০১২৩৪৫৬৭৮৯';

// A field's length limit can cut an emoji in half, and Firestore refuses the half that is left.
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** Replaces each Bangla digit with its ASCII digit. */
export function toAsciiDigits(text) {
  return text.replace(/[০-৯]/g, (digit) => BANGLA_DIGITS.indexOf(digit));
}

/** Replaces each ASCII digit with its Bangla digit. */
export function toBanglaDigits(text) {
  return text.replace(/[0-9]/g, (digit) => BANGLA_DIGITS[digit]);
}

// Keyboards and contact lists insert zero-width and direction marks.
function removeInvisibleCharacters(text) {
  return text.replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '');
}

/** Returns text as it is stored: trimmed, and in one Unicode form (য় has two). */
export function cleanText(text) {
  return text.replace(LONE_SURROGATES, '').normalize('NFC').trim();
}

/** Returns text as it is compared: lower case, ASCII digits and single spaces. */
export function normalizeSearchText(text) {
  const visibleText = cleanText(removeInvisibleCharacters(text));
  return toAsciiDigits(visibleText).toLowerCase().replace(/\s+/g, ' ');
}
