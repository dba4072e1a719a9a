// A contribution is one school's share of one period's statistics, as stored in
// `schoolPeriodStats`. This module is pure; contribution-store.js does the I/O.
import {
  calculateActiveCount,
  FORMAT_VERSION,
  getPeriodKey,
  isReportCounted,
  measureDayActivity,
  PERIOD_TYPES,
  sumStatValues,
} from '../../domain/index.js';

/** Returns the id of the contribution that holds a school's date. */
export function getContributionId({ schoolId, dateKey }, periodType) {
  return `${schoolId}_${getPeriodKey(periodType, dateKey)}`;
}

/**
 * Returns a copy of `contributionsById` that includes `reports`, which are received report records
 * with their `kind`. A report that is already included replaces itself, so a review takes the same
 * path as a receipt, and the result does not depend on the order of the reports.
 */
export function includeReports(contributionsById, reports) {
  const nextById = new Map(contributionsById);
  for (const report of reports) {
    const entries = {
      ...nextById.get(getContributionId(report, 'day'))?.entries,
      [`${report.kind}_${report.id}`]: buildEntry(report),
    };
    const daySummary = summarizeDay(Object.values(entries));
    for (const periodType of PERIOD_TYPES) {
      const id = getContributionId(report, periodType);
      const contribution = includeDay(nextById.get(id), { periodType, report, daySummary });
      nextById.set(id, periodType === 'day' ? { ...contribution, entries } : contribution);
    }
  }
  return nextById;
}

function buildEntry(report) {
  const { kind, status, teacherId, capturedAtMs, grade, subject, activeMmcCount, scoreSum } =
    report;
  return kind === 'class'
    ? { kind, status, teacherId, capturedAtMs, grade, subject }
    : { kind, status, activeMmcCount, scoreSum };
}

function summarizeDay(entries) {
  const classReports = entries.filter(({ kind }) => kind === 'class');
  const visitReports = entries.filter(({ kind }) => kind === 'visit');
  const evaluations = visitReports.filter(
    (visit) => isReportCounted(visit) && visit.scoreSum !== null,
  );
  const countFlagged = (reports) => reports.filter(({ status }) => status === 'flagged').length;
  const summary = {
    ...measureDayActivity({ classReports, visitReports }),
    classReports: classReports.length,
    flaggedClassReports: countFlagged(classReports),
    visits: visitReports.length,
    flaggedVisits: countFlagged(visitReports),
    scoreSum: evaluations.reduce((sum, { scoreSum }) => sum + scoreSum, 0),
    evaluationCount: evaluations.length,
  };
  // Zeros are left out because a monthly report downloads every school's month.
  return Object.fromEntries(Object.entries(summary).filter(([, value]) => value !== 0));
}

function includeDay(contribution, { periodType, report, daySummary }) {
  const isLatest = !contribution || isCapturedAfter(report, contribution.latestReport);
  const schoolFields = isLatest ? buildSchoolFields(report) : contribution;
  const days = { ...contribution?.days, [report.dateKey]: daySummary };
  return {
    ...schoolFields,
    formatVersion: FORMAT_VERSION,
    periodType,
    periodKey: getPeriodKey(periodType, report.dateKey),
    days,
    values: calculatePeriodValues(Object.values(days), schoolFields.mmcCount),
  };
}

// The id breaks a tie, so that the order of arrival never matters.
function isCapturedAfter(report, otherReport) {
  if (report.capturedAtMs === otherReport.capturedAtMs) return report.id > otherReport.id;
  return report.capturedAtMs > otherReport.capturedAtMs;
}

function buildSchoolFields(report) {
  const { id, capturedAtMs, schoolId, areaPath, districtId, upazilaId } = report;
  const { level, mmcCount } = report.schoolSnapshot;
  return {
    schoolId,
    areaPath,
    districtId,
    upazilaId,
    level,
    mmcCount,
    latestReport: { id, capturedAtMs },
  };
}

function calculatePeriodValues(daySummaries, mmcCount) {
  const activeCounts = daySummaries.map((summary) => calculateActiveCount(summary, mmcCount));
  return {
    ...sumStatValues(daySummaries),
    activeMmc: Math.max(...activeCounts),
    activeMmcDaySum: activeCounts.reduce((sum, count) => sum + count),
  };
}
