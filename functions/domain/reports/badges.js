import { HOUR_MS, MINUTE_MS } from '../dates.js';

export const LOCATION_BADGES = ['weak_gps', 'no_location', 'mock_location', 'away_from_school'];
export const BADGES = ['late_clock', ...LOCATION_BADGES];

export const MAX_ACCURACY_M = 100;
export const MAX_SCHOOL_DISTANCE_M = 500;

const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;
const MAX_DELIVERY_DELAY_MS = 48 * HOUR_MS;

/**
 * Returns why a report has the `late_clock` badge. A wrong clock comes before a late delivery
 * because a slow clock also makes a prompt report look late. An unreceived report has none.
 * @returns {'future_capture' | 'clock_skew' | 'late_delivery' | null}
 */
export function getLateReason({ capturedAtMs, receivedAtMs, deviceSentAtMs }) {
  if ((receivedAtMs ?? null) === null) return null;
  if (capturedAtMs - receivedAtMs > MAX_CLOCK_SKEW_MS) return 'future_capture';
  const clockSkewMs = Math.abs((deviceSentAtMs ?? receivedAtMs) - receivedAtMs);
  if (clockSkewMs > MAX_CLOCK_SKEW_MS) return 'clock_skew';
  if (receivedAtMs - capturedAtMs > MAX_DELIVERY_DELAY_MS) return 'late_delivery';
  return null;
}

/**
 * Lists a report's warnings in the order of `BADGES`. `accuracyM` is null without a fix, and
 * `distanceFromSchoolM` is null when the report or the school has no position. An absent value
 * counts as null.
 */
export function getReportBadges({ accuracyM, mockLocation, distanceFromSchoolM, ...times }) {
  const conditions = {
    late_clock: getLateReason(times) !== null,
    weak_gps: accuracyM > MAX_ACCURACY_M,
    no_location: (accuracyM ?? null) === null,
    mock_location: mockLocation,
    away_from_school: distanceFromSchoolM > MAX_SCHOOL_DISTANCE_M,
  };
  return BADGES.filter((badge) => conditions[badge]);
}
