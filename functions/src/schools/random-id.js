import { randomBytes } from 'node:crypto';

/** Returns an id for a school or an upazila. It has no `_`, which separates compound ids. */
export function createRandomId() {
  return randomBytes(10).toString('hex');
}
