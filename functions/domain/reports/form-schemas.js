import { getSubject, listGrades } from '../curriculum/index.js';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createIntegerSchema,
} from '../field-schemas.js';
import { z } from '../zod.js';
import { EVALUATION_CRITERIA, SCORE_RANGE } from './evaluation.js';
import { CONTENT_TYPES, EQUIPMENT_STATUSES, TEXT_LIMITS } from './vocabulary.js';

const REQUIRED_MESSAGE = 'validation.required';

/** Any grade is valid, because a school's level can change while a report is queued. */
export const classFieldsSchema = z.object({
  grade: z.enum(listGrades('combined'), REQUIRED_MESSAGE),
  subject: z.string(REQUIRED_MESSAGE).refine((id) => getSubject(id) !== null, REQUIRED_MESSAGE),
  topic: createRequiredTextSchema(TEXT_LIMITS.topic),
  contentType: z.enum(CONTENT_TYPES, REQUIRED_MESSAGE),
  note: createOptionalTextSchema(TEXT_LIMITS.note),
});

/** Returns the schema of a visit to a school with `mmcCount` registered classrooms. */
export function createVisitFieldsSchema(mmcCount) {
  return z.object({
    activeMmcCount: createIntegerSchema({
      min: 0,
      max: mmcCount,
      maxMessage: 'reports.activeCountTooHigh',
    }),
    equipmentStatus: z.enum(EQUIPMENT_STATUSES, REQUIRED_MESSAGE),
    classInProgress: z.boolean(REQUIRED_MESSAGE),
    note: createOptionalTextSchema(TEXT_LIMITS.note),
  });
}

export const evaluationFieldsSchema = z.object({
  scores: z.object(
    Object.fromEntries(
      EVALUATION_CRITERIA.map((criterion) => [criterion, createIntegerSchema(SCORE_RANGE)]),
    ),
  ),
  strengths: createOptionalTextSchema(TEXT_LIMITS.evaluationText),
  suggestions: createOptionalTextSchema(TEXT_LIMITS.evaluationText),
  comment: createOptionalTextSchema(TEXT_LIMITS.evaluationText),
});

export const flagReasonSchema = createRequiredTextSchema(TEXT_LIMITS.flagReason);
