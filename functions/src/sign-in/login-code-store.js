import { createHmac } from 'node:crypto';

/** Returns the server-only document with the current code and the counters of `phone`. */
export function getLoginCodeReference(db, phone) {
  return db.collection('loginCodes').doc(phone);
}

/** Returns the keyed hash of a code. Without a key, a million guesses would reverse the hash. */
export function hashLoginCode({ getLoginCodeKey }, { phone, code }) {
  return createHmac('sha256', getLoginCodeKey()).update(`${phone}:${code}`).digest('hex');
}
