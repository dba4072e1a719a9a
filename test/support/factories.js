import { randomInt } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { toRecord } from '@pathchitra/functions/domain';

import { DATA_DIRECTORY } from '../../dev/environment.js';
import { createContextAt } from '../../dev/seed/send-report.js';
import { createUserAccount, setUserActive } from '../../functions/src/accounts/user-accounts.js';
import { buildAreaDocument } from '../../functions/src/schools/area-documents.js';
import { createRandomId } from '../../functions/src/schools/random-id.js';
import { createSchool as registerSchool } from '../../functions/src/schools/schools.js';
import { serverContext } from './server.js';

const TEST_PASSWORD = 'test-password-1';

/** Returns the stored record of a document, or null. */
export async function fetchStoredRecord(collection, id) {
  return toRecord(await serverContext.db.collection(collection).doc(id).get());
}

/** Returns the records of a collection whose `field` equals `value`. */
export async function fetchMatchingRecords(collection, field, value) {
  const snapshot = await serverContext.db.collection(collection).where(field, '==', value).get();
  return snapshot.docs.map(toRecord);
}

/**
 * Returns an EIIN that no test has used on these emulators, above the range of real institutions,
 * which fixtures use. Test files run in parallel processes, so a directory reserves each number.
 */
export function createEiin() {
  const eiin = String(randomInt(200_000, 1_000_000));
  const createdPath = mkdirSync(path.join(DATA_DIRECTORY, 'eiins', eiin), { recursive: true });
  return createdPath ? eiin : createEiin();
}

/** Returns a random phone number in stored form. */
export function createPhone() {
  return `+88017${randomInt(10_000_000, 100_000_000)}`;
}

/** Returns a random username. */
export function createUsername() {
  return `user${createRandomId().slice(0, 12)}`;
}

/** Stores an area with a unique id and returns its record. */
export async function createArea({ type, parent, ...overrides }) {
  const id = overrides.id ?? createRandomId();
  const name = `Test ${type} ${id.slice(0, 6)}`;
  const document = buildAreaDocument({ id, name, type, parent, ...overrides });
  await serverContext.db.collection('areas').doc(id).create(document);
  return fetchStoredRecord('areas', id);
}

/** Stores a new division with one district and one upazila. */
export async function createAreaTree() {
  const division = await createArea({ type: 'division' });
  const district = await createArea({ type: 'district', parent: division });
  const upazila = await createArea({ type: 'upazila', parent: district });
  return { division, district, upazila };
}

/** Returns valid fields of a secondary school in `upazila` with 3 classrooms and a position. */
export function buildSchoolFields(upazila, overrides = {}) {
  return {
    eiin: createEiin(),
    name: 'Shapla Model High School',
    nameBn: 'শাপলা মডেল উচ্চ বিদ্যালয়'.normalize('NFC'),
    level: 'secondary',
    mmcCount: 3,
    lat: 23.8583,
    lng: 90.2667,
    areaId: upazila.id,
    ...overrides,
  };
}

/** Registers a school as an admin would, and returns its record. */
export async function createSchool(upazila, overrides) {
  const fields = buildSchoolFields(upazila, overrides);
  const { schoolId } = await registerSchool(serverContext, null, fields);
  return fetchStoredRecord('schools', schoolId);
}

/** Creates a user with a unique username and phone number; returns the record and `password`. */
export async function createUser({ active = true, createdAtMs = Date.now(), ...overrides }) {
  const fields = {
    name: `Test ${overrides.role}`,
    username: createUsername(),
    phone: createPhone(),
    password: TEST_PASSWORD,
    ...overrides,
  };
  const context = createContextAt(createdAtMs);
  const { id } = await createUserAccount(context, null, fields);
  if (!active) await setUserActive(context, null, { userId: id, active });
  return { ...(await fetchStoredRecord('users', id)), password: fields.password };
}
