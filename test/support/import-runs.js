import { IMPORT_LIMITS } from '@pathchitra/functions/domain';

import {
  loadList,
  planImport,
  readList,
  writeImport,
} from '../../functions/src/imports/import-list.js';
import { buildCsv, NO_ANSWERS } from './import-lists.js';
import { serverContext } from './server.js';

export const CSV_HEADERS = {
  schools: 'EIIN,Name,District,Upazila,MMC',
  users: 'Name,Mobile,EIIN,Password',
};
export const IMPORT_OPTIONS = { ...NO_ANSWERS, defaults: { mmcCount: 1, level: 'combined' } };
export const IMPORT_REQUEST = { actor: null, fileName: 'list.csv' };

/** Plans the import of CSV `lines` under the subject's header, against the emulators. */
export async function planLines(subject, lines, options) {
  const rows = await readList(subject, buildCsv(CSV_HEADERS[subject], ...lines), IMPORT_LIMITS.app);
  return planImport(await loadList(serverContext, subject, rows), {
    ...IMPORT_OPTIONS,
    ...options,
  });
}

/** Plans and writes CSV `lines`, and returns the entries. */
export async function importLines(subject, lines, options) {
  return writeImport(serverContext, await planLines(subject, lines, options), IMPORT_REQUEST);
}
