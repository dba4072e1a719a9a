import { formatDateKey, MINUTE_MS } from '../dates.js';

const DUPLICATE_WINDOW_MS = 5 * MINUTE_MS;
const MAX_DAILY_CLASS_REPORTS = 10;

/**
 * Checks a class report against the capture times of its teacher's other reports.
 * @returns {'duplicate_report' | 'daily_limit_reached' | null}
 */
export function findLimitViolation(capturedAtMs, otherCapturedAtMsList) {
  const isDuplicate = (otherMs) => Math.abs(otherMs - capturedAtMs) < DUPLICATE_WINDOW_MS;
  if (otherCapturedAtMsList.some(isDuplicate)) return 'duplicate_report';

  const dateKey = formatDateKey(capturedAtMs);
  const sameDayTimes = otherCapturedAtMsList.filter(
    (otherMs) => formatDateKey(otherMs) === dateKey,
  );
  return sameDayTimes.length >= MAX_DAILY_CLASS_REPORTS ? 'daily_limit_reached' : null;
}

/** Lists the capture dates whose reports can limit a new one: two near midnight, otherwise one. */
export function listLimitDateKeys(capturedAtMs) {
  const windowEdges = [capturedAtMs - DUPLICATE_WINDOW_MS, capturedAtMs + DUPLICATE_WINDOW_MS];
  return [...new Set(windowEdges.map(formatDateKey))];
}
