import { MINUTE_MS } from '@pathchitra/functions/domain';

import { SAMPLE_SCHOOL } from '../../support/outbox-fakes/sample-report.js';
import { buildReceivedReport } from '../capture/received-reports.js';
import { buildScores } from '../support/records.js';

export const EVALUATION = {
  scores: buildScores([5, 4, 4, 3, 5, 4, 4, 3]),
  average: 4,
  strengths: 'Clear slides',
  suggestions: '',
  comment: null,
};

/** Returns an unreviewed class report that was taken 20 m from its school and sent at once. */
export function buildClassReport(overrides) {
  const report = buildReceivedReport();
  const receivedAtMs = report.capturedAtMs + MINUTE_MS;
  return {
    ...report,
    receivedAtMs,
    deviceSentAtMs: receivedAtMs,
    schoolId: SAMPLE_SCHOOL.id,
    lat: 23.85831,
    lng: 90.26672,
    accuracyM: 8,
    distanceFromSchoolM: 20,
    reviewHistory: [],
    ...overrides,
  };
}

/** Returns a visit without a class, to a school that has no position. */
export function buildVisitReport(overrides) {
  return buildClassReport({
    kind: 'visit',
    activeMmcCount: 1,
    equipmentStatus: 'working',
    classInProgress: false,
    distanceFromSchoolM: null,
    schoolSnapshot: { ...SAMPLE_SCHOOL, lat: null, lng: null },
    ...overrides,
  });
}

/** Returns a mock `reviewReports` that resolves to one result for each of `outcomes`. */
export function createReviewReportsFake(...outcomes) {
  const results = outcomes.map((outcome) => ({
    outcome,
    status: 'flagged',
    reviewerName: 'Selina Akter',
  }));
  return jest.fn(async () => ({ results }));
}
