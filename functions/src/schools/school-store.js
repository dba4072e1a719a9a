import { fetchKeyOwners, writeKeyChanges } from '../unique-keys.js';

/** Returns a Map from each of `eiins` that is registered to its school record. */
export function fetchSchoolsByEiin(db, eiins, reader = db) {
  return fetchKeyOwners(db, 'eiin', eiins, reader);
}

/**
 * Adds a new school to a batch or transaction, whose commit fails with ALREADY_EXISTS if the
 * EIIN is in use.
 */
export function writeNewSchool(db, writer, { id, school, activity, changes }) {
  writeKeyChanges(db, writer, id, changes);
  writer.create(db.collection('schools').doc(id), school);
  writer.create(db.collection('schoolActivity').doc(id), activity);
}

/** Adds a school's update to the transaction that read the school. */
export function writeSchoolUpdate(db, writer, { id, school, activity, changes }) {
  writeKeyChanges(db, writer, id, changes);
  writer.update(db.collection('schools').doc(id), school);
  writer.update(db.collection('schoolActivity').doc(id), activity);
}
