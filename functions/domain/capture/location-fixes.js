import { MINUTE_MS } from '../dates.js';
import { MAX_ACCURACY_M } from '../reports/badges.js';

/** How long the app waits for an accurate fix before it offers to save without one. */
export const FIX_TIMEOUT_MS = 30_000;

const MAX_FIX_AGE_MS = 15_000;

// Without this limit, a photo taken elsewhere could be carried to the school for its position.
const MAX_CAPTURE_OFFSET_MS = 2 * MINUTE_MS;

/**
 * @typedef {object} Fix
 * @property {number} lat
 * @property {number} lng
 * @property {number} accuracyM
 * @property {boolean} mockLocation
 * @property {number} measuredAtMs By the provider's clock, which can be satellite time.
 * @property {number} receivedAtMs By the phone's clock.
 */

/**
 * Tells a new measurement from a cached one. On a phone with a wrong clock every fix looks old,
 * so a fix is also fresh when its time advanced from `previousFix` in step with that clock.
 * @param {Fix} fix
 * @param {Fix | null} previousFix The provider's previous fix, fresh or not.
 */
export function isFreshFix(fix, previousFix) {
  const getAgeMs = ({ receivedAtMs, measuredAtMs }) => receivedAtMs - measuredAtMs;
  if (Math.abs(getAgeMs(fix)) <= MAX_FIX_AGE_MS) return true;
  if (previousFix === null || fix.measuredAtMs <= previousFix.measuredAtMs) return false;
  return Math.abs(getAgeMs(fix) - getAgeMs(previousFix)) <= MAX_FIX_AGE_MS;
}

/** Returns whether `fix`, which may be null, is accurate enough to need no badge. */
export function isAccurateFix(fix) {
  return fix !== null && fix.accuracyM <= MAX_ACCURACY_M;
}

/** Returns whether a fix received at `timeMs` can locate a photo taken at `capturedAtMs`. */
export function isNearCaptureTime(timeMs, capturedAtMs) {
  return Math.abs(timeMs - capturedAtMs) <= MAX_CAPTURE_OFFSET_MS;
}

/**
 * Selects a photo's fix: the latest accurate one, or else the least weak one.
 * @param {Fix[]} fixes In order of receipt.
 * @returns {Fix | null}
 */
export function selectFix(fixes, capturedAtMs) {
  const candidates = fixes.filter((fix) => isNearCaptureTime(fix.receivedAtMs, capturedAtMs));
  const latestAccurateFix = candidates.findLast(isAccurateFix);
  return (
    latestAccurateFix ??
    candidates.sort((left, right) => left.accuracyM - right.accuracyM)[0] ??
    null
  );
}

/** Builds the time and position that a report stores. Without a fix the position is null. */
export function buildCapture(capturedAtMs, fix) {
  const { lat = null, lng = null, accuracyM = null, mockLocation = false } = fix ?? {};
  return { capturedAtMs, lat, lng, accuracyM, mockLocation };
}
