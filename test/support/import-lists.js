import { IMPORT_LIMITS } from '@pathchitra/functions/domain';

import { readTable } from '../../functions/src/imports/files/read-table.js';

export const NO_ANSWERS = { defaults: {}, areaChoices: [], updatesExisting: false };

/** Returns the bytes of a text file that has `lines`. */
export function buildCsv(...lines) {
  return Buffer.from(lines.join('\n'));
}

/** Returns the bytes of a workbook. `sheets` maps each sheet's name to its rows of values. */
export async function buildXlsx(sheets) {
  const { default: writeWorkbook } = await import('write-excel-file/node');
  return writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}

/** Reads a list within the app's limits, or those that `limits` replaces. */
export function readRows(bytes, columns, limits) {
  return readTable(bytes, { columns, limits: { ...IMPORT_LIMITS.app, ...limits } });
}

/** Returns the record of an upazila of Dhaka district. */
export function buildDhakaUpazila(name, overrides) {
  const id = name.toLowerCase();
  const areaPath = ['dhaka-division', 'dhaka', id];
  return { id, name, nameBn: null, type: 'upazila', parentId: 'dhaka', areaPath, ...overrides };
}
