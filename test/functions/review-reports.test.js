import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { adoptVisitLocation } from '../../functions/src/reports/adopt-visit-location.js';
import { reviewReports } from '../../functions/src/reports/review-reports.js';
import { fetchAuditEntries } from '../support/administration.js';
import { createSchool, createUser, fetchStoredRecord } from '../support/factories.js';
import {
  createSchoolWithTeacher,
  fetchStatValues,
  sendCapture,
} from '../support/reporting-school.js';
import { fetchReport, reviewReport, sendVisitReport } from '../support/reports.js';
import { serverContext } from '../support/server.js';

let setup;
let reviewer;
let otherReviewer;

before(async () => {
  setup = await createSchoolWithTeacher();
  const areaIds = [setup.district.id];
  setup.officer = await createUser({ role: 'officer', areaIds });
  reviewer = await createUser({ role: 'reviewer', areaIds });
  otherReviewer = await createUser({ role: 'reviewer', areaIds, name: 'Nasrin Sultana' });
});

/** Accepts or flags `reports` with an `expectedReviewCount` of 0. */
function submitDecision(reports, decision, caller = reviewer) {
  const targets = reports.map(({ kind, reportId }) => ({ kind, reportId, expectedReviewCount: 0 }));
  return reviewReports(serverContext, caller, { reports: targets, ...decision });
}

describe('rejecting a review', () => {
  let report;
  before(async () => {
    report = await sendCapture(setup, '2027-01-03 10:00');
  });

  for (const [description, reason] of [
    ['no reason', undefined],
    ['a reason of three spaces', '   '],
    ['a reason of 301 characters', 'r'.repeat(301)],
  ]) {
    it(`rejects a flag with ${description}`, async () => {
      await assert.rejects(submitDecision([report], { status: 'flagged', reason }), {
        code: 'invalid_flag_reason',
      });
    });
  }

  it('forbids a reviewer of another area', async () => {
    const outsideReviewer = { ...reviewer, areaIds: ['elsewhere'] };
    await assert.rejects(submitDecision([report], { status: 'accepted' }, outsideReviewer), {
      code: 'forbidden',
    });
  });

  it('reviews no report of a batch that names an unknown report', async () => {
    const batch = [report, { kind: 'class', reportId: 'unknown' }];
    await assert.rejects(submitDecision(batch, { status: 'accepted' }), { code: 'not_found' });
    assert.equal((await fetchReport(report)).status, 'sent');
  });
});

describe('reviewing', () => {
  it('stores a flag with its trimmed reason', async () => {
    const report = await sendCapture(setup, '2027-01-04 10:00');
    const { status, flagReason, reviewerId } = await reviewReport({
      reviewer,
      report,
      status: 'flagged',
      reason: ' Empty room ',
    });
    assert.deepEqual([status, flagReason, reviewerId], ['flagged', 'Empty room', reviewer.id]);
  });

  it('takes a flagged report out of the active count but not out of the total', async () => {
    await sendCapture(setup, '2027-01-05 10:00', { fields: { grade: '6' } });
    await sendCapture(setup, '2027-01-05 11:00', { fields: { grade: '7' } });
    const report = await sendCapture(setup, '2027-01-05 12:00', { fields: { grade: '8' } });

    await reviewReport({ reviewer, report, status: 'flagged' });

    const { activeMmc, classReports, flaggedClassReports } = await fetchStatValues(
      setup.upazila,
      '2027-01-05',
    );
    assert.deepEqual([activeMmc, classReports, flaggedClassReports], [2, 3, 1]);
  });

  async function flagAndAccept(localTime) {
    const report = await sendCapture(setup, localTime);
    await reviewReport({ reviewer, report, status: 'flagged', reason: 'Blurred' });
    return reviewReport({ reviewer: otherReviewer, report, status: 'accepted' });
  }

  it('clears the reason when a flagged report is accepted', async () => {
    assert.equal((await flagAndAccept('2027-01-06 10:00')).flagReason, null);
  });

  it('keeps every decision when a flagged report is accepted', async () => {
    const { reviewHistory } = await flagAndAccept('2027-01-06 11:00');
    assert.deepEqual(
      reviewHistory.map(({ status, reason, reviewerName }) => [status, reason, reviewerName]),
      [
        ['flagged', 'Blurred', reviewer.name],
        ['accepted', null, 'Nasrin Sultana'],
      ],
    );
  });

  it('accepts a batch except the report that another reviewer flagged first', async () => {
    const reports = [await sendCapture(setup, '2027-01-07 10:00'), await sendVisitReport(setup)];
    await submitDecision([reports[0]], { status: 'flagged', reason: 'Blurred' }, otherReviewer);

    const { results } = await submitDecision(reports, { status: 'accepted' });

    assert.deepEqual(results, [
      {
        reportId: reports[0].id,
        outcome: 'conflict',
        status: 'flagged',
        reviewerName: 'Nasrin Sultana',
      },
      {
        reportId: reports[1].id,
        outcome: 'reviewed',
        status: 'accepted',
        reviewerName: reviewer.name,
      },
    ]);
    const storedReports = await Promise.all(reports.map(fetchReport));
    assert.deepEqual(
      storedReports.map(({ status }) => status),
      ['flagged', 'accepted'],
    );
  });

  it('reports success for a repeated request', async () => {
    const report = await sendCapture(setup, '2027-01-08 10:00');
    await submitDecision([report], { status: 'accepted' });
    const { results } = await submitDecision([report], { status: 'accepted' });
    assert.equal(results[0].outcome, 'reviewed');
  });

  it('records a repeated request once', async () => {
    const report = await sendCapture(setup, '2027-01-08 11:00');
    await submitDecision([report], { status: 'accepted' });
    await submitDecision([report], { status: 'accepted' });
    assert.equal((await fetchReport(report)).reviewHistory.length, 1);
  });
});

describe('taking a school’s position from a visit', () => {
  const POSITION = { lat: 23.9, lng: 90.3 };

  async function visitSchoolWithoutPosition(capture) {
    const school = await createSchool(setup.upazila, { lat: null, lng: null });
    return sendVisitReport({ ...setup, school, capture: { ...POSITION, ...capture } });
  }

  it('rejects a visit with a location badge', async () => {
    const visit = await visitSchoolWithoutPosition({ accuracyM: 250 });
    await assert.rejects(adoptVisitLocation(serverContext, reviewer, visit), {
      code: 'visit_position_unreliable',
    });
  });

  it('rejects a visit outside Bangladesh', async () => {
    const visit = await visitSchoolWithoutPosition({ lat: 37.422, lng: -122.084 });
    await assert.rejects(adoptVisitLocation(serverContext, reviewer, visit), {
      code: 'visit_position_abroad',
    });
  });

  it('never replaces a position', async () => {
    const visit = await sendVisitReport({ ...setup, capture: { lat: setup.school.lat + 0.001 } });
    await assert.rejects(adoptVisitLocation(serverContext, reviewer, visit), {
      code: 'school_position_exists',
    });
  });

  it('stores the position', async () => {
    const visit = await visitSchoolWithoutPosition();
    await adoptVisitLocation(serverContext, reviewer, visit);
    const { lat, lng } = await fetchStoredRecord('schools', visit.schoolId);
    assert.deepEqual({ lat, lng }, POSITION);
  });

  it('writes one audit entry for a repeated request', async () => {
    const visit = await visitSchoolWithoutPosition();
    await adoptVisitLocation(serverContext, reviewer, visit);
    await adoptVisitLocation(serverContext, reviewer, visit);
    const entries = await fetchAuditEntries(visit.schoolId);
    assert.equal(entries.filter(({ actorId }) => actorId === reviewer.id).length, 1);
  });
});
