import { sumStats } from '@pathchitra/functions/domain';

import { isSchoolDay } from './periods.js';

/**
 * Returns `{ dateKey, activeMmc }` for each date of a period's chart. `activeMmc` is null for a
 * date after `period.todayKey`, and zero for an earlier one that has no record in `dailyStats`.
 */
export function buildTrend({ period, dailyStats }, level) {
  return period.trendDateKeys.map((dateKey) => {
    const records = dailyStats.filter(({ periodKey }) => periodKey === dateKey);
    const activeMmc = dateKey > period.todayKey ? null : sumStats(records, level).activeMmc;
    return { dateKey, activeMmc };
  });
}

/** Lists the days of a trend up to today. */
export function listElapsedDays(trend) {
  return trend.filter(({ activeMmc }) => activeMmc !== null);
}

/** Returns the day of a trend with the most active classrooms; of equal days, the latest. */
export function findPeakDay(trend) {
  return listElapsedDays(trend).reduce((peak, day) =>
    day.activeMmc >= peak.activeMmc ? day : peak,
  );
}

/**
 * Returns the mean active classrooms of a trend's school days so far, to one decimal, or null
 * before the first school day. Weekends are left out because nearly every school is closed then.
 */
export function calculateDailyAverage(trend) {
  const schoolDays = listElapsedDays(trend).filter(({ dateKey }) => isSchoolDay(dateKey));
  if (schoolDays.length === 0) return null;
  const activeSum = schoolDays.reduce((sum, { activeMmc }) => sum + activeMmc, 0);
  return Math.round((10 * activeSum) / schoolDays.length) / 10;
}
