import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { writeImport } from '../../functions/src/imports/import-list.js';
import { fetchClaimsByPassword } from '../support/client.js';
import {
  createAreaTree,
  createPhone,
  createSchool,
  createUser,
  fetchMatchingRecords,
} from '../support/factories.js';
import { runListCommand } from '../support/import-commands.js';
import { buildCsv } from '../support/import-lists.js';
import { CSV_HEADERS, importLines, planLines, IMPORT_REQUEST } from '../support/import-runs.js';
import { serverContext } from '../support/server.js';

let upazila;
let school;

before(async () => {
  ({ upazila } = await createAreaTree());
  school = await createSchool(upazila);
});

async function importTeacher(phone) {
  await importLines('users', [`Rahima,${phone},${school.eiin},listed-password`]);
  const [user] = await fetchMatchingRecords('users', 'phone', phone);
  return serverContext.auth.getUser(user.id);
}

test('creates a teacher with the claims of their school', async () => {
  const { customClaims } = await importTeacher(createPhone());
  assert.deepEqual([customClaims.role, customClaims.schoolId], ['teacher', school.id]);
});

test('sets no password, even when the list has one', async () => {
  assert.equal((await importTeacher(createPhone())).passwordHash, undefined);
});

test('completes an account whose creation was interrupted', async () => {
  const phone = createPhone();
  const { uid, customClaims } = await importTeacher(phone);
  await serverContext.auth.deleteUser(uid);

  const account = await importTeacher(phone);
  assert.deepEqual([account.uid, account.customClaims], [uid, customClaims]);
});

test('transfers an existing user without resetting their password', async () => {
  const user = await createUser({ role: 'teacher', schoolId: (await createSchool(upazila)).id });
  await importLines('users', [`Rahima,${user.phone},${school.eiin},listed-password`], {
    updatesExisting: true,
  });

  assert.equal((await fetchClaimsByPassword(user)).schoolId, school.id);
});

test('rejects a phone number that was registered after the plan was made', async () => {
  const phone = createPhone();
  const plan = await planLines('users', [`Rahima,${phone},${school.eiin}`]);
  await createUser({ role: 'teacher', schoolId: school.id, phone });

  const [{ cause }] = await writeImport(serverContext, plan, IMPORT_REQUEST);
  assert.equal(cause.code, 'phone_taken');
});

test('the command only previews without --write', async () => {
  const phone = createPhone();
  const { stdout } = await runListCommand(
    'import-users',
    buildCsv(CSV_HEADERS.users, `Rahima,${phone},${school.eiin}`),
  );
  assert.match(stdout, /1 new/);
  assert.deepEqual(await fetchMatchingRecords('users', 'phone', phone), []);
});
