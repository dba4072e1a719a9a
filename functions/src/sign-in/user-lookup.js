import { toRecord } from '../../domain/index.js';

/** Returns the record of the user with a normalized `phone`, or null. */
export async function findUserByPhone(db, phone) {
  const { docs } = await db.collection('users').where('phone', '==', phone).limit(1).get();
  return docs.length > 0 ? toRecord(docs[0]) : null;
}
