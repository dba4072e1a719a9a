// The limits need a teacher's other capture times. A school's day contribution already lists them,
// so the check costs no query and no write, and its lock orders one teacher's parallel requests.
// The exception is a report that a wrong clock moved to its receipt date: its time is also kept in
// `redatedCaptures`, under its capture date.
import { FieldValue } from 'firebase-admin/firestore';

import {
  CodedError,
  findLimitViolation,
  FORMAT_VERSION,
  formatDateKey,
  getDateKeyStartMs,
  listLimitDateKeys,
} from '../../domain/index.js';
import { listContributionReferences } from '../stats/contribution-store.js';

function getRedatedCapturesReference(db, teacherId, dateKey) {
  return db.collection('redatedCaptures').doc(`${teacherId}_${dateKey}`);
}

/** Lists the documents that hold every capture time that can limit a class report. */
export function listLimitReferences(db, teacher, report) {
  const dateKeys = listLimitDateKeys(report.capturedAtMs);
  const startMs = getDateKeyStartMs(dateKeys[0]);
  const assignments = [
    teacher,
    ...teacher.assignmentHistory.filter(({ endedAtMs }) => endedAtMs >= startMs),
  ];
  const schoolDates = assignments
    .filter(({ schoolId }) => schoolId)
    .flatMap(({ schoolId }) => dateKeys.map((dateKey) => ({ schoolId, dateKey })));
  return [
    ...listContributionReferences(db, schoolDates, ['day']),
    ...dateKeys.map((dateKey) => getRedatedCapturesReference(db, teacher.id, dateKey)),
  ];
}

/** Throws `duplicate_report` or `daily_limit_reached`, given the snapshots of those documents. */
export function checkLimits({ teacherId, capturedAtMs }, snapshots) {
  const otherTimesMs = snapshots.flatMap((snapshot) => listCaptureTimes(snapshot, teacherId));
  const violation = findLimitViolation(capturedAtMs, [...new Set(otherTimesMs)]);
  if (violation) {
    const capturedAt = new Date(capturedAtMs).toISOString();
    throw new CodedError(
      violation,
      `capturedAt ${capturedAt} violates the teacher's ${violation} rule.`,
    );
  }
}

function listCaptureTimes(snapshot, teacherId) {
  const { entries = {}, capturedAtMsList = [] } = snapshot.data() ?? {};
  const ownEntries = Object.values(entries).filter((entry) => entry.teacherId === teacherId);
  return [...capturedAtMsList, ...ownEntries.map((entry) => entry.capturedAtMs)];
}

/** Keeps the capture time of a received class report that is not counted on its capture date. */
export function writeRedatedCapture(db, transaction, { teacherId, capturedAtMs, dateKey }) {
  const captureDateKey = formatDateKey(capturedAtMs);
  if (captureDateKey === dateKey) return;
  transaction.set(
    getRedatedCapturesReference(db, teacherId, captureDateKey),
    { formatVersion: FORMAT_VERSION, capturedAtMsList: FieldValue.arrayUnion(capturedAtMs) },
    { merge: true },
  );
}
