import {
  getRetryDelayMs,
  isConnectionError,
  MAX_RETRY_DELAY_MS,
  PHOTO_REJECTION_CODES,
  REJECTION_CODES,
} from '@pathchitra/functions/domain';

const PERMANENT_CODES = [...REJECTION_CODES, ...PHOTO_REJECTION_CODES, 'local_photo_missing'];
const ACCOUNT_CODES = ['unauthenticated', 'stale_claims', 'account_deactivated', 'rate_limited'];

/** Returns the changes to an item whose send failed with `code`. */
export function getFailureChanges(item, { code, isOffline, nowMs }) {
  if (PERMANENT_CODES.includes(code)) {
    return { status: 'draft', sequence: null, attempts: 0, lastError: code, nextTryAtMs: null };
  }
  // Time offline uses no attempts and needs no timer: reconnecting sends at once.
  if (isOffline && isConnectionError(code)) {
    return { status: 'queued', lastError: 'network_unavailable', nextTryAtMs: null };
  }
  const attempts = item.attempts + 1;
  const delayMs = getRetryDelayMs(attempts) ?? MAX_RETRY_DELAY_MS;
  return { status: 'queued', attempts, lastError: code, nextTryAtMs: nowMs + delayMs };
}

/**
 * Whether later items wait for a failed item's next try. They do when they would fail for the same
 * reason, which keeps the order and saves data, but never for an item that needs attention.
 */
export function isBlockingQueue({ lastError: code, needsAttention }) {
  return !needsAttention && (isConnectionError(code) || ACCOUNT_CODES.includes(code));
}

/** Returns the time until `nextTryAtMs`. A wait above the longest delay means the clock moved back. */
export function getWaitMs(nextTryAtMs, nowMs) {
  const waitMs = nextTryAtMs - nowMs;
  return waitMs > MAX_RETRY_DELAY_MS ? 0 : Math.max(waitMs, 0);
}
