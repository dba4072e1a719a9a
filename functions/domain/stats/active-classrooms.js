/** Tells whether a report counts toward the active classrooms and the average score. */
export function isReportCounted({ status = 'sent' }) {
  return status === 'sent' || status === 'accepted';
}

/**
 * Reduces one school's reports of one day to the two numbers that its active count comes from.
 * They are stored uncapped, because a later report can change the cap of a week or a month.
 */
export function measureDayActivity({ classReports, visitReports }) {
  const slots = (classReports ?? [])
    .filter(isReportCounted)
    .map(({ grade, subject }) => `${grade}/${subject}`);
  const visitCounts = (visitReports ?? [])
    .filter(isReportCounted)
    .map((visit) => visit.activeMmcCount);
  return { slotCount: new Set(slots).size, visitActiveCount: Math.max(0, ...visitCounts) };
}

/** Returns the active classrooms for a result of `measureDayActivity`. */
export function calculateActiveCount({ slotCount = 0, visitActiveCount = 0 }, mmcCount) {
  return Math.max(Math.min(slotCount, mmcCount), visitActiveCount);
}

/** Returns one school's count of active classrooms for one day. */
export function countActiveClassrooms({ mmcCount, ...reports }) {
  return calculateActiveCount(measureDayActivity(reports), mmcCount);
}
