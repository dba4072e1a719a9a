import { normalizeSearchText } from '../text.js';

const MIN_TOKEN_LENGTH = 2;
const MAX_TOKEN_LENGTH = 8;
const WORD_SEPARATOR = /[^a-z0-9\u0980-\u09ff]+/;

/** Splits English or Bangla text into normalized words, without punctuation. */
export function splitIntoWords(text) {
  return normalizeSearchText(text).replace(/['’]/g, '').split(WORD_SEPARATOR).filter(Boolean);
}

/** Returns the tokens that a document's `searchTokens` must all hold to match `text`. */
export function listQueryTokens(text) {
  const tokens = splitIntoWords(text)
    .filter((word) => word.length >= MIN_TOKEN_LENGTH)
    .map((word) => word.slice(0, MAX_TOKEN_LENGTH));
  return [...new Set(tokens)];
}

/**
 * Returns the prefixes of each word of `texts`, as `{ prefix: true }`. It is a map because a
 * Firestore query may have many equality filters but only one `array-contains`.
 */
export function buildSearchTokens(texts) {
  const searchTokens = {};
  for (const token of listQueryTokens(texts.filter(Boolean).join(' '))) {
    for (let length = MIN_TOKEN_LENGTH; length <= token.length; length += 1) {
      searchTokens[token.slice(0, length)] = true;
    }
  }
  return searchTokens;
}
