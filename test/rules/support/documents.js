import { buildReportDocuments, FORMAT_VERSION } from '@pathchitra/functions/domain';
import { serverTimestamp } from 'firebase/firestore';

import { buildServerFields } from '../../../functions/src/reports/server-fields.js';
import {
  SAMPLE_CLASS_FIELDS,
  SAMPLE_SCHOOL,
  SAMPLE_VISIT_FIELDS,
} from '../../support/outbox-fakes/sample-report.js';

export const AREA_PATH = ['dhaka-division', 'dhaka', 'savar'];

/** The claims of each user by uid. `teacher` owns the class reports, and `officer` the visits. */
export const CLAIMS_BY_UID = {
  teacher: buildClaims('teacher', { schoolId: SAMPLE_SCHOOL.id }),
  otherTeacher: buildClaims('teacher', { schoolId: SAMPLE_SCHOOL.id }),
  outsideTeacher: buildClaims('teacher', { schoolId: 'school-2' }),
  officer: buildClaims('officer', { areaIds: ['dhaka'] }),
  areaOfficer: buildClaims('officer', { areaIds: ['dhaka'] }),
  outsideOfficer: buildClaims('officer', { areaIds: ['gazipur'] }),
  reviewer: buildClaims('reviewer', { areaIds: ['dhaka'] }),
  outsideReviewer: buildClaims('reviewer', { areaIds: ['gazipur'] }),
  admin: buildClaims('admin'),
};

const CAPTURE = { capturedAtMs: Date.UTC(2027, 0, 10, 4), lat: 23.85, lng: 90.26, accuracyM: 8 };

const REPORT_CONTENTS = {
  class: { authorId: 'teacher', fields: SAMPLE_CLASS_FIELDS },
  visit: { authorId: 'officer', fields: SAMPLE_VISIT_FIELDS },
};

function buildClaims(role, assignment) {
  return { role, schoolId: null, areaIds: [], claimsVersion: 1, ...assignment };
}

/** Returns the `{ path, data }` documents that the author's phone writes for a report. */
export function buildClientDocuments(kind, reportId, overrides) {
  const report = { kind, reportId, schoolId: SAMPLE_SCHOOL.id, capture: CAPTURE };
  return buildReportDocuments({ ...report, ...REPORT_CONTENTS[kind], ...overrides });
}

/** Returns the fields that the server adds to each of those documents on receipt. */
export function buildReceiptDocuments(kind, reportId) {
  const { authorId, fields } = REPORT_CONTENTS[kind];
  const serverFields = buildServerFields({
    report: { kind, id: reportId, ...CAPTURE },
    evaluation: fields.evaluation,
    author: { id: authorId, name: 'Test author' },
    school: { ...SAMPLE_SCHOOL, areaPath: AREA_PATH, districtId: 'dhaka', areaId: 'savar' },
    receivedAtMs: CAPTURE.capturedAtMs,
    deviceSentAtMs: CAPTURE.capturedAtMs,
  });
  const { evaluationAverage: average, areaPath, receivedAt } = serverFields;
  return buildClientDocuments(kind, reportId).map(({ path }) => ({
    path,
    data: path.startsWith('evaluations/') ? { average, areaPath, receivedAt } : serverFields,
  }));
}

/** Returns the diagnostics document that the phone of `uid` writes, with `changes` applied. */
export function buildDiagnosticsDocument(uid, diagnosticsId, changes) {
  const data = {
    formatVersion: FORMAT_VERSION,
    userId: uid,
    userName: 'Test user',
    role: CLAIMS_BY_UID[uid].role,
    appVersion: '1.0.0',
    platform: 'android',
    permissions: { camera: 'granted', location: 'denied' },
    queueCounts: { draft: 0, queued: 2, needsAttention: 0 },
    errorCodes: ['timeout'],
    createdAt: serverTimestamp(),
  };
  return { path: `diagnostics/${diagnosticsId}`, data: { ...data, ...changes } };
}
