import { strFromU8, unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

import { BYTES_PER_MEGABYTE, CodedError } from '../../../domain/index.js';
import { checkFilledRowCount } from './row-limit.js';

const MAX_GRID_CELL_COUNT = 20_000_000;
const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>/g;

function createSizeError(reason) {
  return new CodedError('import_workbook_too_large', `The workbook ${reason}.`);
}

function unzipSheets(bytes, { maxExpandedMegabytes }) {
  let expandedByteCount = 0;
  const filter = ({ name, originalSize }) => {
    expandedByteCount += originalSize;
    if (expandedByteCount > maxExpandedMegabytes * BYTES_PER_MEGABYTE) {
      throw createSizeError(`expands to more than ${maxExpandedMegabytes} MB`);
    }
    return name.includes('worksheets/');
  };
  return Object.values(unzipSync(bytes, { filter }));
}

function parseColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

function measureSheet(sheetBytes) {
  const columnNames = new Set();
  const rowNumbers = new Set();
  let lastRowNumber = 0;
  for (const [, columnName, rowNumber] of strFromU8(sheetBytes).matchAll(FILLED_CELL_PATTERN)) {
    columnNames.add(columnName);
    rowNumbers.add(rowNumber);
    lastRowNumber = Math.max(lastRowNumber, Number(rowNumber));
  }
  const lastColumnNumber = Math.max(0, ...[...columnNames].map(parseColumnNumber));
  return { filledRowCount: rowNumbers.size, gridCellCount: lastRowNumber * lastColumnNumber };
}

// read-excel-file has no limits, and pads each sheet to a full grid: one stray value in the last
// cell of a small file would allocate 17 billion cells.
function checkWorkbookSize(bytes, limits) {
  let filledRowCount = 0;
  let gridCellCount = 0;
  for (const size of unzipSheets(bytes, limits).map(measureSheet)) {
    filledRowCount += size.filledRowCount;
    gridCellCount += size.gridCellCount;
  }
  checkFilledRowCount(filledRowCount, limits);
  if (gridCellCount > MAX_GRID_CELL_COUNT) throw createSizeError(`spans ${gridCellCount} cells`);
}

function listFilledRows(grid) {
  return grid.flatMap((values, index) =>
    values.some((value) => value !== null)
      ? [{ rowNumber: index + 1, texts: values.map((value) => String(value ?? '')) }]
      : [],
  );
}

/** Returns the non-empty rows of each sheet, as `[{ name, rows: [{ rowNumber, texts }] }]`. */
export async function readXlsx(bytes, limits) {
  try {
    checkWorkbookSize(bytes, limits);
    const sheets = await readWorkbook(bytes);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: listFilledRows(data) }));
  } catch (error) {
    if (error instanceof CodedError) throw error;
    throw new CodedError('import_workbook_unreadable', `Invalid XLSX file: ${error.message}`);
  }
}
