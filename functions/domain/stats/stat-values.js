import { SCHOOL_LEVELS } from '../enumerations.js';
import { calculateMeanScore, EVALUATION_CRITERIA } from '../reports/evaluation.js';

export const STATS_COLLECTIONS = { day: 'dailyStats', week: 'weeklyStats', month: 'monthlyStats' };

// Every stored statistic. Each one is additive over schools, levels and areas.
const EMPTY_STAT_VALUES = Object.freeze({
  activeMmc: 0,
  activeMmcDaySum: 0,
  classReports: 0,
  flaggedClassReports: 0,
  visits: 0,
  flaggedVisits: 0,
  scoreSum: 0,
  evaluationCount: 0,
});

/** Adds statistics field by field. An absent entry or field counts as zero. */
export function sumStatValues(valuesList) {
  return Object.fromEntries(
    Object.keys(EMPTY_STAT_VALUES).map((name) => [
      name,
      valuesList.reduce((sum, values) => sum + (values?.[name] ?? 0), 0),
    ]),
  );
}

/** Adds the statistics records of areas, for one school level or, with null, for all of them. */
export function sumStats(statRecords, level = null) {
  const levels = level ? [level] : SCHOOL_LEVELS;
  return sumStatValues(statRecords.flatMap((record) => levels.map((name) => record.levels[name])));
}

/** Returns the mean evaluation score to one decimal, or null without evaluations. */
export function calculateAverageScore({ scoreSum, evaluationCount }) {
  return calculateMeanScore(scoreSum, evaluationCount * EVALUATION_CRITERIA.length);
}
