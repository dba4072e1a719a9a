import { CodedError, getEffectiveTimeMs, isInAreas, REPORT_KINDS } from '../../domain/index.js';

/**
 * Checks that the author could report for the school at capture, or can at receipt, because
 * either may change while a report is queued. Returns the school's `mmcCount` at that time.
 */
export function checkEligibility({ report, author, school, receivedAtMs }) {
  const captureTimeMs = getEffectiveTimeMs({ capturedAtMs: report.capturedAtMs, receivedAtMs });
  const stateAtCapture = {
    assignment: findPastVersion(author.assignmentHistory, captureTimeMs) ?? author,
    mmcCount: (findPastVersion(school.mmcCountHistory, captureTimeMs) ?? school).mmcCount,
    isClosed: school.closedAtMs !== null && school.closedAtMs <= captureTimeMs,
  };
  const stateAtReceipt = {
    assignment: author,
    mmcCount: school.mmcCount,
    isClosed: school.closedAtMs !== null,
  };

  const errorAtCapture = findError(report, school, stateAtCapture);
  if (!errorAtCapture) return stateAtCapture.mmcCount;
  if (!findError(report, school, stateAtReceipt)) return stateAtReceipt.mmcCount;
  throw errorAtCapture;
}

/** Returns the entry that was in force at `timeMs`, or undefined if the current value was. */
function findPastVersion(history, timeMs) {
  return history
    .toSorted((first, second) => first.endedAtMs - second.endedAtMs)
    .find(({ endedAtMs }) => endedAtMs > timeMs);
}

function findError(report, school, { assignment, mmcCount, isClosed }) {
  const hasRole = assignment.role === REPORT_KINDS[report.kind].authorRole;
  if (report.kind === 'class' && !(hasRole && assignment.schoolId === school.id)) {
    return new CodedError('wrong_school', `schoolId ${school.id} is not the teacher's school.`);
  }
  if (report.kind === 'visit' && !(hasRole && isInAreas(school, assignment.areaIds))) {
    return new CodedError(
      'school_outside_areas',
      `schoolId ${school.id} is outside the officer's areaIds.`,
    );
  }
  if (isClosed) return new CodedError('report_school_closed', `School ${school.id} is closed.`);
  if (report.kind === 'visit' && report.activeMmcCount > mmcCount) {
    const message = `activeMmcCount ${report.activeMmcCount} is over mmcCount ${mmcCount}.`;
    return new CodedError('active_count_too_high', message, { mmcCount });
  }
  return null;
}
