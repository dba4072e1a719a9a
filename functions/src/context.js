import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/**
 * Returns the dependencies that every handler receives: Firestore and Auth of the default app,
 * and the entry point's `services`: `clock`, `photoStorage`, `smsSender`, `passwordVerifier`,
 * `getLoginCodeKey`, and the `secrets` that each group of functions must be granted.
 */
export function createContext(services) {
  return { db: getFirestore(), auth: getAuth(), ...services };
}
