import {
  CodedError,
  formatDateKey,
  getEffectiveTimeMs,
  REPORT_KINDS,
  toRecord,
} from '../../domain/index.js';
import { requireCurrentUser, requireHeldRole } from '../authorization.js';
import { getUploadReference } from '../photos/store-photo.js';
import {
  indexContributions,
  listContributionReferences,
  writeStatsChange,
} from '../stats/contribution-store.js';
import { includeReports } from '../stats/contributions.js';
import { checkEligibility } from './eligibility.js';
import { getReportReference, isReceived } from './report-store.js';
import { getActivityReference, writeLastReport, writeLastVisit } from './school-activity.js';
import { buildServerFields } from './server-fields.js';
import { checkLimits, listLimitReferences, writeRedatedCapture } from './teacher-limits.js';
import { validateEvaluation, validateReportFields } from './validate-fields.js';

// Reports of one school that arrive together abort each other, and may need more than the SDK's 5.
const TRANSACTION_OPTIONS = { maxAttempts: 8 };

/**
 * Receives a report whose photo and documents the phone has already written, and returns its
 * receipt. One transaction stores the report, its evaluation and its statistics, or none of them.
 * A repeated call returns the stored receipt and writes nothing. `caller` needs only its `id` and
 * `claimsVersion`: the transaction reads the user document.
 */
export async function submitReport({ db, clock }, caller, { kind, reportId, deviceSentAtMs }) {
  const request = { kind, reportId, deviceSentAtMs, receivedAtMs: clock.now() };

  const { status, receivedAtMs, dateKey, badges } = await db.runTransaction(async (transaction) => {
    const { author, ...submission } = await readSubmission(db, transaction, caller, request);
    if (isReceived(submission.report)) return submission.report;
    return receiveReport(db, transaction, { ...request, author }, validateSubmission(submission));
  }, TRANSACTION_OPTIONS);
  return { reportId, status, receivedAtMs, dateKey, badges };
}

function getEvaluationReference(db, reportId) {
  return db.collection('evaluations').doc(reportId);
}

async function readSubmission(db, transaction, caller, { kind, reportId }) {
  const [userSnapshot, reportSnapshot, uploadSnapshot, evaluationSnapshot] =
    await transaction.getAll(
      db.collection('users').doc(caller.id),
      getReportReference(db, { kind, reportId }),
      getUploadReference(db, caller.id, reportId),
      ...(kind === 'visit' ? [getEvaluationReference(db, reportId)] : []),
    );
  const author = requireCurrentUser(userSnapshot, caller);
  requireHeldRole(author, [REPORT_KINDS[kind].authorRole]);
  if (!reportSnapshot.exists) {
    throw new CodedError('report_missing', `${reportSnapshot.ref.path} does not exist.`);
  }
  if (reportSnapshot.get(REPORT_KINDS[kind].authorField) !== author.id) {
    throw new CodedError('forbidden', `Report ${reportId} belongs to another user.`);
  }
  return {
    author,
    report: { ...toRecord(reportSnapshot), kind },
    reportData: reportSnapshot.data(),
    evaluationData: evaluationSnapshot?.data(),
    hasPhoto: uploadSnapshot.exists,
  };
}

function validateSubmission({ report, reportData, evaluationData, hasPhoto }) {
  validateReportFields(report.kind, reportData);
  const needsEvaluation = report.kind === 'visit' && report.classInProgress;
  if (needsEvaluation) validateEvaluation(evaluationData, report);
  if (!hasPhoto) {
    throw new CodedError('photo_missing', `Report ${report.id} has no uploaded photo.`);
  }
  return {
    report,
    evaluation: needsEvaluation ? evaluationData : null,
    hasUnusedEvaluation: !needsEvaluation && evaluationData !== undefined,
  };
}

async function readSchoolState(db, transaction, { author, receivedAtMs }, report) {
  const { schoolId, capturedAtMs } = report;
  const dateKey = formatDateKey(getEffectiveTimeMs({ capturedAtMs, receivedAtMs }));
  const contributionReferences = listContributionReferences(db, [{ schoolId, dateKey }]);
  // `getAll` fetches a document once, however often it is listed.
  const [schoolSnapshot, activitySnapshot, ...snapshots] = await transaction.getAll(
    db.collection('schools').doc(schoolId),
    getActivityReference(db, schoolId),
    ...contributionReferences,
    ...(report.kind === 'class' ? listLimitReferences(db, author, report) : []),
  );
  if (!schoolSnapshot.exists) {
    throw new CodedError('report_school_unknown', `No school has the id ${schoolId}.`);
  }
  return {
    school: toRecord(schoolSnapshot),
    activity: toRecord(activitySnapshot),
    contributions: indexContributions(snapshots.slice(0, contributionReferences.length)),
    limitSnapshots: snapshots.slice(contributionReferences.length),
  };
}

async function receiveReport(
  db,
  transaction,
  request,
  { report, evaluation, hasUnusedEvaluation },
) {
  const { school, activity, contributions, limitSnapshots } = await readSchoolState(
    db,
    transaction,
    request,
    report,
  );
  const mmcCount = checkEligibility({ ...request, report, school });
  if (report.kind === 'class') checkLimits(report, limitSnapshots);

  const serverFields = buildServerFields({
    ...request,
    report,
    evaluation,
    school: { ...school, mmcCount },
  });
  const receivedReport = { ...report, ...serverFields, receivedAtMs: request.receivedAtMs };
  transaction.update(getReportReference(db, request), serverFields);
  transaction.update(getUploadReference(db, request.author.id, report.id), { isReceived: true });
  writeStatsChange(db, transaction, contributions, includeReports(contributions, [receivedReport]));

  if (report.kind === 'class') {
    writeLastReport(db, transaction, { report: receivedReport, activity });
    writeRedatedCapture(db, transaction, receivedReport);
  } else {
    writeLastVisit(db, transaction, { report: receivedReport, evaluation, school });
  }
  if (evaluation) {
    const { evaluationAverage: average, areaPath, receivedAt } = serverFields;
    transaction.update(getEvaluationReference(db, report.id), { average, areaPath, receivedAt });
  }
  // The nightly clean-up finds evaluations only through unreceived visits.
  if (hasUnusedEvaluation) transaction.delete(getEvaluationReference(db, report.id));
  return receivedReport;
}
