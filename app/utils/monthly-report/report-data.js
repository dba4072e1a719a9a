import { MAX_LISTED_SCHOOL_COUNT, sumStats } from '@pathchitra/functions/domain';

import { sumAreaCounts } from '../area-counts.js';
import { getRankedType, resolveAreaScope } from '../dashboard/area-scope.js';
import { buildAreaRows, buildSchoolRows, rankRows, sumRows } from '../dashboard/ranking.js';
import { buildTrend, calculateDailyAverage } from '../dashboard/trend.js';

/** Returns whether a scope is small enough for a list of its schools. */
export function canListSchools({ areas }) {
  return sumAreaCounts(areas).schoolCount <= MAX_LISTED_SCHOOL_COUNT;
}

function listReportSchools(schools, knownAreas, level) {
  const areasById = new Map(knownAreas.map((area) => [area.id, area]));
  return buildSchoolRows(schools, level)
    .map((row) => {
      const upazila = areasById.get(row.upazilaId);
      const district = areasById.get(upazila.parentId);
      const isNonReporting = row.schoolCount > 0 && sumStats([row]).classReports === 0;
      const sortKey = [district.name, upazila.name, row.eiin].join('\n');
      return { ...row, upazila, district, isNonReporting, sortKey };
    })
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
}

/**
 * Fetches what the PDF and the CSV are built from. `schools` is null when there are too many.
 * `total` is the sum of the ranking, so the document agrees with itself while reports arrive.
 */
export async function fetchMonthlyReport({ areas, clock, stats }, { filter, period, level }) {
  // The phone's saved areas can be an hour old, and so lack a new upazila or its schools.
  const knownAreas = await areas.fetchAreas({ areaIds: filter.areaIds, extraAreaIds: [] });
  const scope = resolveAreaScope(knownAreas, filter.ownAreaIds, filter.area?.id);
  const rankedType = getRankedType(scope);

  const [dailyStats, subAreaStats, schoolStats] = await Promise.all([
    stats.fetchDailyStats(filter, period),
    stats.fetchSubAreaStats(filter, period),
    canListSchools(scope) ? stats.fetchSchoolStats(filter, period) : null,
  ]);

  const schools = schoolStats && listReportSchools(schoolStats, knownAreas, level);
  const rows =
    rankedType === 'school' ? schools : buildAreaRows(scope.subAreas, subAreaStats, level);
  const trend = buildTrend({ period, dailyStats }, level);
  return {
    scope,
    period,
    level,
    createdAtMs: clock.now(),
    total: { ...sumRows(rows), dailyAverage: calculateDailyAverage(trend) },
    trend,
    rankedType,
    ranking: rankRows(rows),
    schools,
  };
}

/** Returns an ASCII file name, without its extension, that survives any mail or chat app. */
export function buildReportFileName({ scope: { area }, period, level }) {
  return ['pathchitra', area ? `${area.name} ${area.type}` : 'all areas', level, period.key]
    .filter(Boolean)
    .join(' ')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-');
}
