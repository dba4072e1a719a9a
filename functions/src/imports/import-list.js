import { IMPORT_BATCH_SIZES, needsWrite, splitIntoBatches } from '../../domain/index.js';
import { ensureGeography } from '../schools/area-documents.js';
import { fetchAreaIndex } from './areas/area-index.js';
import { createAreaResolver } from './areas/area-resolver.js';
import { describeUnmatchedAreas } from './areas/area-suggestions.js';
import { saveAreaChoices } from './areas/save-area-choices.js';
import { readTable } from './files/read-table.js';
import { parseSchoolRows } from './schools/parse-school-rows.js';
import { fetchSchoolRecords, planSchools } from './schools/plan-schools.js';
import { SCHOOL_COLUMNS } from './schools/school-columns.js';
import { writeSchools } from './schools/write-schools.js';
import { parseUserRows } from './users/parse-user-rows.js';
import { fetchUserRecords, planUsers } from './users/plan-users.js';
import { USER_COLUMNS } from './users/user-columns.js';
import { writeUsers } from './users/write-users.js';

const IMPORTERS = {
  schools: {
    columns: SCHOOL_COLUMNS,
    parseRows: parseSchoolRows,
    fetchRecords: fetchSchoolRecords,
    planRows: planSchools,
    writeBatch: writeSchools,
  },
  users: {
    columns: USER_COLUMNS,
    parseRows: parseUserRows,
    fetchRecords: fetchUserRecords,
    planRows: planUsers,
    writeBatch: writeUsers,
  },
};

export const IMPORT_SUBJECTS = Object.keys(IMPORTERS);

/** Reads the rows of a CSV or XLSX list of `subject`. */
export function readList(subject, bytes, limits) {
  return readTable(bytes, { columns: IMPORTERS[subject].columns, limits });
}

/** Parses the rows of `readList`, and fetches the areas and records that they are compared with. */
export async function loadList(context, subject, tableRows) {
  const { parseRows, fetchRecords } = IMPORTERS[subject];
  const rows = parseRows(tableRows);
  // Areas are read last, so the index has the area of every fetched record.
  const records = await fetchRecords(context, rows);
  const areaIndex = await fetchAreaIndex(context.db);
  return { subject, rowCount: tableRows.length, rows, records, areaIndex };
}

/**
 * Decides, without I/O, what importing a loaded list would do. `options` are the admin's answers:
 * `{ defaults: { mmcCount, level }, areaChoices, updatesExisting }`.
 */
export function planImport({ subject, rowCount, rows, records, areaIndex }, options) {
  const areaResolver = createAreaResolver(areaIndex, options.areaChoices);
  const entries = IMPORTERS[subject].planRows(rows, records, areaResolver, options);
  const areaGroups = areaResolver.listGroups();
  const countDefaulted = (field) =>
    entries.filter(({ defaultedFields }) => defaultedFields?.includes(field)).length;

  return {
    subject,
    entries,
    areaGroups,
    summary: {
      rowCount,
      mergedRowCount: rowCount - entries.length,
      defaultedCounts: { mmcCount: countDefaulted('mmcCount'), level: countDefaulted('level') },
      unmatchedAreas: describeUnmatchedAreas(areaGroups, areaIndex),
    },
  };
}

/**
 * Writes a plan, and returns all its entries with their final status. `actor` is the admin, or
 * null on the command line. `onProgress(writtenCount, totalCount)` is called after each batch.
 */
export async function writeImport(context, plan, { actor, fileName, onProgress }) {
  const { subject, entries, areaGroups } = plan;
  const { writeBatch } = IMPORTERS[subject];
  await ensureGeography(context);
  const createdUpazilas = await saveAreaChoices(context, actor, areaGroups);
  const getStoredArea = (area) => createdUpazilas.get(area.id) ?? area;

  const pendingEntries = entries.filter(needsWrite);
  const results = [];
  for (const batch of splitIntoBatches(pendingEntries, IMPORT_BATCH_SIZES[subject])) {
    results.push(...(await writeBatch(context, batch, { actor, fileName, getStoredArea })));
    onProgress?.(results.length, pendingEntries.length);
  }
  return [...results, ...entries.filter((entry) => !needsWrite(entry))];
}
