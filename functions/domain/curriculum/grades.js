const GRADE_RANGES = {
  primary: [1, 5],
  secondary: [6, 10],
  higher_secondary: [11, 12],
  combined: [1, 12],
};

/**
 * Lists the grades that a school teaches, in ascending order.
 * @param {string} level One of `SCHOOL_LEVELS`.
 * @returns {string[]} Grades from '1' to '12'.
 */
export function listGrades(level) {
  if (!Object.hasOwn(GRADE_RANGES, level)) {
    throw new RangeError(
      `level must be one of ${Object.keys(GRADE_RANGES).join(', ')}; received ${level}`,
    );
  }
  const [firstGrade, lastGrade] = GRADE_RANGES[level];
  return Array.from({ length: lastGrade - firstGrade + 1 }, (_, index) =>
    String(firstGrade + index),
  );
}
