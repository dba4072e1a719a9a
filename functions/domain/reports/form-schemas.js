import { getSubject, listGrades } from '../curriculum/index.js';
import { optionalText, requiredText, wholeNumber } from '../field-schemas.js';
import { z } from '../zod.js';
import { EVALUATION_CRITERIA, SCORE_RANGE } from './evaluation.js';
import { CONTENT_TYPES, EQUIPMENT_STATUSES, TEXT_LIMITS } from './vocabulary.js';

const REQUIRED_MESSAGE = 'validation.required';

/** Any grade is valid, because a school's level can change while a report is queued. */
export const classFieldsSchema = z.object({
  grade: z.enum(listGrades('combined'), REQUIRED_MESSAGE),
  subject: z.string(REQUIRED_MESSAGE).refine((id) => getSubject(id) !== null, REQUIRED_MESSAGE),
  topic: requiredText(TEXT_LIMITS.topic),
  contentType: z.enum(CONTENT_TYPES, REQUIRED_MESSAGE),
  note: optionalText(TEXT_LIMITS.note),
});

/** Returns the schema of a visit to a school with `mmcCount` registered classrooms. */
export function createVisitFieldsSchema(mmcCount) {
  return z.object({
    activeMmcCount: wholeNumber({
      min: 0,
      max: mmcCount,
      maxMessage: 'reports.activeCountTooHigh',
    }),
    equipmentStatus: z.enum(EQUIPMENT_STATUSES, REQUIRED_MESSAGE),
    classInProgress: z.boolean(REQUIRED_MESSAGE),
    note: optionalText(TEXT_LIMITS.note),
  });
}

export const evaluationFieldsSchema = z.object({
  scores: z.object(
    Object.fromEntries(
      EVALUATION_CRITERIA.map((criterion) => [criterion, wholeNumber(SCORE_RANGE)]),
    ),
  ),
  strengths: optionalText(TEXT_LIMITS.evaluationText),
  suggestions: optionalText(TEXT_LIMITS.evaluationText),
  comment: optionalText(TEXT_LIMITS.evaluationText),
});

export const flagReasonSchema = requiredText(TEXT_LIMITS.flagReason);
