import { BANGLADESH_OFFSET_MS, formatDateKey } from '../dates.js';

const PHOTO_LONG_EDGE_PX = 1600;

export const PHOTO_JPEG_QUALITY = 0.7;

/** Returns the stored `{ width, height }` of a photo: a long edge of 1600 px, never enlarged. */
export function calculatePhotoSize({ width, height }) {
  const scale = Math.min(1, PHOTO_LONG_EDGE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Returns the text stamped on a photo in every language: `2027-01-10 10:05 +06 · EIIN 108472`. */
export function formatStampText({ capturedAtMs, eiin }) {
  const time = new Date(capturedAtMs + BANGLADESH_OFFSET_MS).toISOString().slice(11, 16);
  return `${formatDateKey(capturedAtMs)} ${time} +06 · EIIN ${eiin}`;
}
