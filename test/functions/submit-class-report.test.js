import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { buildReportDocuments, DAY_MS } from '@pathchitra/functions/domain';

import { createContextAt, writeDocuments } from '../../dev/seed/send-report.js';
import { updateUserAccount } from '../../functions/src/accounts/user-accounts.js';
import { submitReport } from '../../functions/src/reports/submit-report.js';
import { setSchoolClosed } from '../../functions/src/schools/schools.js';
import { createSchool, createUser, fetchStoredRecord } from '../support/factories.js';
import {
  createSchoolWithTeacher,
  RECEIVED_AT_MS,
  sendCapture,
} from '../support/reporting-school.js';
import { buildReport, parseLocalTime, sendClassReport } from '../support/reports.js';
import { serverContext } from '../support/server.js';

const CHANGE_CONTEXT = createContextAt(parseLocalTime('2027-01-12 12:00'));

describe('rejecting a class report', () => {
  let setup;
  before(async () => {
    setup = await createSchoolWithTeacher();
  });

  async function writeReport(changes) {
    const report = buildReport({ kind: 'class', author: setup.teacher, school: setup.school });
    const [{ path, data }] = buildReportDocuments(report);
    await writeDocuments([{ path, data: { ...data, ...changes } }]);
    return report.reportId;
  }

  const submitClassReport = (reportId, teacher = setup.teacher) =>
    submitReport(serverContext, teacher, { kind: 'class', reportId, deviceSentAtMs: Date.now() });

  for (const [description, field, value] of [
    ['an unknown format', 'formatVersion', 99],
    ['a path as the school id', 'schoolId', 'a/b'],
    ['grade 13', 'grade', '13'],
    ['an unknown subject', 'subject', 'astrology'],
    ['a blank topic', 'topic', '  '],
    ['a topic that is too long with its padding', 'topic', 'Tenses'.padEnd(121)],
    ['an unknown content type', 'contentType', 'radio'],
    ['a note of 301 characters', 'note', 'n'.repeat(301)],
    ['a capture time that is a number', 'capturedAt', RECEIVED_AT_MS],
    ['a latitude of 91', 'lat', 91],
    ['a longitude of NaN', 'lng', NaN],
    ['a position without an accuracy', 'accuracyM', null],
    ['a mock flag that is text', 'mockLocation', 'false'],
  ]) {
    it(`rejects ${description} and names the field`, async () => {
      const reportId = await writeReport({ [field]: value });
      await assert.rejects(submitClassReport(reportId), {
        code: 'invalid_report',
        details: { fields: [field] },
      });
    });
  }

  it('returns report_missing until the document is written', async () => {
    await assert.rejects(submitClassReport('unwritten'), { code: 'report_missing' });
  });

  it('returns photo_missing until the photo is uploaded', async () => {
    await assert.rejects(submitClassReport(await writeReport()), { code: 'photo_missing' });
  });

  it('forbids another teacher to submit it', async () => {
    const otherTeacher = await createUser({ role: 'teacher', schoolId: setup.school.id });
    await assert.rejects(submitClassReport(await writeReport(), otherTeacher), {
      code: 'forbidden',
    });
  });

  it('rejects another school', async () => {
    const school = await createSchool(setup.upazila);
    await assert.rejects(sendClassReport({ ...setup, school }), { code: 'wrong_school' });
  });

  it('rejects a school that does not exist', async () => {
    const school = { ...setup.school, id: 'unknown' };
    await assert.rejects(sendClassReport({ ...setup, school }), { code: 'report_school_unknown' });
  });
});

describe('receiving a class report', () => {
  let setup;
  let report;
  before(async () => {
    setup = await createSchoolWithTeacher();
    report = await sendCapture(setup, '2027-01-14 00:30', {
      capture: { lat: setup.school.lat + 0.018 },
    });
  });

  it('stores the server’s time, the author and the school', () => {
    const { status, receivedAtMs, authorName, photoKey, areaPath, schoolSnapshot } = report;
    const { teacher, school } = setup;
    assert.deepEqual(
      [status, receivedAtMs, authorName, photoKey, areaPath, schoolSnapshot.eiin],
      [
        'sent',
        RECEIVED_AT_MS,
        teacher.name,
        `${teacher.id}/${report.id}`,
        school.areaPath,
        school.eiin,
      ],
    );
  });

  it('dates it in Bangladesh time', () => {
    assert.equal(report.dateKey, '2027-01-14');
  });

  it('marks a capture 2 km from the school as away_from_school', () => {
    assert.deepEqual(
      [report.distanceFromSchoolM, report.badges, report.hasBadge.away_from_school],
      [2002, ['away_from_school'], true],
    );
  });

  it('keeps lastReportAt when an older report arrives', async () => {
    await sendCapture(setup, '2027-01-13 10:00');
    const activity = await fetchStoredRecord('schoolActivity', setup.school.id);
    assert.equal(activity.lastReportAtMs, report.capturedAtMs);
  });

  it('measures no distance to a school with no position', async () => {
    const setupWithoutPosition = await createSchoolWithTeacher({ lat: null, lng: null });
    const { distanceFromSchoolM, badges } = await sendClassReport(setupWithoutPosition);
    assert.deepEqual([distanceFromSchoolM, badges], [null, []]);
  });

  it('marks a report with no fix as no_location', async () => {
    const capture = { lat: null, lng: null, accuracyM: null };
    const { distanceFromSchoolM, badges } = await sendCapture(setup, '2027-01-13 11:00', {
      capture,
    });
    assert.deepEqual([distanceFromSchoolM, badges], [null, ['no_location']]);
  });
});

describe('a phone whose clock is one day fast', () => {
  const phoneTimeMs = RECEIVED_AT_MS + DAY_MS;
  let setup;
  let report;
  before(async () => {
    setup = await createSchoolWithTeacher();
    report = await sendCapture(setup, '2027-01-15 12:00', { deviceSentAtMs: phoneTimeMs });
  });

  it('has its report marked late_clock', () => {
    assert.deepEqual(report.badges, ['late_clock']);
  });

  it('has its report dated on the day of receipt', () => {
    assert.equal(report.dateKey, '2027-01-14');
  });

  it('has its capture time stored unchanged', () => {
    assert.equal(report.capturedAtMs, phoneTimeMs);
  });

  it('still has its duplicate rejected on a later day', async () => {
    const duplicate = sendCapture(setup, '2027-01-15 12:02', {
      receivedAtMs: phoneTimeMs + DAY_MS,
    });
    await assert.rejects(duplicate, { code: 'duplicate_report' });
  });
});

describe('a teacher who moved on the 12th, sending on the 14th', () => {
  let oldSchoolSetup;
  let newSchoolSetup;
  before(async () => {
    const {
      upazila,
      school,
      teacher: { id: userId },
    } = await createSchoolWithTeacher();
    const newSchool = await createSchool(upazila);
    const teacher = await updateUserAccount(CHANGE_CONTEXT, null, {
      userId,
      schoolId: newSchool.id,
    });
    oldSchoolSetup = { teacher, school };
    newSchoolSetup = { teacher, school: newSchool };
  });

  it('has a capture of the 10th stored under the old school', async () => {
    const report = await sendCapture(oldSchoolSetup, '2027-01-10 10:00');
    assert.equal(report.schoolSnapshot.eiin, oldSchoolSetup.school.eiin);
  });

  it('has a capture of the 11th at the new school stored, as it is valid at receipt', async () => {
    assert.equal((await sendCapture(newSchoolSetup, '2027-01-11 10:00')).status, 'sent');
  });

  it('cannot report for the old school on the 13th', async () => {
    await assert.rejects(sendCapture(oldSchoolSetup, '2027-01-13 10:00'), { code: 'wrong_school' });
  });

  it('cannot report for the old school with a clock that is years slow', async () => {
    await assert.rejects(sendCapture(oldSchoolSetup, '2020-01-01 10:00'), { code: 'wrong_school' });
  });

  it('has a duplicate found across the two schools', async () => {
    await sendCapture(oldSchoolSetup, '2027-01-12 11:58');
    const duplicate = sendCapture(newSchoolSetup, '2027-01-12 12:01');
    await assert.rejects(duplicate, { code: 'duplicate_report' });
  });
});

describe('a school that closed on the 12th', () => {
  let setup;
  before(async () => {
    setup = await createSchoolWithTeacher();
    await setSchoolClosed(CHANGE_CONTEXT, null, { schoolId: setup.school.id, isClosed: true });
  });

  it('receives a report captured before it closed', async () => {
    assert.equal((await sendCapture(setup, '2027-01-11 10:00')).status, 'sent');
  });

  it('rejects a report captured after it closed', async () => {
    await assert.rejects(sendCapture(setup, '2027-01-13 10:00'), { code: 'report_school_closed' });
  });
});
