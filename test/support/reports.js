import { randomUUID } from 'node:crypto';

import { listGrades, REPORT_KINDS } from '@pathchitra/functions/domain';

import { drawClassroomPicture } from '../../dev/seed/classroom-picture.js';
import { sendReport } from '../../dev/seed/send-report.js';
import { reviewReports } from '../../functions/src/reports/review-reports.js';
import { fetchStoredRecord } from './factories.js';
import { buildScores } from './scores.js';
import { serverContext } from './server.js';

let photoPromise;

/** Returns a small JPEG that the server accepts. */
export function getTestPhoto() {
  photoPromise ??= drawClassroomPicture({ width: 320 });
  return photoPromise;
}

/** Returns the epoch milliseconds of a Bangladesh time such as `2027-01-10 10:05`. */
export function parseLocalTime(text) {
  return Date.parse(`${text.replace(' ', 'T')}+06:00`);
}

/** Returns evaluation fields whose scores are `scoreList`, in the order of the criteria. */
export function buildEvaluation(scoreList = [5, 4, 4, 3, 5, 4, 4, 3]) {
  return {
    scores: buildScores(scoreList),
    strengths: 'Clear slides',
    suggestions: 'Ask more questions',
    comment: null,
  };
}

function buildDefaultFields(kind, school) {
  return kind === 'class'
    ? {
        grade: listGrades(school.level)[0],
        subject: 'english',
        topic: 'Tenses',
        contentType: 'slides',
        note: null,
      }
    : {
        activeMmcCount: 1,
        equipmentStatus: 'working',
        classInProgress: true,
        note: null,
        evaluation: buildEvaluation(),
      };
}

/** Returns the input of `buildReportDocuments` for a valid report that is captured at `school`. */
export function buildReport({
  kind,
  author,
  school,
  reportId = randomUUID(),
  capturedAtMs = Date.now(),
  capture,
  fields,
}) {
  const position = { lat: school.lat ?? 23.8583, lng: school.lng ?? 90.2667, accuracyM: 8 };
  return {
    kind,
    reportId,
    authorId: author.id,
    schoolId: school.id,
    capture: { capturedAtMs, ...position, mockLocation: false, ...capture },
    fields: { ...buildDefaultFields(kind, school), ...fields },
  };
}

/** Returns the stored record of a report, with its `kind` and `reportId`. */
export async function fetchReport({ kind, reportId }) {
  return { ...(await fetchStoredRecord(REPORT_KINDS[kind].collection, reportId)), kind, reportId };
}

async function sendTestReport({ receivedAtMs, deviceSentAtMs, ...options }) {
  const report = buildReport(options);
  const photo = await getTestPhoto();
  await sendReport({
    ...report,
    author: options.author,
    photo,
    receivedAtMs: receivedAtMs ?? Date.now(),
    deviceSentAtMs,
  });
  return fetchReport(report);
}

/**
 * Sends a class report with a photo in this process, and returns its record. Options: `teacher`,
 * `school`, `reportId`, `capturedAtMs`, `receivedAtMs`, `deviceSentAtMs`, `capture` and `fields`.
 */
export function sendClassReport({ teacher, ...options }) {
  return sendTestReport({ kind: 'class', author: teacher, ...options });
}

/** Sends an `officer`'s visit, by default with an evaluation that averages 4.0. */
export function sendVisitReport({ officer, ...options }) {
  return sendTestReport({ kind: 'visit', author: officer, ...options });
}

/** Accepts or flags a report in this process, and returns its new record. */
export async function reviewReport({ reviewer, report, status, reason = 'No class is visible' }) {
  const { kind, reportId, reviewHistory } = await fetchReport(report);
  const reports = [{ kind, reportId, expectedReviewCount: reviewHistory.length }];
  await reviewReports(serverContext, reviewer, { reports, status, reason });
  return fetchReport(report);
}
