import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, it } from 'node:test';

import { buildReportDocuments } from '@pathchitra/functions/domain';

import { createContextAt, writeDocuments } from '../../dev/seed/send-report.js';
import { updateUserAccount } from '../../functions/src/accounts/user-accounts.js';
import { updateSchool } from '../../functions/src/schools/schools.js';
import {
  createAreaTree,
  createSchool,
  createUser,
  fetchStoredRecord,
} from '../support/factories.js';
import { fetchStatValues, RECEIVED_AT_MS } from '../support/reporting-school.js';
import {
  buildEvaluation,
  buildReport,
  parseLocalTime,
  sendVisitReport,
} from '../support/reports.js';

const CHANGE_CONTEXT = createContextAt(parseLocalTime('2027-01-12 12:00'));

async function createSchoolWithOfficer() {
  const { district, upazila } = await createAreaTree();
  const school = await createSchool(upazila, { mmcCount: 2 });
  return {
    upazila,
    school,
    officer: await createUser({ role: 'officer', areaIds: [district.id] }),
  };
}

function sendVisitOnDate(setup, dateKey, options) {
  const times = {
    capturedAtMs: parseLocalTime(`${dateKey} 10:00`),
    receivedAtMs: RECEIVED_AT_MS,
  };
  return sendVisitReport({ ...setup, ...times, ...options });
}

describe('rejecting a visit', () => {
  let setup;
  before(async () => {
    setup = await createSchoolWithOfficer();
  });

  for (const [description, fields, code] of [
    ['a count over mmcCount', { activeMmcCount: 3 }, 'active_count_too_high'],
    ['a negative count', { activeMmcCount: -1 }, 'invalid_report'],
    ['a count stored as text', { activeMmcCount: '1' }, 'invalid_report'],
    ['an unknown equipment status', { equipmentStatus: 'stolen' }, 'invalid_report'],
    ['a missing evaluation', { evaluation: null }, 'evaluation_missing'],
    [
      'seven scores',
      { evaluation: buildEvaluation([5, 4, 4, 3, 5, 4, 4]) },
      'evaluation_incomplete',
    ],
    [
      'a score of 6',
      { evaluation: buildEvaluation([6, 4, 4, 3, 5, 4, 4, 3]) },
      'score_out_of_range',
    ],
    [
      'a score of 0',
      { evaluation: buildEvaluation([0, 4, 4, 3, 5, 4, 4, 3]) },
      'score_out_of_range',
    ],
    [
      'a score of 4.5',
      { evaluation: buildEvaluation([4.5, 4, 4, 3, 5, 4, 4, 3]) },
      'score_out_of_range',
    ],
    [
      'a ninth score',
      { evaluation: buildEvaluation([5, 4, 4, 3, 5, 4, 4, 3, 5]) },
      'invalid_report',
    ],
    [
      'strengths of 1,001 characters',
      { evaluation: { ...buildEvaluation(), strengths: 's'.repeat(1001) } },
      'invalid_report',
    ],
  ]) {
    it(`rejects ${description} with ${code}`, async () => {
      await assert.rejects(sendVisitReport({ ...setup, fields }), { code });
    });
  }

  it('rejects a school outside the officer’s areas with school_outside_areas', async () => {
    const school = await createSchool((await createAreaTree()).upazila);
    await assert.rejects(sendVisitReport({ ...setup, school }), { code: 'school_outside_areas' });
  });

  it('receives neither the visit nor its valid evaluation', async () => {
    const reportId = randomUUID();
    await assert.rejects(
      sendVisitOnDate(setup, '2027-01-10', { reportId, fields: { activeMmcCount: 3 } }),
      { code: 'active_count_too_high' },
    );

    assert.equal((await fetchStoredRecord('visitReports', reportId)).areaPath, undefined);
    assert.equal((await fetchStoredRecord('evaluations', reportId)).areaPath, undefined);
    assert.equal((await fetchStatValues(setup.upazila, '2027-01-10')).visits, 0);
  });
});

describe('receiving a visit', () => {
  let setup;
  let visit;
  before(async () => {
    setup = await createSchoolWithOfficer();
    visit = await sendVisitOnDate(setup, '2027-01-12', { fields: { activeMmcCount: 2 } });
  });

  it('receives its evaluation with the average and the area', async () => {
    const { average, areaPath, receivedAtMs } = await fetchStoredRecord('evaluations', visit.id);
    assert.deepEqual([average, areaPath, receivedAtMs], [4, visit.areaPath, visit.receivedAtMs]);
  });

  it('adds its count and its scores to the statistics', async () => {
    const { visits, activeMmc, scoreSum, evaluationCount } = await fetchStatValues(
      setup.upazila,
      '2027-01-12',
    );
    assert.deepEqual([visits, activeMmc, scoreSum, evaluationCount], [1, 2, 32, 1]);
  });

  it('stores its findings as the school’s lastVisit', async () => {
    const { lastVisit } = await fetchStoredRecord('schoolActivity', setup.school.id);
    assert.deepEqual(
      [lastVisit.visitId, lastVisit.average, lastVisit.suggestions],
      [visit.id, 4, 'Ask more questions'],
    );
  });

  it('keeps lastVisitAt when an older visit arrives', async () => {
    await sendVisitOnDate(setup, '2027-01-10');
    assert.equal(
      (await fetchStoredRecord('schools', setup.school.id)).lastVisitAtMs,
      visit.capturedAtMs,
    );
  });

  it('counts no scores when no class was in progress, even if an evaluation was written', async () => {
    const report = buildReport({ kind: 'visit', author: setup.officer, school: setup.school });
    await writeDocuments(buildReportDocuments(report));

    await sendVisitOnDate(setup, '2027-01-11', {
      reportId: report.reportId,
      fields: { classInProgress: false },
    });

    const { visits, evaluationCount } = await fetchStatValues(setup.upazila, '2027-01-11');
    assert.deepEqual([visits, evaluationCount], [1, 0]);
  });
});

describe('a queued visit that was valid at capture', () => {
  it('is received after the school’s mmcCount was reduced', async () => {
    const setup = await createSchoolWithOfficer();
    await updateSchool(CHANGE_CONTEXT, null, { schoolId: setup.school.id, mmcCount: 1 });

    const visit = await sendVisitOnDate(setup, '2027-01-10', { fields: { activeMmcCount: 2 } });

    assert.deepEqual([visit.status, visit.schoolSnapshot.mmcCount], ['sent', 2]);
  });

  it('is received after the officer moved to another area', async () => {
    const setup = await createSchoolWithOfficer();
    const areaIds = [(await createAreaTree()).district.id];
    const officer = await updateUserAccount(CHANGE_CONTEXT, null, {
      userId: setup.officer.id,
      areaIds,
    });

    assert.equal((await sendVisitOnDate({ ...setup, officer }, '2027-01-10')).status, 'sent');
  });
});
