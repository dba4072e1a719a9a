import { CodedError } from '../../../domain/index.js';

// Titles and headers do not count toward the limit, but a file reader cannot tell them from data.
const NON_DATA_ROW_ALLOWANCE = 0.1;

/** Throws when `rowCount` data rows exceed `limits`. */
export function checkDataRowCount(rowCount, { maxRowCount }) {
  if (rowCount <= maxRowCount) return;
  throw new CodedError('import_too_many_rows', `The file has more than ${maxRowCount} rows.`, {
    maxRowCount,
  });
}

/** Lets a file reader stop early, when `rowCount` non-empty rows are clearly too many. */
export function checkFilledRowCount(rowCount, limits) {
  checkDataRowCount(rowCount - Math.ceil(limits.maxRowCount * NON_DATA_ROW_ALLOWANCE), limits);
}
