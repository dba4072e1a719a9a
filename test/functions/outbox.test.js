import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  DAY_MS,
  formatDateKey,
  getDateKeyStartMs,
  HOUR_MS,
  MINUTE_MS,
} from '@pathchitra/functions/domain';

import { setUserActive, updateUserAccount } from '../../functions/src/accounts/user-accounts.js';
import { createClient } from '../support/client.js';
import {
  createAreaTree,
  createSchool,
  createUser,
  fetchMatchingRecords,
  fetchStoredRecord,
} from '../support/factories.js';
import { replyWithOperatorPage, startLoopbackServer } from '../support/loopback-server.js';
import { createNodeOutbox, openOutbox } from '../support/outbox.js';
import { SAMPLE_VISIT_FIELDS } from '../support/outbox-fakes/sample-report.js';
import { serverContext } from '../support/server.js';

async function openTeacherPhone() {
  const { upazila } = await createAreaTree();
  const school = await createSchool(upazila);
  const teacher = await createUser({
    role: 'teacher',
    schoolId: school.id,
    createdAtMs: Date.now() - 30 * DAY_MS,
  });
  const phone = await openOutbox(teacher);
  const queueReports = (captureTimes) =>
    phone.queueReports(captureTimes.map((capturedAtMs) => ({ school, capturedAtMs })));
  return { ...phone, queueReports, upazila, school, teacher };
}

async function countStoredReports({ teacher }) {
  const reports = await fetchMatchingRecords('classReports', 'teacherId', teacher.id);
  return reports.filter(({ status }) => status === 'sent').length;
}

async function fetchDailyCount({ upazila }, epochMs) {
  const stat = await fetchStoredRecord('dailyStats', `${upazila.id}_${formatDateKey(epochMs)}`);
  return stat.levels.secondary.classReports;
}

const listStates = ({ outbox }) =>
  outbox.getState().items.map(({ status, lastError }) => [status, lastError]);

describe('the outbox on the real server', { concurrency: true }, () => {
  it('has 30 reports of five offline days accepted and counted on their own days', async () => {
    const phone = await openTeacherPhone();
    const todayStartMs = getDateKeyStartMs(formatDateKey(Date.now()));
    const dayStarts = [5, 4, 3, 2, 1].map((dayCount) => todayStartMs - dayCount * DAY_MS);
    const hours = [9, 10, 11, 12, 13, 14];
    await phone.queueReports(
      dayStarts.flatMap((startMs) => hours.map((hour) => startMs + hour * HOUR_MS)),
    );
    await phone.outbox.sendNow();
    const dailyCounts = await Promise.all(
      dayStarts.map((startMs) => fetchDailyCount(phone, startMs)),
    );
    assert.deepEqual([dailyCounts, listStates(phone)], [[6, 6, 6, 6, 6], []]);
  });

  it('has one uuid, sent ten times at once, acknowledged each time and counted once', async () => {
    const phone = await openTeacherPhone();
    const capturedAtMs = Date.now();
    const clients = await Promise.all(
      Array.from({ length: 10 }, () =>
        createNodeOutbox({ ...phone, user: phone.teacher, createId: () => phone.teacher.id }),
      ),
    );
    await Promise.all(
      clients.map((client) => client.queueReports([{ school: phone.school, capturedAtMs }])),
    );
    await Promise.all(clients.map((client) => client.outbox.sendNow()));
    assert.deepEqual(
      [clients.flatMap(listStates), await fetchDailyCount(phone, capturedAtMs)],
      [[], 1],
    );
  });

  /** Sends three reports, of which the first duplicates one that a second phone has sent. */
  async function sendQueueWithDuplicate() {
    const phone = await openTeacherPhone();
    const capturedAtMs = Date.now() - DAY_MS;
    const secondPhone = await openOutbox(phone.teacher);
    await secondPhone.submitReport({ school: phone.school, capturedAtMs });
    await secondPhone.outbox.sendNow();
    await phone.queueReports(
      [2, 10, 20].map((minuteCount) => capturedAtMs + minuteCount * MINUTE_MS),
    );
    await phone.outbox.sendNow();
    return phone;
  }

  it("returns a duplicate of a second phone's report to draft", async () => {
    assert.deepEqual(listStates(await sendQueueWithDuplicate()), [['draft', 'duplicate_report']]);
  });

  it('sends the reports that are queued after a duplicate', async () => {
    assert.equal(await countStoredReports(await sendQueueWithDuplicate()), 3);
  });

  it('keeps four queued reports of a deactivated teacher and stores none', async () => {
    const phone = await openTeacherPhone();
    await phone.queueReports([1, 2, 3, 4].map((hourCount) => Date.now() - hourCount * HOUR_MS));
    await setUserActive(serverContext, null, { userId: phone.teacher.id, active: false });
    await phone.outbox.sendNow();
    const expectedStates = Array(4).fill(['queued', 'account_deactivated']);
    assert.deepEqual([listStates(phone), await countStoredReports(phone)], [expectedStates, 0]);
  });

  it('refreshes a token that a transfer made stale, and sends in the same run', async () => {
    const phone = await openTeacherPhone();
    await phone.queueReports([Date.now() - DAY_MS]);
    const { id: schoolId } = await createSchool(phone.upazila);
    await updateUserAccount(serverContext, null, { userId: phone.teacher.id, schoolId });
    await phone.outbox.sendNow();
    assert.equal(await countStoredReports(phone), 1);
  });

  async function sendAfterPromotion(getCaptureTimeMs) {
    const phone = await openTeacherPhone();
    const assignment = { role: 'reviewer', schoolId: null, areaIds: [phone.upazila.id] };
    await updateUserAccount(serverContext, null, { userId: phone.teacher.id, ...assignment });
    await phone.queueReports([getCaptureTimeMs()]);
    await phone.outbox.sendNow();
    return phone;
  }

  it('sends a report that was captured before the teacher became a reviewer', async () => {
    const phone = await sendAfterPromotion(() => Date.now() - DAY_MS);
    assert.equal(await countStoredReports(phone), 1);
  });

  it('returns to draft a report that was captured after the teacher became a reviewer', async () => {
    const phone = await sendAfterPromotion(Date.now);
    const [{ status, lastError }] = phone.outbox.getState().items;
    assert.deepEqual([status, lastError], ['draft', 'wrong_school']);
  });

  it('sends a visit together with its evaluation', async () => {
    const { upazila, school } = await openTeacherPhone();
    const phone = await openOutbox(await createUser({ role: 'officer', areaIds: [upazila.id] }));
    const { reportId } = await phone.submitReport({
      kind: 'visit',
      school,
      capturedAtMs: Date.now(),
      fields: SAMPLE_VISIT_FIELDS,
    });
    await phone.outbox.sendNow();
    assert.equal((await fetchStoredRecord('evaluations', reportId)).average, 4);
  });

  const invalidReplies = {
    'an HTML page with status 200': replyWithOperatorPage,
    'a closed connection, which the SDK calls functions/internal': (request) => request.destroy(),
  };
  for (const [description, handleRequest] of Object.entries(invalidReplies)) {
    it(`keeps a report queued when submitReport gets ${description}`, async (t) => {
      const { firebase, teacher, school } = await openTeacherPhone();
      const { callFunction } = createClient({
        ports: { functions: await startLoopbackServer(t, handleRequest) },
      });
      const phone = await createNodeOutbox({
        firebase: { ...firebase, callFunction },
        user: teacher,
      });
      await phone.queueReports([{ school, capturedAtMs: Date.now() }]);
      await phone.outbox.sendNow();
      assert.deepEqual(listStates(phone), [['queued', 'network_unavailable']]);
    });
  }
});
