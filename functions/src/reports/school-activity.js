// Reports arrive in any order, so each time here only moves forward. It is the effective time, so
// that a `capturedAt` in the future cannot make a school without reports look active.
import { FieldValue } from 'firebase-admin/firestore';

import { getEffectiveTimeMs } from '../../domain/index.js';

/** Returns the document that holds a school's `lastReportAt` and `lastVisit`. */
export function getActivityReference(db, schoolId) {
  return db.collection('schoolActivity').doc(schoolId);
}

/** Moves `lastReportAt`. `updatedAt` stays, so officers do not download the school again. */
export function writeLastReport(db, transaction, { report, activity }) {
  const reportTimeMs = getEffectiveTimeMs(report);
  if (activity.lastReportAtMs !== null && activity.lastReportAtMs >= reportTimeMs) return;
  transaction.update(getActivityReference(db, report.schoolId), {
    lastReportAt: new Date(reportTimeMs),
  });
}

/** Moves the school's `lastVisitAt`, and keeps the visit's findings for the next officer. */
export function writeLastVisit(db, transaction, { report, evaluation, school }) {
  const visitTimeMs = getEffectiveTimeMs(report);
  if (school.lastVisitAtMs !== null && school.lastVisitAtMs > visitTimeMs) return;

  const updatedAt = FieldValue.serverTimestamp();
  transaction.update(db.collection('schools').doc(school.id), {
    lastVisitAt: new Date(visitTimeMs),
    updatedAt,
  });
  transaction.update(getActivityReference(db, school.id), {
    lastVisit: {
      visitId: report.id,
      capturedAt: new Date(visitTimeMs),
      officerName: report.authorName,
      activeMmcCount: report.activeMmcCount,
      equipmentStatus: report.equipmentStatus,
      classInProgress: report.classInProgress,
      note: report.note,
      average: report.evaluationAverage,
      strengths: evaluation?.strengths ?? null,
      suggestions: evaluation?.suggestions ?? null,
    },
    updatedAt,
  });
}
