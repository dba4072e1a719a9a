import { DAY_MS, listGrades, listSubjects } from '@pathchitra/functions/domain';

const MAX_RECENT_CLASS_COUNT = 6;

/** Returns whether the curriculum has the subject with id `subject` in `grade`. */
export function isSubjectOfGrade(subject, grade) {
  return listSubjects(grade).some(({ id }) => id === subject);
}

/**
 * Lists the latest distinct classes of `reports` that a school of `level` teaches, each as
 * `{ grade, subject, contentType }` with the content type that it last had. Timetables repeat, so
 * the class last reported nearest to the time of day of `capturedAtMs` comes first.
 */
export function listRecentClasses(reports, { level, capturedAtMs }) {
  const grades = listGrades(level);
  const latestFirst = reports
    .filter(({ grade, subject }) => grades.includes(grade) && isSubjectOfGrade(subject, grade))
    .sort((left, right) => right.capturedAtMs - left.capturedAtMs);

  function getTimeOfDayGapMs(report) {
    const gapMs = Math.abs(capturedAtMs - report.capturedAtMs) % DAY_MS;
    return Math.min(gapMs, DAY_MS - gapMs);
  }

  return latestFirst
    .filter((report) => latestFirst.find((other) => isSameClass(other, report)) === report)
    .slice(0, MAX_RECENT_CLASS_COUNT)
    .sort((left, right) => getTimeOfDayGapMs(left) - getTimeOfDayGapMs(right))
    .map(({ grade, subject, contentType }) => ({ grade, subject, contentType }));
}

/** Returns whether two reports or sets of form values have the same grade and subject. */
export function isSameClass(left, right) {
  return left.grade === right.grade && left.subject === right.subject;
}
