import { isUtf8 } from 'node:buffer';

import Papa from 'papaparse';

import { CodedError } from '../../../domain/index.js';
import { checkFilledRowCount } from './row-limit.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 20_000;

function decodeText(bytes) {
  // English text in UTF-16 without a byte order mark is valid UTF-8, with a zero byte per letter.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new CodedError('import_not_utf8', 'The file is neither UTF-8 text nor an XLSX workbook.');
  }
  return new TextDecoder().decode(bytes);
}

// Papa Parse guesses from the cell counts of the first rows, which a title above the header skews.
function chooseDelimiter(text, countHeaders) {
  const headerCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, HEADER_SEARCH_LENGTH), { delimiter });
    return Math.max(0, ...data.map(countHeaders));
  });
  return DELIMITERS[headerCounts.indexOf(Math.max(...headerCounts))];
}

/**
 * Returns the non-empty rows of a CSV file as one sheet, `[{ name, rows: [{ rowNumber, texts }] }]`.
 * `countHeaders(texts)` tells how many of a row's cells are known headers.
 */
export function readCsv(bytes, limits, countHeaders) {
  // Lists joined from several files mix line endings.
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const rows = [];
  let rowNumber = 0;

  Papa.parse(text, {
    delimiter: chooseDelimiter(text, countHeaders),
    step({ data: texts, errors }) {
      rowNumber += 1;
      // An unbalanced quote joins the following rows into one cell, so the whole file is rejected.
      if (errors.length > 0) {
        throw new CodedError('import_unbalanced_quote', `Row ${rowNumber}: ${errors[0].message}.`, {
          rowNumber,
        });
      }
      if (texts.some((cellText) => cellText.trim())) rows.push({ rowNumber, texts });
      checkFilledRowCount(rows.length, limits);
    },
  });
  return [{ name: null, rows }];
}
