import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { sendReport } from '../../dev/seed/send-report.js';
import { collectOutcomes } from '../support/administration.js';
import { signInAs } from '../support/client.js';
import { createUser } from '../support/factories.js';
import { assertStatsAreExact } from '../support/recount-stats.js';
import {
  createSchoolWithTeacher,
  fetchStatValues,
  sendCapture,
} from '../support/reporting-school.js';
import { buildReport, getTestPhoto } from '../support/reports.js';
import { waitUntil } from '../support/server.js';

describe('one uuid sent ten times at once', () => {
  let setup;
  let receipts;
  before(async () => {
    setup = await createSchoolWithTeacher();
    const author = setup.teacher;
    const report = {
      ...buildReport({ kind: 'class', author, school: setup.school }),
      author,
      photo: await getTestPhoto(),
    };
    const requests = Array.from({ length: 10 }, (_, index) =>
      sendReport({ ...report, receivedAtMs: Date.now() + index }),
    );
    receipts = await Promise.all(requests);
  });

  it('gets the same receipt each time', () => {
    assert.deepEqual(receipts, Array(10).fill({ ...receipts[0], status: 'sent' }));
  });

  it('gets that receipt from a later call over HTTP too', async () => {
    const firebase = await signInAs(setup.teacher);
    const request = { kind: 'class', reportId: receipts[0].reportId, deviceSentAtMs: 0 };
    assert.deepEqual(
      await firebase.callFunction('submitReport', request, { timeoutMs: 120_000 }),
      receipts[0],
    );
  });

  it('is counted once', async () => {
    assert.equal((await fetchStatValues(setup.upazila, receipts[0].dateKey)).classReports, 1);
  });
});

describe('a backlog of 15 reports from five days', () => {
  const DATE_KEYS = ['2027-01-07', '2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11'];
  let setup;
  before(async () => {
    setup = await createSchoolWithTeacher();
    const localTimes = DATE_KEYS.flatMap((dateKey) =>
      ['10:00', '11:00', '12:00'].map((time) => `${dateKey} ${time}`),
    );
    for (const localTime of localTimes) {
      await sendCapture(setup, localTime);
    }
  });

  it('is counted on the days of capture, the weekend included', async () => {
    const dayValues = await Promise.all(
      DATE_KEYS.map((dateKey) => fetchStatValues(setup.upazila, dateKey)),
    );
    assert.deepEqual(
      dayValues.map(({ classReports }) => classReports),
      [3, 3, 3, 3, 3],
    );
  });

  it('reaches the district and the division through the triggers', async () => {
    await waitUntil(() => assertStatsAreExact(setup.division.id), {
      timeoutMs: 120_000,
      intervalMs: 500,
    });
  });
});

describe('a teacher’s limits', () => {
  let setup;
  before(async () => {
    setup = await createSchoolWithTeacher();
    await sendCapture(setup, '2027-01-10 10:00:00');
    await sendCapture(setup, '2027-01-10 23:58');
  });

  for (const [description, localTime] of [
    ['299 s after a received one', '2027-01-10 10:04:59'],
    ['2 minutes before a received one', '2027-01-10 09:58'],
    ['at 00:01 after one at 23:58', '2027-01-11 00:01'],
  ]) {
    it(`rejects a report captured ${description}`, async () => {
      await assert.rejects(sendCapture(setup, localTime), { code: 'duplicate_report' });
    });
  }

  it('stores a report 5 minutes after a received one, whatever was rejected between them', async () => {
    await assert.rejects(sendCapture(setup, '2027-01-10 10:03'), { code: 'duplicate_report' });
    assert.equal((await sendCapture(setup, '2027-01-10 10:05:00')).status, 'sent');
  });

  it('stores another teacher’s report of the same minute', async () => {
    const teacher = await createUser({ role: 'teacher', schoolId: setup.school.id });
    assert.equal((await sendCapture({ ...setup, teacher }, '2027-01-10 10:00')).status, 'sent');
  });

  it('stores ten of eleven reports of one day that are sent at once', async () => {
    const requests = Array.from({ length: 11 }, (_, index) =>
      sendCapture(setup, `2027-01-13 ${10 + index}:00`),
    );
    assert.deepEqual(await collectOutcomes(requests), [
      'daily_limit_reached',
      ...Array(10).fill('success'),
    ]);
  });

  it('stores one of two duplicates that are sent at once', async () => {
    const requests = [
      sendCapture(setup, '2027-01-12 10:00'),
      sendCapture(setup, '2027-01-12 10:01'),
    ];
    assert.deepEqual(await collectOutcomes(requests), ['duplicate_report', 'success']);
  });
});

describe('four teachers of a school with three classrooms, sending at once', () => {
  let monthValues;
  before(async () => {
    const { school, upazila } = await createSchoolWithTeacher();
    const grades = ['6', '7', '8', '9'];
    const teachers = await Promise.all(
      grades.map(() => createUser({ role: 'teacher', schoolId: school.id })),
    );

    await Promise.all(
      teachers.map((teacher, index) =>
        sendCapture({ teacher, school }, '2027-01-10 10:00', { fields: { grade: grades[index] } }),
      ),
    );

    monthValues = await fetchStatValues(upazila, '2027-01', 'month');
  });

  it('have all four reports counted', () => {
    assert.equal(monthValues.classReports, 4);
  });

  it('give an active count that is capped at three', () => {
    assert.equal(monthValues.activeMmc, 3);
  });
});
