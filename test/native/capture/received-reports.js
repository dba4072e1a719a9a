import { SAMPLE_CLASS_FIELDS, SAMPLE_SCHOOL } from '../../support/outbox-fakes/sample-report.js';
import { DEFAULT_USER, NOW_MS } from '../support/records.js';

export const FLAG_FIELDS = {
  status: 'flagged',
  flagReason: 'No screen is visible',
  reviewedAtMs: NOW_MS,
};

/** Returns the record of a class report that the default teacher sent at 9:05 today. */
export function buildReceivedReport(overrides) {
  return {
    ...SAMPLE_CLASS_FIELDS,
    id: 'report-1',
    kind: 'class',
    status: 'sent',
    teacherId: DEFAULT_USER.id,
    authorName: DEFAULT_USER.name,
    capturedAtMs: NOW_MS - 3_600_000,
    badges: [],
    photoKey: `${DEFAULT_USER.id}/report-1`,
    schoolSnapshot: SAMPLE_SCHOOL,
    ...overrides,
  };
}

/** Returns the methods of a reports service that holds `reports` and filters them by status. */
export function serveReports(reports) {
  const listMatches = ({ status }) =>
    reports.filter((report) => !status || report.status === status);
  return {
    countReports: async () => reports.length,
    fetchPage: jest.fn(async (filter) => ({ items: listMatches(filter), nextCursor: null })),
    subscribeToLatest(filter, count, onData) {
      onData(listMatches(filter));
      return () => {};
    },
  };
}
