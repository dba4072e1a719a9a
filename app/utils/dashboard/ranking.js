// A row describes an area or a school in one period: its record, with `values` (the statistics),
// `mmcCount` (the classrooms registered today) and `activeShare`.
import { sumStats, sumStatValues } from '@pathchitra/functions/domain';

import { sumAreaCounts } from '../area-counts.js';

function buildMeasures(values, mmcCount) {
  return { values, mmcCount, activeShare: mmcCount > 0 ? values.activeMmc / mmcCount : null };
}

/** Returns a row for each of `areas`, also for one that has no record in `statRecords`. */
export function buildAreaRows(areas, statRecords, level) {
  return areas.map((area) => {
    const records = statRecords.filter(({ areaId }) => areaId === area.id);
    const { mmcCount, schoolCount } = sumAreaCounts([area], level);
    return { ...area, schoolCount, ...buildMeasures(sumStats(records, level), mmcCount) };
  });
}

/**
 * Returns a row for each school of `level`. A school that has changed its level since it reported
 * has its reports under the old level and its classrooms under the new one, as its area does.
 */
export function buildSchoolRows(schools, level) {
  return schools.flatMap((school) => {
    const isRegistered = school.isRegistered && (!level || school.level === level);
    if (level && !isRegistered && !school.levels[level]) return [];
    const measures = buildMeasures(sumStats([school], level), isRegistered ? school.mmcCount : 0);
    return { ...school, schoolCount: isRegistered ? 1 : 0, ...measures };
  });
}

/** Adds rows into one. */
export function sumRows(rows) {
  const sumField = (name) => rows.reduce((sum, row) => sum + row[name], 0);
  const values = sumStatValues(rows.map((row) => row.values));
  return { schoolCount: sumField('schoolCount'), ...buildMeasures(values, sumField('mmcCount')) };
}

/**
 * Sorts rows by their share of active classrooms and adds `rank`. Equal shares have the same rank
 * and are ordered by their teacher reports. A row without classrooms comes last, with a null rank.
 */
export function rankRows(rows) {
  const sortedRows = [...rows].sort(
    (left, right) =>
      (right.activeShare ?? -1) - (left.activeShare ?? -1) ||
      right.values.classReports - left.values.classReports,
  );
  const shares = sortedRows.map(({ activeShare }) => activeShare);
  return sortedRows.map((row) => ({
    ...row,
    rank: row.activeShare === null ? null : shares.indexOf(row.activeShare) + 1,
  }));
}

/** Converts a share to a percentage with one decimal. */
export function toPercentage(share) {
  return Math.round(1000 * share) / 10;
}
