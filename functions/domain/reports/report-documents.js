import { FORMAT_VERSION } from '../records.js';
import { REPORT_KINDS } from './vocabulary.js';

const FORM_FIELD_NAMES = {
  class: ['grade', 'subject', 'topic', 'contentType', 'note'],
  visit: ['activeMmcCount', 'equipmentStatus', 'classInProgress', 'note'],
  evaluation: ['scores', 'strengths', 'suggestions', 'comment'],
};

// Firestore refuses `undefined`, so an absent value is stored as null.
function pickFields(source, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, source[name] ?? null]));
}

/**
 * Returns the documents that the phone writes for a report, as `{ path, data }`. They are the same
 * on every retry. A visit has a second document, its evaluation, only if a class was in progress.
 */
export function buildReportDocuments({ kind, reportId, authorId, schoolId, capture, fields }) {
  const { collection, authorField } = REPORT_KINDS[kind];
  const report = {
    path: `${collection}/${reportId}`,
    data: {
      formatVersion: FORMAT_VERSION,
      schoolId,
      [authorField]: authorId,
      ...pickFields(fields, FORM_FIELD_NAMES[kind]),
      capturedAt: new Date(capture.capturedAtMs),
      ...pickFields(capture, ['lat', 'lng', 'accuracyM']),
      mockLocation: capture.mockLocation ?? false,
    },
  };
  if (!fields.classInProgress || !fields.evaluation) return [report];

  const evaluation = {
    path: `evaluations/${reportId}`,
    data: {
      formatVersion: FORMAT_VERSION,
      visitId: reportId,
      officerId: authorId,
      ...pickFields(fields.evaluation, FORM_FIELD_NAMES.evaluation),
    },
  };
  return [report, evaluation];
}
