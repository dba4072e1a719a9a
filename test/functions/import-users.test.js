import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { buildLoginEmail } from '@pathchitra/functions/domain';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { writeImport } from '../../functions/src/imports/import-list.js';
import { createClient } from '../support/client.js';
import {
  createAreaTree,
  createPhone,
  createSchool,
  createUser,
  fetchMatchingRecords,
} from '../support/factories.js';
import { runListCommand } from '../support/import-commands.js';
import { buildCsv } from '../support/import-lists.js';
import { HEADERS, importLines, planLines, REQUEST } from '../support/import-runs.js';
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

test('creates a teacher with claims and without any password', async () => {
  const { customClaims, passwordHash } = await importTeacher(createPhone());
  assert.deepEqual(
    [customClaims.role, customClaims.schoolId, passwordHash],
    ['teacher', school.id, undefined],
  );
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

  const credential = await signInWithEmailAndPassword(
    createClient().auth,
    buildLoginEmail(user),
    user.password,
  );
  assert.equal((await credential.user.getIdTokenResult()).claims.schoolId, school.id);
});

test('rejects a phone number that was registered after the plan was made', async () => {
  const phone = createPhone();
  const plan = await planLines('users', [`Rahima,${phone},${school.eiin}`]);
  await createUser({ role: 'teacher', schoolId: school.id, phone });

  const [{ cause }] = await writeImport(serverContext, plan, REQUEST);
  assert.equal(cause.code, 'phone_taken');
});

test('the command only previews without --write', async () => {
  const phone = createPhone();
  const { stdout } = await runListCommand(
    'import-users',
    buildCsv(HEADERS.users, `Rahima,${phone},${school.eiin}`),
  );
  assert.match(stdout, /1 new/);
  assert.deepEqual(await fetchMatchingRecords('users', 'phone', phone), []);
});
