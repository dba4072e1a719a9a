import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  buildReportDocuments,
  calculateEvaluationAverage,
  classFieldsSchema,
  createVisitFieldsSchema,
  DAY_MS,
  evaluationFieldsSchema,
  findLimitViolation,
  flagReasonSchema,
  getEffectiveTimeMs,
  getLateReason,
  getReportBadges,
  HOUR_MS,
  MINUTE_MS,
} from '@pathchitra/functions/domain';

import { buildScores } from '../support/scores.js';

const NOW_MS = Date.parse('2027-01-10T10:00+06:00');

const listIssues = (schema, input) =>
  schema.safeParse(input).error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`);

describe('badges', () => {
  const REPORT_WITHOUT_BADGES = {
    capturedAtMs: NOW_MS,
    receivedAtMs: NOW_MS,
    deviceSentAtMs: NOW_MS,
    accuracyM: 8,
    mockLocation: false,
    distanceFromSchoolM: 20,
  };

  for (const [description, changes, expectedBadges] of [
    ['an accuracy of 100 m', { accuracyM: 100 }, []],
    ['an accuracy of 101 m', { accuracyM: 101 }, ['weak_gps']],
    ['no fix', { accuracyM: null, distanceFromSchoolM: null }, ['no_location']],
    ['an absent accuracy', { accuracyM: undefined }, ['no_location']],
    ['a report that is not received yet', { receivedAtMs: null }, []],
    ['a mock location', { mockLocation: true }, ['mock_location']],
    ['500 m from the school', { distanceFromSchoolM: 500 }, []],
    ['501 m from the school', { distanceFromSchoolM: 501 }, ['away_from_school']],
    ['a school with no position', { distanceFromSchoolM: null }, []],
    [
      'a late report with weak GPS',
      { capturedAtMs: 0, accuracyM: 250 },
      ['late_clock', 'weak_gps'],
    ],
  ]) {
    it(`returns ${expectedBadges.join(' and ') || 'no badge'} for ${description}`, () => {
      assert.deepEqual(getReportBadges({ ...REPORT_WITHOUT_BADGES, ...changes }), expectedBadges);
    });
  }

  for (const [description, changes, expectedReason] of [
    ['a delivery after exactly 48 hours', { capturedAtMs: NOW_MS - 48 * HOUR_MS }, null],
    [
      'a delivery after more than 48 hours',
      { capturedAtMs: NOW_MS - 48 * HOUR_MS - 1 },
      'late_delivery',
    ],
    ['a capture exactly 10 minutes ahead', { capturedAtMs: NOW_MS + 10 * MINUTE_MS }, null],
    [
      'a capture more than 10 minutes ahead',
      { capturedAtMs: NOW_MS + 10 * MINUTE_MS + 1 },
      'future_capture',
    ],
    ['a clock exactly 10 minutes slow', { deviceSentAtMs: NOW_MS - 10 * MINUTE_MS }, null],
    ['a clock 11 minutes fast', { deviceSentAtMs: NOW_MS + 11 * MINUTE_MS }, 'clock_skew'],
    [
      'an immediate delivery from a clock in 1970',
      { capturedAtMs: 0, deviceSentAtMs: 0 },
      'clock_skew',
    ],
  ]) {
    it(`returns the late reason ${expectedReason} for ${description}`, () => {
      assert.equal(getLateReason({ ...REPORT_WITHOUT_BADGES, ...changes }), expectedReason);
    });
  }
});

describe('effective time', () => {
  const getEffectiveTime = (capturedAtMs) =>
    getEffectiveTimeMs({ capturedAtMs, receivedAtMs: NOW_MS });

  it('is the capture time up to 90 days before receipt', () => {
    assert.equal(getEffectiveTime(NOW_MS - 90 * DAY_MS), NOW_MS - 90 * DAY_MS);
  });

  it('is the receipt time for an older capture', () => {
    assert.equal(getEffectiveTime(NOW_MS - 90 * DAY_MS - 1), NOW_MS);
  });

  it('is the receipt time for a capture after receipt', () => {
    assert.equal(getEffectiveTime(NOW_MS + 1), NOW_MS);
  });
});

describe('teacher limits', () => {
  const listHourlyTimes = (count) =>
    Array.from({ length: count }, (_, index) => NOW_MS + (index + 1) * HOUR_MS);

  it('finds a duplicate 299 s after another report', () => {
    assert.equal(findLimitViolation(NOW_MS + 299_000, [NOW_MS]), 'duplicate_report');
  });

  it('finds a duplicate 299 s before another report', () => {
    assert.equal(findLimitViolation(NOW_MS - 299_000, [NOW_MS]), 'duplicate_report');
  });

  it('allows a report exactly 5 minutes after another', () => {
    assert.equal(findLimitViolation(NOW_MS + 300_000, [NOW_MS]), null);
  });

  it('allows the tenth report of a day', () => {
    assert.equal(findLimitViolation(NOW_MS, listHourlyTimes(9)), null);
  });

  it('rejects the eleventh report of a day', () => {
    assert.equal(findLimitViolation(NOW_MS, listHourlyTimes(10)), 'daily_limit_reached');
  });

  it('starts a new day at midnight in Bangladesh', () => {
    assert.equal(findLimitViolation(Date.parse('2027-01-10T18:30Z'), listHourlyTimes(10)), null);
  });
});

describe('evaluation average', () => {
  it('is 4.0 for 5, 4, 4, 3, 5, 4, 4, 3', () => {
    assert.equal(calculateEvaluationAverage(buildScores([5, 4, 4, 3, 5, 4, 4, 3])), 4);
  });

  it('rounds a score sum of 34 half up to 4.3', () => {
    assert.equal(calculateEvaluationAverage(buildScores([5, 5, 4, 4, 4, 4, 4, 4])), 4.3);
  });

  it('excludes the criteria that are not rated yet', () => {
    assert.equal(calculateEvaluationAverage(buildScores([5, null, 4])), 4.5);
  });
});

describe('form schemas', () => {
  const CLASS_FIELDS = {
    grade: '8',
    subject: 'mathematics',
    topic: 'Fractions',
    contentType: 'slides',
  };
  const VISIT_FIELDS = { equipmentStatus: 'working', classInProgress: false };

  it('rejects a topic of 121 characters', () => {
    assert.deepEqual(listIssues(classFieldsSchema, { ...CLASS_FIELDS, topic: 'ক'.repeat(121) }), [
      'topic validation.tooLong',
    ]);
  });

  it('reads an active count in Bangla digits', () => {
    assert.equal(
      createVisitFieldsSchema(2).parse({ ...VISIT_FIELDS, activeMmcCount: '২' }).activeMmcCount,
      2,
    );
  });

  it('rejects an active count of 3 at a school with 2 classrooms', () => {
    const issues = listIssues(createVisitFieldsSchema(2), { ...VISIT_FIELDS, activeMmcCount: 3 });
    assert.deepEqual(issues, ['activeMmcCount reports.activeCountTooHigh']);
  });

  it('names the criterion that has no score', () => {
    const issues = listIssues(evaluationFieldsSchema, {
      scores: buildScores([5, 4, 4, 3, 5, 4, 4]),
    });
    assert.deepEqual(issues, ['scores.classroomManagement validation.required']);
  });

  it('rejects a flag reason of three spaces', () => {
    assert.equal(flagReasonSchema.safeParse('   ').success, false);
  });
});

describe('report documents', () => {
  const buildVisitDocuments = (classInProgress) =>
    buildReportDocuments({
      kind: 'visit',
      reportId: 'r1',
      authorId: 'u1',
      schoolId: 's1',
      capture: { capturedAtMs: NOW_MS },
      fields: {
        activeMmcCount: 0,
        equipmentStatus: 'working',
        classInProgress,
        evaluation: { scores: {} },
      },
    });

  it('uses one id for a visit and its evaluation', () => {
    assert.deepEqual(
      buildVisitDocuments(true).map(({ path }) => path),
      ['visitReports/r1', 'evaluations/r1'],
    );
  });

  it('drops the scores when no class was in progress', () => {
    assert.deepEqual(
      buildVisitDocuments(false).map(({ path }) => path),
      ['visitReports/r1'],
    );
  });

  it('stores a missing position as null, never as 0, 0', () => {
    const { lat, lng, accuracyM } = buildVisitDocuments(false)[0].data;
    assert.deepEqual([lat, lng, accuracyM], [null, null, null]);
  });
});
