import { FORMAT_VERSION, SCHOOL_LEVELS, STATS_COLLECTIONS, sumStats } from '../../domain/index.js';

// A "scope" is `{ periodType, periodKey, areaPath }`: it names one statistics document.

/** Returns the statistics document of a scope. */
export function getAreaStatsReference(db, { periodType, periodKey, areaPath }) {
  return db.collection(STATS_COLLECTIONS[periodType]).doc(`${areaPath.at(-1)}_${periodKey}`);
}

/** Returns the statistics document's data for a scope and its values by school level. */
export function buildAreaStats({ periodKey, areaPath }, levels) {
  return {
    formatVersion: FORMAT_VERSION,
    areaId: areaPath.at(-1),
    parentId: areaPath.at(-2) ?? null,
    areaPath,
    periodKey,
    levels,
    sourceReadTime: null,
  };
}

/** Adds statistics records into one map of values by school level. */
export function sumLevels(statRecords) {
  const levels = SCHOOL_LEVELS.filter((level) =>
    statRecords.some((record) => record.levels[level]),
  );
  return Object.fromEntries(levels.map((level) => [level, sumStats(statRecords, level)]));
}

/** Returns each distinct scope once. A contribution can be passed as its upazila's scope. */
export function listDistinctScopes(scopes) {
  const entries = scopes.map(({ periodType, periodKey, areaPath }) => [
    `${areaPath.at(-1)}_${periodKey}`,
    { periodType, periodKey, areaPath },
  ]);
  return [...new Map(entries).values()];
}
