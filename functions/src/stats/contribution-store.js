import { isDeepStrictEqual } from 'node:util';

import { FieldValue } from 'firebase-admin/firestore';

import { PERIOD_TYPES, SCHOOL_LEVELS, sumStatValues } from '../../domain/index.js';
import { buildAreaStats, getAreaStatsReference, listDistinctScopes } from './area-stats.js';
import { getContributionId } from './contributions.js';

export const CONTRIBUTIONS_COLLECTION = 'schoolPeriodStats';

/** Lists the day, week and month contributions of each `{ schoolId, dateKey }`, once each. */
export function listContributionReferences(db, schoolDates, periodTypes = PERIOD_TYPES) {
  const ids = schoolDates.flatMap((schoolDate) =>
    periodTypes.map((periodType) => getContributionId(schoolDate, periodType)),
  );
  return [...new Set(ids)].map((id) => db.collection(CONTRIBUTIONS_COLLECTION).doc(id));
}

/** Returns the contributions that exist among `snapshots`, by id. */
export function indexContributions(snapshots) {
  const existingSnapshots = snapshots.filter((snapshot) => snapshot.exists);
  return new Map(existingSnapshots.map((snapshot) => [snapshot.id, snapshot.data()]));
}

/** Writes the contributions that differ between the two maps, with a transaction or a batch. */
export function writeContributions(db, writer, previousById, nextById) {
  const collection = db.collection(CONTRIBUTIONS_COLLECTION);
  for (const [id, contribution] of nextById) {
    if (!isDeepStrictEqual(contribution, previousById.get(id))) {
      writer.set(collection.doc(id), contribution);
    }
  }
  for (const id of previousById.keys()) {
    if (!nextById.has(id)) writer.delete(collection.doc(id));
  }
}

/**
 * Writes the changed contributions, subtracts the previous ones from their upazilas and adds the
 * next ones. Increments need no read, so the schools of one upazila do not wait for each other.
 */
export function writeStatsChange(db, writer, previousById, nextById) {
  writeContributions(db, writer, previousById, nextById);

  const previous = [...previousById.values()];
  const next = [...nextById.values()];
  for (const scope of listDistinctScopes([...previous, ...next])) {
    const isInScope = ({ upazilaId, periodKey }) =>
      periodKey === scope.periodKey && upazilaId === scope.areaPath.at(-1);
    const levels = buildLevelIncrements(previous.filter(isInScope), next.filter(isInScope));
    if (Object.keys(levels).length === 0) continue;
    writer.set(getAreaStatsReference(db, scope), buildAreaStats(scope, levels), { merge: true });
  }
}

function buildLevelIncrements(previous, next) {
  const levels = {};
  for (const level of SCHOOL_LEVELS) {
    const previousValues = sumLevel(previous, level);
    const nextValues = sumLevel(next, level);
    if (isDeepStrictEqual(previousValues, nextValues)) continue;
    levels[level] = Object.fromEntries(
      Object.entries(nextValues).map(([name, value]) => [
        name,
        FieldValue.increment(value - previousValues[name]),
      ]),
    );
  }
  return levels;
}

function sumLevel(contributions, level) {
  const levelContributions = contributions.filter((contribution) => contribution.level === level);
  return sumStatValues(levelContributions.map(({ values }) => values));
}
