import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, it } from 'node:test';

import { buildLoginEmail } from '@pathchitra/functions/domain';
import { doc } from 'firebase/firestore';

import { fetchRecord } from '../../app/services/firebase/queries.js';
import { createContextAt } from '../../dev/seed/send-report.js';
import { repairAuthAccounts } from '../../functions/src/accounts/auth-accounts.js';
import {
  resetUserPassword,
  setUserActive,
  updateUserAccount,
} from '../../functions/src/accounts/user-accounts.js';
import { setSchoolClosed } from '../../functions/src/schools/schools.js';
import { collectOutcomes, fetchAuditEntries } from '../support/administration.js';
import { fetchClaimsByPassword, signInAs } from '../support/client.js';
import {
  createAreaTree,
  createPhone,
  createSchool,
  createUser,
  createUsername,
  fetchStoredRecord,
} from '../support/factories.js';
import { serverContext } from '../support/server.js';

const { auth } = serverContext;
const actor = { id: 'admin-1', name: 'Nasrin Akter' };

let district, upazila, school, newSchool;
before(async () => {
  ({ district, upazila } = await createAreaTree());
  school = await createSchool(upazila);
  newSchool = await createSchool(upazila, { name: 'Padma School' });
});

const createTeacher = (fields) => createUser({ role: 'teacher', schoolId: school.id, ...fields });
const editUser = ({ id }, fields) =>
  updateUserAccount(serverContext, actor, { userId: id, ...fields });
const setAccountActive = ({ id }, active) =>
  setUserActive(serverContext, actor, { userId: id, active });
const resetPassword = ({ id }, password) =>
  resetUserPassword(serverContext, actor, { userId: id, password });
const fetchSchool = (client, { id }) => fetchRecord(doc(client.db, 'schools', id));

async function signInWithPassword(user) {
  return (await fetchClaimsByPassword(user)).sub;
}

async function fetchClaims(user) {
  return (await auth.getUser(user.id)).customClaims;
}

function failAfterNextAuthCall(t, methodName) {
  const callAuth = auth[methodName].bind(auth);
  async function callAndFail(...parameters) {
    await callAuth(...parameters);
    throw new Error('Auth is unavailable.');
  }
  t.mock.method(auth, methodName, callAndFail, { times: 1 });
}

describe('creating a user', () => {
  for (const [field, createValue] of [
    ['username', createUsername],
    ['phone', createPhone],
  ]) {
    it(`gives a ${field} to only one of two concurrent requests`, async () => {
      const fields = { [field]: createValue() };
      const outcomes = await collectOutcomes([createTeacher(fields), createTeacher(fields)]);
      assert.deepEqual(outcomes, [`${field}_taken`, 'success'].sort());
    });
  }

  it('rejects a used phone number in another notation', async () => {
    const { phone } = await createTeacher();
    await assert.rejects(createTeacher({ phone: ` ০${phone.slice(4)}` }), { code: 'phone_taken' });
  });

  it('rejects a closed school', async () => {
    const { id: schoolId } = await createSchool(upazila);
    await setSchoolClosed(serverContext, actor, { schoolId, isClosed: true });
    await assert.rejects(createTeacher({ schoolId }), { code: 'assigned_school_closed' });
  });

  it('rejects an area that does not exist', async () => {
    await assert.rejects(createUser({ role: 'officer', areaIds: ['none'] }), { code: 'not_found' });
  });

  it('sets claims without an area that another one contains', async () => {
    const officer = await createUser({ role: 'officer', areaIds: [upazila.id, district.id] });
    const expected = { role: 'officer', schoolId: null, areaIds: [district.id], claimsVersion: 1 };
    assert.deepEqual(await fetchClaims(officer), expected);
  });

  it('does not inherit the password of an unregistered account with the same email', async () => {
    const login = { username: createUsername(), password: 'unregistered-1' };
    await auth.createUser({ email: buildLoginEmail(login), password: login.password });
    await createTeacher({ username: login.username, password: null });
    await assert.rejects(signInWithPassword(login), { code: 'auth/wrong-password' });
  });

  it('is completed by repeating a request that failed in Auth', async (t) => {
    const fields = { userId: randomUUID(), username: createUsername(), phone: createPhone() };
    failAfterNextAuthCall(t, 'createUser');
    await assert.rejects(createTeacher(fields), /unavailable/);
    assert.equal(await signInWithPassword(await createTeacher(fields)), fields.userId);
  });

  it('is completed by repairAuthAccounts after it failed in Auth', async (t) => {
    const userId = randomUUID();
    failAfterNextAuthCall(t, 'createUser');
    await assert.rejects(createTeacher({ userId }), /unavailable/);
    await repairAuthAccounts(serverContext, [await fetchStoredRecord('users', userId)]);
    assert.equal((await fetchClaims({ id: userId })).schoolId, school.id);
  });
});

describe('changing a username', () => {
  it('keeps the password', async () => {
    const teacher = await createTeacher();
    const { username } = await editUser(teacher, { username: createUsername() });
    assert.equal(await signInWithPassword({ ...teacher, username }), teacher.id);
  });

  it('makes the former one available', async () => {
    const teacher = await createTeacher();
    await editUser(teacher, { username: createUsername() });
    const newTeacher = await createTeacher({ username: teacher.username });
    assert.equal(await signInWithPassword(newTeacher), newTeacher.id);
  });
});

describe('a transfer', () => {
  it('keeps the former assignment with its start and end', async () => {
    const { id } = await createTeacher({ createdAtMs: 1000 });
    const context = createContextAt(5000);
    await updateUserAccount(context, actor, { userId: id, schoolId: newSchool.id });
    assert.deepEqual((await fetchStoredRecord('users', id)).assignmentHistory, [
      { role: 'teacher', schoolId: school.id, areaIds: [], startedAtMs: 1000, endedAtMs: 5000 },
    ]);
  });

  it('invalidates the old token', async () => {
    const teacher = await createTeacher();
    const client = await signInAs(teacher);
    await editUser(teacher, { schoolId: newSchool.id });
    await assert.rejects(fetchSchool(client, school), { code: 'forbidden' });
  });

  it('lets a refreshed token read the new school', async () => {
    const teacher = await createTeacher();
    const client = await signInAs(teacher);
    await editUser(teacher, { schoolId: newSchool.id });
    await client.auth.currentUser.getIdToken(true);
    assert.equal((await fetchSchool(client, newSchool)).name, 'Padma School');
  });

  it('changes neither document nor claims when the reply from Auth is lost', async (t) => {
    const teacher = await createTeacher();
    failAfterNextAuthCall(t, 'setCustomUserClaims');
    await assert.rejects(editUser(teacher, { schoolId: newSchool.id }), /unavailable/);
    assert.equal((await fetchStoredRecord('users', teacher.id)).schoolId, school.id);
    assert.equal((await fetchClaims(teacher)).schoolId, school.id);
  });

  it('leaves claims that match the document when two run concurrently', async () => {
    const teacher = await createTeacher();
    await Promise.all([
      editUser(teacher, { role: 'teacher', schoolId: newSchool.id }),
      editUser(teacher, { role: 'officer', areaIds: [upazila.id] }),
    ]);
    const { role, schoolId, areaIds, claimsVersion } = await fetchStoredRecord('users', teacher.id);
    assert.deepEqual(await fetchClaims(teacher), { role, schoolId, areaIds, claimsVersion });
  });

  it("moves the teacher between the schools' teacher counts", async () => {
    const [source, target] = [await createSchool(upazila), await createSchool(upazila)];
    await editUser(await createTeacher({ schoolId: source.id }), { schoolId: target.id });
    assert.equal((await fetchStoredRecord('schools', source.id)).teacherCount, 0);
    assert.equal((await fetchStoredRecord('schools', target.id)).teacherCount, 1);
  });

  it('logs both schools by name', async () => {
    const { id } = await editUser(await createTeacher(), { schoolId: newSchool.id });
    const { action, changes } = (await fetchAuditEntries(id)).at(-1);
    const [{ from, to }] = changes;
    assert.deepEqual([action, from.name, to.name], ['transferred', school.name, 'Padma School']);
  });
});

describe('a deactivated user', () => {
  it('can refresh their token and read their own document, but not their school', async () => {
    const teacher = await createTeacher();
    const client = await signInAs(teacher);
    await setAccountActive(teacher, false);
    await client.auth.currentUser.getIdToken(true);
    assert.equal((await fetchRecord(doc(client.db, 'users', teacher.id))).active, false);
    await assert.rejects(fetchSchool(client, school), { code: 'forbidden' });
  });

  it("is subtracted from their school's teacher count", async () => {
    const { id: schoolId } = await createSchool(upazila);
    await setAccountActive(await createTeacher({ schoolId }), false);
    assert.equal((await fetchStoredRecord('schools', schoolId)).teacherCount, 0);
  });

  it('reads their school again after reactivation', async () => {
    const teacher = await setAccountActive(await createTeacher({ active: false }), true);
    const client = await signInAs(teacher);
    assert.equal((await fetchSchool(client, school)).eiin, school.eiin);
  });
});

describe('a password reset', () => {
  it('replaces the old password', async () => {
    const teacher = await createTeacher();
    await resetPassword(teacher, 'replacement-1');
    await assert.rejects(signInWithPassword(teacher), { code: 'auth/wrong-password' });
    assert.equal(await signInWithPassword({ ...teacher, password: 'replacement-1' }), teacher.id);
  });

  it('ends an open session at once', async () => {
    const teacher = await createTeacher();
    const client = await signInAs(teacher);
    await resetPassword(teacher, 'replacement-1');
    await assert.rejects(fetchSchool(client, school), { code: 'forbidden' });
  });

  it('is logged without either password', async () => {
    const teacher = await createTeacher({ password: 'secret-old' });
    await resetPassword(teacher, 'secret-new');
    const entries = await fetchAuditEntries(teacher.id);
    assert.equal(entries.at(-1).action, 'passwordReset');
    assert.doesNotMatch(JSON.stringify(entries), /secret/);
  });
});
