import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { sendReport } from '../../dev/seed/send-report.js';
import { signInAs } from '../support/client.js';
import { assertStatsAreExact } from '../support/recount-stats.js';
import { createSchoolWithTeacher, fetchStatValues } from '../support/reporting-school.js';
import { buildReport, getTestPhoto, parseLocalTime, sendClassReport } from '../support/reports.js';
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
    const sends = Array.from({ length: 10 }, (_, index) =>
      sendReport({ ...report, receivedAtMs: Date.now() + index }),
    );
    receipts = await Promise.all(sends);
  });

  it('gets the same receipt each time', () => {
    assert.deepEqual(receipts, Array(10).fill({ ...receipts[0], status: 'sent' }));
  });

  it('gets that receipt again after a lost reply', async () => {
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
    const receivedAtMs = parseLocalTime('2027-01-11 18:00');
    const localTimes = DATE_KEYS.flatMap((dateKey) =>
      ['10:00', '11:00', '12:00'].map((time) => `${dateKey} ${time}`),
    );
    for (const localTime of localTimes) {
      await sendClassReport({ ...setup, capturedAtMs: parseLocalTime(localTime), receivedAtMs });
    }
  });

  it('is counted on the days of capture, the weekend included', async () => {
    const days = await Promise.all(
      DATE_KEYS.map((dateKey) => fetchStatValues(setup.upazila, dateKey)),
    );
    assert.deepEqual(
      days.map(({ classReports }) => classReports),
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
