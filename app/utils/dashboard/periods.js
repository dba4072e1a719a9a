import {
  addDaysToDateKey,
  DAY_MS,
  getDateKeyStartMs,
  getPeriodKey,
  listPeriodDateKeys,
} from '@pathchitra/functions/domain';

/** One day makes no trend, so today's chart reaches this many days back. */
const RECENT_TREND_DAY_COUNT = 14;

const SCHOOL_DAYS_PER_WEEK = 5;

function listRecentDateKeys(todayKey) {
  return Array.from({ length: RECENT_TREND_DAY_COUNT }, (_, index) =>
    addDaysToDateKey(todayKey, index + 1 - RECENT_TREND_DAY_COUNT),
  );
}

/** Returns whether a date falls on Sunday to Thursday. Public holidays are not known. */
export function isSchoolDay(dateKey) {
  return listPeriodDateKeys('week', dateKey).indexOf(dateKey) < SCHOOL_DAYS_PER_WEEK;
}

/**
 * Resolves a selection to dates. The selection is `{ periodType, monthKey }`, where `monthKey`
 * names an earlier month or is null for the current period, which then follows `todayKey`.
 * `toMs` is exclusive.
 */
export function resolvePeriod({ periodType, monthKey }, todayKey) {
  const dateKey = monthKey ? `${monthKey}-01` : todayKey;
  const dateKeys = listPeriodDateKeys(periodType, dateKey);
  return {
    type: periodType,
    key: getPeriodKey(periodType, dateKey),
    todayKey,
    isEarlier: dateKeys.at(-1) < todayKey,
    fromMs: getDateKeyStartMs(dateKeys[0]),
    toMs: getDateKeyStartMs(dateKeys.at(-1)) + DAY_MS,
    trendDateKeys: periodType === 'day' ? listRecentDateKeys(todayKey) : dateKeys,
  };
}
