import pMap from 'p-map';

import {
  CodedError,
  getPeriodKey,
  listPeriodDateKeys,
  REPORT_KINDS,
  toRecord,
} from '../../domain/index.js';
import {
  buildAreaStats,
  getAreaStatsReference,
  listDistinctScopes,
  sumLevels,
} from './area-stats.js';
import {
  CONTRIBUTIONS_COLLECTION,
  indexContributions,
  writeContributions,
} from './contribution-store.js';
import { getContributionId, includeReports } from './contributions.js';
import { rollUpScopes } from './roll-up.js';

const MAP_OPTIONS = { concurrency: 8 };

/**
 * Recomputes an area's statistics for `monthKey` (`YYYY-MM`) from its reports, and the totals of
 * the areas above it. Each step is a transaction, so reports may keep arriving meanwhile.
 * @returns {Promise<{ schoolCount: number, reportCount: number }>} What the month holds.
 */
export async function rebuildStats({ db }, { areaId, monthKey }) {
  const upazilas = await listUpazilas(db, areaId);
  const range = buildRange(monthKey);

  const schoolIds = new Set();
  for (const upazila of upazilas) {
    for (const schoolId of await listSchoolIds(db, upazila.id, range)) schoolIds.add(schoolId);
  }
  const results = await pMap(schoolIds, (id) => rebuildSchool(db, id, range), MAP_OPTIONS);

  // A school that moved also contributes to an upazila outside the area.
  const scopes = listDistinctScopes([
    ...upazilas.flatMap(({ areaPath }) => range.periods.map((period) => ({ ...period, areaPath }))),
    ...results.flatMap((result) => result.scopes),
  ]);
  await pMap(scopes, (scope) => rebuildUpazila(db, scope), MAP_OPTIONS);
  await rollUpScopes(db, scopes);

  const reportCounts = results.map((result) => result.reportCount).filter((count) => count > 0);
  return {
    schoolCount: reportCounts.length,
    reportCount: reportCounts.reduce((sum, count) => sum + count, 0),
  };
}

async function listUpazilas(db, areaId) {
  const areas = await db.collection('areas').where('areaPath', 'array-contains', areaId).get();
  if (areas.empty) throw new CodedError('not_found', `No area has the id ${areaId}.`);
  return areas.docs.map(toRecord).filter((area) => area.type === 'upazila');
}

// The month's first and last weeks are rebuilt whole, with their days in the neighbouring months.
function buildRange(monthKey) {
  const monthDateKeys = listPeriodDateKeys('month', `${monthKey}-01`);
  const dateKeys = [
    ...new Set(monthDateKeys.flatMap((dateKey) => listPeriodDateKeys('week', dateKey))),
  ];
  const buildPeriod = (periodType, dateKey) => ({
    periodType,
    dateKey,
    periodKey: getPeriodKey(periodType, dateKey),
  });
  const sundays = dateKeys.filter((_, index) => index % 7 === 0);
  const periods = [
    ...dateKeys.map((dateKey) => buildPeriod('day', dateKey)),
    ...sundays.map((dateKey) => buildPeriod('week', dateKey)),
    buildPeriod('month', monthDateKeys[0]),
  ];
  return { monthKey, dateKeys, periods };
}

// Only a received report has a `dateKey`.
function queryReports(db, kind, { dateKeys }) {
  return db
    .collection(REPORT_KINDS[kind].collection)
    .where('dateKey', '>=', dateKeys[0])
    .where('dateKey', '<=', dateKeys.at(-1));
}

async function listSchoolIds(db, upazilaId, range) {
  const contributions = db.collection(CONTRIBUTIONS_COLLECTION);
  const queries = [
    ...Object.keys(REPORT_KINDS).map((kind) => queryReports(db, kind, range)),
    ...range.periods.map(({ periodKey }) => contributions.where('periodKey', '==', periodKey)),
  ];
  const results = await Promise.all(
    queries.map((query) => query.where('upazilaId', '==', upazilaId).select('schoolId').get()),
  );
  return results.flatMap(({ docs }) => docs.map((snapshot) => snapshot.get('schoolId')));
}

function rebuildSchool(db, schoolId, range) {
  const ids = range.periods.map(({ periodType, dateKey }) =>
    getContributionId({ schoolId, dateKey }, periodType),
  );
  const references = ids.map((id) => db.collection(CONTRIBUTIONS_COLLECTION).doc(id));

  return db.runTransaction(async (transaction) => {
    const previousById = indexContributions(await transaction.getAll(...references));
    const reports = [];
    for (const kind of Object.keys(REPORT_KINDS)) {
      const { docs } = await transaction.get(
        queryReports(db, kind, range).where('schoolId', '==', schoolId),
      );
      reports.push(...docs.map((snapshot) => ({ ...toRecord(snapshot), kind })));
    }
    // The neighbouring months are read only in part, so their totals are left as they are.
    const nextById = new Map(
      [...includeReports(new Map(), reports)].filter(([id]) => ids.includes(id)),
    );
    writeContributions(db, transaction, previousById, nextById);
    return {
      scopes: listDistinctScopes([...previousById.values(), ...nextById.values()]),
      reportCount: reports.filter(({ dateKey }) => dateKey.startsWith(range.monthKey)).length,
    };
  });
}

/** Stores the sum of an upazila's contributions. */
function rebuildUpazila(db, scope) {
  const reference = getAreaStatsReference(db, scope);
  const query = db
    .collection(CONTRIBUTIONS_COLLECTION)
    .where('upazilaId', '==', scope.areaPath.at(-1))
    .where('periodKey', '==', scope.periodKey)
    .select('level', 'values');

  return db.runTransaction(async (transaction) => {
    const stored = await transaction.get(reference);
    const { docs } = await transaction.get(query);
    if (!stored.exists && docs.length === 0) return;
    const records = docs.map((snapshot) => ({
      levels: { [snapshot.get('level')]: snapshot.get('values') },
    }));
    transaction.set(reference, buildAreaStats(scope, sumLevels(records)));
  });
}
