import '../support/mute-request-log.js';

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';

import { setUserActive } from '../../functions/src/accounts/user-accounts.js';
import { createClient, signInAs } from '../support/client.js';
import { createArea, createUser } from '../support/factories.js';
import { deployedFunctions, requestPhoto, runCallable } from '../support/function-calls.js';
import { getTestPhoto } from '../support/reports.js';
import { serverContext } from '../support/server.js';
import { createScenario, prepareSubmission, VALID_REQUESTS } from '../support/valid-requests.js';

const BACKGROUND_FUNCTION_NAMES = [
  'cleanUpUploads',
  'rollUpDailyStats',
  'rollUpMonthlyStats',
  'rollUpWeeklyStats',
];

const scenario = await createScenario();
const { division, upazila, school, teacher, officer, reviewer, admin } = scenario;
const otherDistrict = await createArea({ type: 'district', parent: division });
const users = {
  teacher,
  otherTeacher: await createUser({ role: 'teacher', schoolId: school.id }),
  officer,
  areaOfficer: await createUser({ role: 'officer', areaIds: [upazila.id] }),
  outsideOfficer: await createUser({ role: 'officer', areaIds: [otherDistrict.id] }),
  reviewer,
  outsideReviewer: await createUser({ role: 'reviewer', areaIds: [otherDistrict.id] }),
  admin,
};
const callers = await Promise.all(
  Object.entries(users).map(async ([name, user]) => ({ name, user, client: await signInAs(user) })),
);
const signedOutCaller = { user: null, client: createClient() };

const visitSubmission = await prepareSubmission({ kind: 'visit', author: officer, school });
const unreceivedReport = await prepareSubmission({ kind: 'class', author: teacher, school });
const body = await getTestPhoto();

function defineCall(name, input, allowedNames) {
  return { allowedNames, sendRequest: ({ user }) => runCallable(name, user, input) };
}

function definePhotoRequest(method, path, allowedNames) {
  const request = { method, path, ...(method === 'PUT' && { body }) };
  return { allowedNames, sendRequest: ({ client }) => requestPhoto(client, request) };
}

const VISIT_READERS = ['officer', 'areaOfficer', 'reviewer'];
const CLASS_READERS = ['teacher', ...VISIT_READERS];
const { photoKey } = scenario.classReport;
const uploadKey = `${teacher.id}/${randomUUID()}`;

/** Each request that needs a session, and the only callers for whom it succeeds. */
const requests = {
  'submitReport of a visit': defineCall('submitReport', visitSubmission, ['officer']),
  'a photo upload': definePhotoRequest('PUT', uploadKey, ['teacher']),
  'a photo removal': definePhotoRequest('DELETE', uploadKey, ['teacher']),
  "a class's photo": definePhotoRequest('GET', photoKey, CLASS_READERS),
  "a class's thumbnail": definePhotoRequest('GET', `${photoKey}?size=thumbnail`, CLASS_READERS),
  "a visit's photo": definePhotoRequest('GET', scenario.visit.photoKey, VISIT_READERS),
  'an unreceived photo': definePhotoRequest('GET', `${teacher.id}/${unreceivedReport.reportId}`, [
    'teacher',
  ]),
};
for (const [name, { role, buildInput }] of Object.entries(VALID_REQUESTS)) {
  if (role) requests[name] = defineCall(name, await buildInput(scenario), [role]);
}

// One at a time, because the emulator starts a process for each concurrent request.
async function assertOutcomes(description, getExpectedOutcome) {
  for (const caller of callers) {
    const outcome = await requests[description].sendRequest(caller);
    const label = `${description} as ${caller.name}`;
    assert.equal(`${label}: ${outcome}`, `${label}: ${getExpectedOutcome(caller.name)}`);
  }
}

describe('the access matrix', () => {
  it('lists every function', () => {
    const listedNames = [...Object.keys(VALID_REQUESTS), 'photos', ...BACKGROUND_FUNCTION_NAMES];
    assert.deepEqual(listedNames.sort(), Object.keys(deployedFunctions).sort());
  });

  for (const [description, { allowedNames, sendRequest }] of Object.entries(requests)) {
    it(`allows ${description} only to: ${allowedNames.join(', ')}`, async () => {
      assert.equal(await sendRequest(signedOutCaller), 'unauthenticated');
      await assertOutcomes(description, (name) =>
        allowedNames.includes(name) ? 'success' : 'forbidden',
      );
    });
  }

  for (const [name, { role, buildInput }] of Object.entries(VALID_REQUESTS)) {
    if (role) continue;
    it(`allows ${name} without a session`, async () => {
      assert.equal(await runCallable(name, null, await buildInput(scenario)), 'success');
    });
  }
});

// These run last and in this order: each changes the callers' accounts and keeps their tokens.
describe('a token that was issued earlier', () => {
  async function setCallersActive(active) {
    for (const { user } of callers) {
      await setUserActive(serverContext, null, { userId: user.id, active });
    }
  }

  async function assertEveryOutcome(code) {
    for (const description of Object.keys(requests)) await assertOutcomes(description, () => code);
  }

  it('allows nothing to a deactivated user', async () => {
    // The last active admin cannot be deactivated.
    await createUser({ role: 'admin' });
    await setCallersActive(false);
    await assertEveryOutcome('account_deactivated');
  });

  it('allows nothing once its claims are stale', async () => {
    await setCallersActive(true);
    await assertEveryOutcome('stale_claims');
  });

  it('allows nothing to an account without a profile', async () => {
    for (const { user } of callers) await serverContext.db.doc(`users/${user.id}`).delete();
    await assertEveryOutcome('forbidden');
  });
});
