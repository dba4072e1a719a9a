const RETRY_DELAYS_MS = [30_000, 120_000, 600_000, 3_600_000];
const MAX_ATTEMPT_COUNT = 8;

export const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

/**
 * Returns the delay after `attemptCount` failed sends: 30 s, 2 min, 10 min, then 1 h.
 * Returns null from 8 failures, when the item needs attention.
 */
export function getRetryDelayMs(attemptCount) {
  if (!Number.isInteger(attemptCount) || attemptCount < 0) {
    throw new RangeError(`attemptCount must be a non-negative integer, got ${attemptCount}`);
  }
  if (attemptCount === 0) return 0;
  if (attemptCount >= MAX_ATTEMPT_COUNT) return null;
  return RETRY_DELAYS_MS[attemptCount - 1] ?? MAX_RETRY_DELAY_MS;
}
