// The rules check only the field list, and the server never rewrites a client field. So a stored
// value must be valid as it is: a number, not digits, and text that fits before trimming.
import { Timestamp } from 'firebase-admin/firestore';

import {
  classFieldsSchema,
  CodedError,
  createVisitFieldsSchema,
  EVALUATION_CRITERIA,
  FORMAT_VERSION,
  idSchema,
  SCORE_RANGE,
  TEXT_LIMITS,
  z,
} from '../../domain/index.js';
import { parseInput } from '../input.js';

// Any time that a phone's clock can show is accepted, and gets a badge if it is wrong.
export const deviceTimeSchema = z.number().min(Date.UTC(1900, 0)).max(Date.UTC(3000, 0));

const scoreSchema = z.int().min(SCORE_RANGE.min).max(SCORE_RANGE.max);

function createStoredTextSchema(maxLength) {
  return z.string().max(maxLength).nullable();
}

const COMMON_SHAPE = {
  formatVersion: z.int().min(1).max(FORMAT_VERSION),
  schoolId: idSchema,
  note: createStoredTextSchema(TEXT_LIMITS.note),
  capturedAt: z
    .instanceof(Timestamp)
    .refine((time) => deviceTimeSchema.safeParse(time.toMillis()).success),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  accuracyM: z.number().min(0).nullable(),
  mockLocation: z.boolean(),
};

function isPositionCompleteOrAbsent({ lat, lng, accuracyM }) {
  return new Set([lat, lng, accuracyM].map((value) => value === null)).size === 1;
}

function createReportSchema(formSchema, storedShape) {
  return formSchema
    .extend({ ...COMMON_SHAPE, ...storedShape })
    .refine(isPositionCompleteOrAbsent, { path: ['accuracyM'] });
}

const REPORT_SCHEMAS = {
  class: createReportSchema(classFieldsSchema, {
    topic: z.string().max(TEXT_LIMITS.topic).pipe(classFieldsSchema.shape.topic),
  }),
  // The upper limit of `activeMmcCount` depends on the school, and is checked in eligibility.js.
  visit: createReportSchema(createVisitFieldsSchema(Infinity), { activeMmcCount: z.int().min(0) }),
};

const evaluationSchema = z.object({
  formatVersion: COMMON_SHAPE.formatVersion,
  scores: z.record(z.enum(EVALUATION_CRITERIA), scoreSchema),
  strengths: createStoredTextSchema(TEXT_LIMITS.evaluationText),
  suggestions: createStoredTextSchema(TEXT_LIMITS.evaluationText),
  comment: createStoredTextSchema(TEXT_LIMITS.evaluationText),
});

/** Throws `invalid_report`, naming the fields, unless a report document's data is valid. */
export function validateReportFields(kind, data) {
  validateDocument(REPORT_SCHEMAS[kind], data);
}

/** Throws unless `data` is a complete evaluation that belongs to the `visit` record. */
export function validateEvaluation(data, visit) {
  if (data?.officerId !== visit.officerId || data.visitId !== visit.id) {
    throw new CodedError(
      'evaluation_missing',
      `classInProgress is true, but visit ${visit.id} has no evaluation.`,
    );
  }
  const unratedCriteria = EVALUATION_CRITERIA.filter(
    (criterion) => (data.scores?.[criterion] ?? null) === null,
  );
  if (unratedCriteria.length > 0) {
    throw new CodedError('evaluation_incomplete', `scores lacks: ${unratedCriteria.join(', ')}.`);
  }
  const invalidCriteria = EVALUATION_CRITERIA.filter(
    (criterion) => !scoreSchema.safeParse(data.scores[criterion]).success,
  );
  if (invalidCriteria.length > 0) {
    const { min, max } = SCORE_RANGE;
    throw new CodedError(
      'score_out_of_range',
      `Not an integer from ${min} to ${max}: ${invalidCriteria.join(', ')}.`,
    );
  }
  validateDocument(evaluationSchema, data);
}

function validateDocument(schema, data) {
  try {
    parseInput(schema, data);
  } catch (error) {
    if (!(error instanceof CodedError)) throw error;
    throw new CodedError('invalid_report', error.message, error.details);
  }
}
