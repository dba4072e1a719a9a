import { readFile, stat } from 'node:fs/promises';

import { checkImportFileSize, IMPORT_LIMITS } from '../../functions/domain/index.js';

export const LIMITS = IMPORT_LIMITS.command;

export const FILE_USAGE = `FILE is UTF-8 CSV or XLSX, of up to ${LIMITS.maxRowCount.toLocaleString('en')} rows and ${LIMITS.maxMegabytes} MB.`;

/** Returns the bytes of a command's FILE argument. A file over the limit is not read. */
export async function readListFile(positionals) {
  if (positionals.length !== 1) {
    throw new Error(`Expected one FILE argument, but got ${positionals.length}.`);
  }
  const [path] = positionals;
  checkImportFileSize((await stat(path)).size, LIMITS);
  return readFile(path);
}
