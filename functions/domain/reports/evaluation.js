export const EVALUATION_CRITERIA = [
  'lessonPlanning',
  'contentRelevance',
  'teacherMadeContent',
  'studentEngagement',
  'interaction',
  'timeUse',
  'equipmentHandling',
  'classroomManagement',
];

export const SCORE_RANGE = { min: 1, max: 5 };

/** Returns the total of a criterion map. */
export function sumScores(scores) {
  return Object.values(scores).reduce((sum, score) => sum + score, 0);
}

/**
 * Returns `scoreSum / scoreCount` rounded half up to one decimal, or null without scores.
 * Multiplying before dividing keeps an exact half exact in floating point.
 */
export function calculateMeanScore(scoreSum, scoreCount) {
  return scoreCount === 0 ? null : Math.round((scoreSum * 10) / scoreCount) / 10;
}

/** Returns the mean of a criterion map to one decimal. Unrated criteria are left out. */
export function calculateEvaluationAverage(scores) {
  const ratedScores = Object.values(scores).filter(Number.isFinite);
  return calculateMeanScore(sumScores(ratedScores), ratedScores.length);
}
