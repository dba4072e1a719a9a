import { listGrades, listSubjects } from '@pathchitra/functions/domain';

const MAX_RECENT_CLASS_COUNT = 6;

/** Returns whether the curriculum has the subject with id `subject` in `grade`. */
export function isSubjectOfGrade(subject, grade) {
  return listSubjects(grade).some(({ id }) => id === subject);
}

/**
 * Lists the distinct classes of `reports` that a school of `level` teaches, from the latest, each
 * as `{ grade, subject, contentType }` with the content type that it last had.
 */
export function listRecentClasses(reports, level) {
  const grades = listGrades(level);
  return reports
    .filter(({ grade, subject }) => grades.includes(grade) && isSubjectOfGrade(subject, grade))
    .sort((left, right) => right.capturedAtMs - left.capturedAtMs)
    .filter(
      (report, index, sortedReports) =>
        sortedReports.findIndex((other) => isSameClass(other, report)) === index,
    )
    .slice(0, MAX_RECENT_CLASS_COUNT)
    .map(({ grade, subject, contentType }) => ({ grade, subject, contentType }));
}

/** Returns whether two reports or sets of form values have the same grade and subject. */
export function isSameClass(left, right) {
  return left.grade === right.grade && left.subject === right.subject;
}
