import { cleanText, normalizeSearchText } from './text.js';
import { z } from './zod.js';

/** A document id. Firestore reserves ids that start with two underscores. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);

function createTextSchema(maxLength) {
  return z.string('validation.required').overwrite(cleanText).max(maxLength, 'validation.tooLong');
}

/** Text of 1 to `maxLength` characters after cleaning. */
export function createRequiredTextSchema(maxLength) {
  return createTextSchema(maxLength).min(1, 'validation.required');
}

/** Text of up to `maxLength` characters after cleaning. Empty or absent text becomes null. */
export function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}

function parseTypedInteger(value) {
  if (typeof value !== 'string') return value ?? undefined;
  const text = normalizeSearchText(value);
  if (text === '') return undefined;
  return /^-?\d+$/.test(text) ? Number(text) : text;
}

/** An integer from `min` to `max`, given as a number or as digits of either script. */
export function createIntegerSchema({
  min,
  max,
  minMessage = 'validation.tooSmall',
  maxMessage = 'validation.tooLarge',
}) {
  const getTypeMessage = (issue) =>
    issue.input === undefined ? 'validation.required' : 'validation.wholeNumber';
  return z.preprocess(
    parseTypedInteger,
    z.int({ error: getTypeMessage }).min(min, minMessage).max(max, maxMessage),
  );
}
