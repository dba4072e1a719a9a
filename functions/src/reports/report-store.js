import { CodedError, isInAreas, REPORT_KINDS, toRecord } from '../../domain/index.js';

/** Returns the document of a class report or a visit. */
export function getReportReference(db, { kind, reportId }) {
  return db.collection(REPORT_KINDS[kind].collection).doc(reportId);
}

/** Tells whether `submitReport` has received a report record. Clients cannot write `status`. */
export function isReceived(report) {
  return Boolean(report?.status);
}

/** Returns the record of a received report in the reviewer's areas, with its `kind`. */
export function toReviewableReport(snapshot, kind, reviewer) {
  const report = toRecord(snapshot);
  if (!isReceived(report)) {
    throw new CodedError('not_found', `No ${kind} report ${snapshot.id} is received.`);
  }
  if (!isInAreas(report, reviewer.areaIds)) {
    throw new CodedError('forbidden', `Report ${report.id} is outside the caller's areaIds.`);
  }
  return { ...report, kind };
}
