import { checkImportFileSize, cleanText, CodedError } from '../../../domain/index.js';
import { createHeaderMatcher } from './headers.js';
import { checkDataRowCount } from './row-limit.js';
import { joinHeaderRows } from './two-row-headers.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const HEADER_SEARCH_ROW_COUNT = 100;

// What exports and people write in a cell that has no value.
const EMPTY_CELL_PATTERN = /^(?:[-–—]+|#?n\/?a|nan|none|null|nil|নেই|নাই)$/i;

// A cell that holds an EIIN or a phone number, as no title or header does.
const IDENTIFIER_PATTERN = /^\P{L}*\p{Nd}{6}\P{L}*$/u;

const SERIAL_NUMBER_PATTERN = /^\(?\p{Nd}{0,4}[.)।]?$/u;

async function readSheets(bytes, limits, headerMatcher) {
  if (ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length))) {
    const { readXlsx } = await import('./read-xlsx.js');
    return readXlsx(bytes, limits);
  }
  const { readCsv } = await import('./read-csv.js');
  return readCsv(bytes, limits, headerMatcher.countHeaders);
}

function cleanCell(text = '') {
  const cell = cleanText(text.replace(/[\u200b\ufeff]/g, '').replace(/\s+/g, ' '));
  return EMPTY_CELL_PATTERN.test(cell) ? '' : cell;
}

function hasIdentifier(texts) {
  return texts.some((text) => text.length < 30 && IDENTIFIER_PATTERN.test(text));
}

// Official lists number their columns below the header, and number rows that stay empty.
function isNumberingRow(texts) {
  return texts.every((text) => SERIAL_NUMBER_PATTERN.test(text.trim()));
}

function readCells(texts, { indexByColumn, cellCount }) {
  const cells = {};
  for (const [column, index] of indexByColumn) {
    const cell = cleanCell(texts[index]);
    if (cell) cells[column] = cell;
  }
  // An unquoted delimiter inside a value moves every later value into the wrong column.
  const hasExtraCells = texts.slice(cellCount).some((text) => text.trim());
  return hasExtraCells ? { cells, cause: { code: 'extra_cells' } } : { cells };
}

function findHeader(texts, upperTexts, headerMatcher) {
  const indexByColumn = headerMatcher.matchHeader(texts);
  if (indexByColumn) return { indexByColumn, cellCount: texts.length };

  const joinedTexts = upperTexts && joinHeaderRows(upperTexts, texts, headerMatcher);
  return joinedTexts ? findHeader(joinedTexts, null, headerMatcher) : null;
}

// Each header applies until the next, so lists joined end to end may order their columns differently.
function readSheet({ name, rows }, headerMatcher) {
  const titles = new Set();
  const dataRows = [];
  let header = null;
  // The previous row, unless it holds data.
  let upperTexts = null;

  for (const { rowNumber, texts } of rows) {
    if (!hasIdentifier(texts)) {
      const nextHeader = findHeader(texts, upperTexts, headerMatcher);
      header = nextHeader ?? header;
      upperTexts = texts;
      if (!header) titles.add(texts.join(''));
      if (nextHeader || titles.has(texts.join('')) || isNumberingRow(texts)) continue;
    }
    const content = header ? readCells(texts, header) : { cells: {}, cause: { code: 'no_header' } };
    dataRows.push({ rowNumber, ...content });
    upperTexts = null;
  }
  return { name, dataRows, hasHeader: header !== null };
}

/**
 * Reads a CSV or XLSX file into `[{ rowNumber, sheetName, cells, cause? }]`, without its titles,
 * headers and empty rows. `cells` has the non-empty text of each of `columns`. `rowNumber` is the
 * one that a spreadsheet shows, and `sheetName` is null unless several sheets hold data.
 */
export async function readTable(bytes, { columns, limits }) {
  checkImportFileSize(bytes.length, limits);
  const headerMatcher = createHeaderMatcher(columns);
  const rawSheets = await readSheets(bytes, limits, headerMatcher);
  const sheets = rawSheets.map((sheet) => readSheet(sheet, headerMatcher));

  const topRows = rawSheets.flatMap(({ rows }) => rows.slice(0, HEADER_SEARCH_ROW_COUNT));
  if (topRows.length > 0 && !sheets.some(({ hasHeader }) => hasHeader)) {
    throw headerMatcher.createMissingColumnError(topRows);
  }

  const dataSheets = sheets.filter(({ dataRows }) => dataRows.length > 0);
  if (dataSheets.length === 0) throw new CodedError('import_no_rows', 'The file has no data rows.');

  const rows = dataSheets.flatMap(({ name, dataRows }) =>
    dataRows.map((row) => ({ sheetName: dataSheets.length > 1 ? name : null, ...row })),
  );
  checkDataRowCount(rows.length, limits);
  return rows;
}
