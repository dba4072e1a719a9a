export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Bangladesh has no daylight saving time, so a fixed offset replaces the engine's zone data. */
export const BANGLADESH_OFFSET_MS = 6 * HOUR_MS;

export const PERIOD_TYPES = ['day', 'week', 'month'];

/** Returns the date of an instant in Bangladesh time, as `YYYY-MM-DD`. */
export function formatDateKey(epochMs) {
  return new Date(epochMs + BANGLADESH_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the instant at which a date starts in Bangladesh. */
export function getDateKeyStartMs(dateKey) {
  return Date.parse(`${dateKey}T00:00:00Z`) - BANGLADESH_OFFSET_MS;
}

/** Returns the date `dayCount` days later, or earlier when it is negative. */
export function addDaysToDateKey(dateKey, dayCount) {
  return formatDateKey(getDateKeyStartMs(dateKey) + dayCount * DAY_MS);
}

function getFirstDateKey(periodType, dateKey) {
  if (periodType === 'day') return dateKey;
  if (periodType === 'month') return `${dateKey.slice(0, 7)}-01`;
  const daysSinceSunday = new Date(`${dateKey}T00:00:00Z`).getUTCDay();
  return addDaysToDateKey(dateKey, -daysSinceSunday);
}

/** Returns the key of the period that holds a date: `2027-01-12`, `W2027-01-10` or `2027-01`. */
export function getPeriodKey(periodType, dateKey) {
  if (periodType === 'day') return dateKey;
  if (periodType === 'month') return dateKey.slice(0, 7);
  return `W${getFirstDateKey('week', dateKey)}`;
}

/** Lists, in order, every date of the period that holds a date. */
export function listPeriodDateKeys(periodType, dateKey) {
  const periodKey = getPeriodKey(periodType, dateKey);
  const dateKeys = [];
  let nextDateKey = getFirstDateKey(periodType, dateKey);
  while (getPeriodKey(periodType, nextDateKey) === periodKey) {
    dateKeys.push(nextDateKey);
    nextDateKey = addDaysToDateKey(nextDateKey, 1);
  }
  return dateKeys;
}
