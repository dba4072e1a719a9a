import { MAX_MMC_COUNT } from '@pathchitra/functions/domain';

const MAX_QUOTED_LENGTH = 60;

/** Returns where an import entry is in its file: "Row 12" or "Sheet2, row 12". */
export function describeRowPosition(t, { sheetName, rowNumber }) {
  return t(sheetName ? 'imports.sheetRow' : 'imports.row', { sheetName, rowNumber });
}

/** Returns the sentence for the cause of a rejected row. */
export function describeCause(t, { code, column, value, ...details }) {
  return t(`imports.cause.${code}`, {
    ...details,
    value: value?.slice(0, MAX_QUOTED_LENGTH),
    column: column && t(`imports.column.${column}`),
    rule: code === 'invalid_value' && t(`imports.rule.${column}`, { maxMmcCount: MAX_MMC_COUNT }),
  });
}

/** Returns a difference between a row and its stored record: "Level: Secondary → Combined". */
export function describeChange(t, { field, from, to }) {
  const describeValue = (value) =>
    ['level', 'role'].includes(field) ? t(`${field}.${value}`) : value;
  return t(from === null ? 'imports.addition' : 'imports.change', {
    field: t(`imports.column.${field}`),
    from: from && describeValue(from),
    to: describeValue(to),
  });
}
