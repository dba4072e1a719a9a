import { CodedError, FORMAT_VERSION, toRecord } from '../domain/index.js';

// Firestore has no unique constraint, so each value of these fields is the id of a key document
// that is written atomically with its owner.
const UNIQUE_FIELDS = {
  eiin: { collection: 'schools', errorCode: 'eiin_taken' },
  username: { collection: 'users', errorCode: 'username_taken' },
  phone: { collection: 'users', errorCode: 'phone_taken' },
};

function getKeyReference(db, field, value) {
  return db.collection('uniqueKeys').doc(`${field}:${value}`);
}

async function fetchExistingRecords(reader, references) {
  if (references.length === 0) return [];
  return (await reader.getAll(...references)).map(toRecord).filter(Boolean);
}

/**
 * Returns a Map from each of `values` that is in use to the record of its school or user.
 * `reader` is the database or a transaction.
 */
export async function fetchKeyOwners(db, field, values, reader = db) {
  const keyReferences = [...new Set(values)].map((value) => getKeyReference(db, field, value));
  const keys = await fetchExistingRecords(reader, keyReferences);
  const collection = db.collection(UNIQUE_FIELDS[field].collection);
  const ownerReferences = keys.map((key) => collection.doc(key.ownerId));
  const owners = await fetchExistingRecords(reader, ownerReferences);
  return new Map(owners.map((owner) => [owner[field], owner]));
}

/** Throws when one of `changes` sets a unique field to a value that is in use. */
export async function assertKeysAreFree(db, transaction, changes) {
  for (const { field, to } of changes) {
    if (!UNIQUE_FIELDS[field] || to === null) continue;
    const owner = (await fetchKeyOwners(db, field, [to], transaction)).get(to);
    if (!owner) continue;
    throw new CodedError(UNIQUE_FIELDS[field].errorCode, `The ${field} belongs to ${owner.id}.`, {
      field,
      ownerName: owner.name,
    });
  }
}

/** Adds to a batch or transaction the key writes for `changes`. It fails if a key exists. */
export function writeKeyChanges(db, writer, ownerId, changes) {
  for (const { field, from, to } of changes) {
    if (!UNIQUE_FIELDS[field]) continue;
    if (from !== null) writer.delete(getKeyReference(db, field, from));
    if (to !== null) {
      writer.create(getKeyReference(db, field, to), { formatVersion: FORMAT_VERSION, ownerId });
    }
  }
}
