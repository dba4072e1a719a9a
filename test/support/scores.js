import { EVALUATION_CRITERIA } from '@pathchitra/functions/domain';

/** Gives the scores of `scoreList` to the criteria in order. Further criteria are left out. */
export function buildScores(scoreList) {
  return Object.fromEntries(scoreList.map((score, index) => [EVALUATION_CRITERIA[index], score]));
}
