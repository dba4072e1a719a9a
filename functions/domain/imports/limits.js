import { CodedError } from '../errors.js';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The largest list that the app and the operator commands accept. An XLSX is a ZIP archive. */
export const IMPORT_LIMITS = {
  app: { maxRowCount: 5_000, maxMegabytes: 5, maxExpandedMegabytes: 40 },
  command: { maxRowCount: 200_000, maxMegabytes: 60, maxExpandedMegabytes: 250 },
};

/** The most rows written at once. A user takes longer, because of the Auth account. */
export const IMPORT_BATCH_SIZES = { schools: 250, users: 50 };

/** Throws unless a file of `byteCount` bytes is within `limits`. Call it before reading the file. */
export function checkImportFileSize(byteCount, { maxMegabytes }) {
  if (byteCount <= maxMegabytes * BYTES_PER_MEGABYTE) return;
  throw new CodedError(
    'import_file_too_large',
    `The file has ${byteCount} bytes; the limit is ${maxMegabytes} MB.`,
    { maxMegabytes },
  );
}
