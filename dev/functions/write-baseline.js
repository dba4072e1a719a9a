import { onCall } from 'firebase-functions/https';

/** Returns a callable that makes one Firestore write: the baseline of the throughput benchmark. */
export function createWriteBaseline({ db }) {
  return onCall(async () => {
    await db.collection('baselineWrites').doc().set({ writtenAt: new Date() });
  });
}
