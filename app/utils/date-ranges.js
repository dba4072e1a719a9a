import {
  addDaysToDateKey,
  DAY_MS,
  getDateKeyStartMs,
  listPeriodDateKeys,
} from '@pathchitra/functions/domain';

/** A range includes both of its dates; a null date leaves that end open. */
export const OPEN_DATE_RANGE = { fromDateKey: null, toDateKey: null };

function getMonthRange(dateKey) {
  const dateKeys = listPeriodDateKeys('month', dateKey);
  return { fromDateKey: dateKeys[0], toDateKey: dateKeys.at(-1) };
}

/** Returns the commonly used date ranges, by name. */
export function getPresetRanges(todayKey) {
  const thisMonth = getMonthRange(todayKey);
  return {
    any: OPEN_DATE_RANGE,
    today: { fromDateKey: todayKey, toDateKey: todayKey },
    lastSevenDays: { fromDateKey: addDaysToDateKey(todayKey, -6), toDateKey: todayKey },
    thisMonth,
    lastMonth: getMonthRange(addDaysToDateKey(thisMonth.fromDateKey, -1)),
  };
}

/** Converts a range to the `fromMs` (inclusive) and `toMs` (exclusive) of a report filter. */
export function toTimeBounds({ fromDateKey, toDateKey }) {
  return {
    ...(fromDateKey && { fromMs: getDateKeyStartMs(fromDateKey) }),
    ...(toDateKey && { toMs: getDateKeyStartMs(toDateKey) + DAY_MS }),
  };
}
