import { DAY_MS } from '../dates.js';

const MAX_CAPTURE_AGE_MS = 90 * DAY_MS;

/**
 * Returns the instant that decides a report's date and its author's assignment: the capture time,
 * or the receipt time when the capture time can only come from a wrong clock.
 */
export function getEffectiveTimeMs({ capturedAtMs, receivedAtMs }) {
  const ageMs = receivedAtMs - capturedAtMs;
  return ageMs < 0 || ageMs > MAX_CAPTURE_AGE_MS ? receivedAtMs : capturedAtMs;
}
