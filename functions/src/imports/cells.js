import { toAsciiDigits } from '../../domain/index.js';

// Excel shows a phone number as 1.71235E+09 and saves it so. Lost digits must not become zeros.
function expandExponent(text, firstDigit, otherDigits, exponent) {
  return otherDigits.length === Number(exponent) ? firstDigit + otherDigits : text;
}

/**
 * Returns the digits of a whole number without what spreadsheets add to them: `'108472`,
 * `="108472"`, `108472.0`, `1,08,472` and `1.08472E+05` all give `108472`. Other text is kept.
 */
export function cleanNumberCell(cell) {
  if (cell === undefined) return undefined;
  const text = toAsciiDigits(cell)
    .replace(/^'|^="|"$/g, '')
    .replace(/^(\d)[.,](\d+)e\+?(\d+)$/i, expandExponent)
    .replace(/^([\d,]+)[.,]0{1,2}$/, '$1');
  return /^\d{1,3}(?:[, ]\d{2,3})*[, ]\d{3}$/.test(text) ? text.replace(/[, ]/g, '') : text;
}

/** Returns the cause of a rejection for the empty or invalid cell of `column`. */
export function buildCellCause(cells, column) {
  const value = cells[column];
  return value ? { code: 'invalid_value', column, value } : { code: 'missing_value', column };
}

/** Parses `input`, made of a row's `cells`, and returns `{ fields }` or the first `{ cause }`. */
export function parseFields(schema, input, cells) {
  const { data: fields, error } = schema.safeParse(input);
  return error ? { cause: buildCellCause(cells, error.issues[0].path[0]) } : { fields };
}

/** Returns `fields` without those that are null, so an empty cell overwrites no stored value. */
export function omitEmptyFields(fields) {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => (value ?? null) !== null));
}
