import { splitIntoWords } from '../../domain/index.js';

/** Returns a key that ignores case, spacing, punctuation and the Unicode form. */
export function buildNameKey(name) {
  return splitIntoWords(name).join('');
}

/** Tells whether a name is written in Bangla script. */
export function isBangla(name) {
  return /[অ-হ]/.test(name);
}
