import { randomUUID } from 'node:crypto';

import { buildReportDocuments, DAY_MS, formatDateKey } from '@pathchitra/functions/domain';

import { writeDocuments } from '../../dev/seed/send-report.js';
import { storePhoto } from '../../functions/src/photos/store-photo.js';
import { issueLoginCode } from '../../functions/src/sign-in/issue-login-code.js';
import {
  buildSchoolFields,
  createPhone,
  createSchool,
  createUser,
  createUsername,
} from './factories.js';
import { buildCsv } from './import-lists.js';
import { IMPORT_OPTIONS } from './import-runs.js';
import { createSchoolWithTeacher } from './reporting-school.js';
import { buildReport, getTestPhoto, sendClassReport, sendVisitReport } from './reports.js';
import { serverContext } from './server.js';

/**
 * Creates what `VALID_REQUESTS` refer to, in a new division: a user of each role, a received
 * report of each kind, and an `editedSchool` and `editedUser` for the admin to change.
 */
export async function createScenario() {
  const setup = await createSchoolWithTeacher({ lat: null, lng: null });
  const { district, upazila, school, teacher } = setup;
  const areaIds = [district.id];
  const [officer, reviewer, admin, editedUser, editedSchool] = await Promise.all([
    createUser({ role: 'officer', areaIds }),
    createUser({ role: 'reviewer', areaIds }),
    createUser({ role: 'admin' }),
    createUser({ role: 'officer', areaIds }),
    createSchool(upazila),
  ]);
  const classReport = await sendClassReport({ teacher, school, capturedAtMs: Date.now() - DAY_MS });
  const visit = await sendVisitReport({ officer, school });
  return { ...setup, officer, reviewer, admin, editedUser, editedSchool, classReport, visit };
}

/** Stores a report's photo and documents, and returns the input of `submitReport` for it. */
export async function prepareSubmission({ kind, author, school, capturedAtMs }) {
  const report = buildReport({ kind, author, school, capturedAtMs });
  const { reportId } = report;
  await storePhoto(serverContext, { uid: author.id, reportId, bytes: await getTestPhoto() });
  await writeDocuments(buildReportDocuments(report));
  return { kind, reportId, deviceSentAtMs: Date.now() };
}

async function prepareLoginCode({ district }) {
  const { phone } = await createUser({ role: 'officer', areaIds: [district.id] });
  const messages = [];
  const smsSender = { sendSms: async ({ message }) => messages.push(message) };
  await issueLoginCode({ ...serverContext, smsSender }, { phone });
  return { phone, code: messages[0].match(/\d{6}/)[0] };
}

function buildUserFields({ district }) {
  const identifiers = { username: createUsername(), phone: createPhone() };
  return { name: 'Rahima Khatun', ...identifiers, role: 'officer', areaIds: [district.id] };
}

const buildAreaNames = () => ({ name: randomUUID(), nameBn: `নতুন ${randomUUID()}` });

/** For each callable, the `role` of a user who may call it, and an input that succeeds. */
export const VALID_REQUESTS = {
  submitReport: {
    role: 'teacher',
    buildInput: ({ teacher, school }) =>
      prepareSubmission({ kind: 'class', author: teacher, school }),
  },
  reviewReports: {
    role: 'reviewer',
    buildInput: ({ classReport }) => ({
      reports: [{ kind: 'class', reportId: classReport.id, expectedReviewCount: 0 }],
      status: 'flagged',
      reason: 'No class is visible',
    }),
  },
  adoptVisitLocation: { role: 'reviewer', buildInput: ({ visit }) => ({ reportId: visit.id }) },
  listSchoolStats: {
    role: 'reviewer',
    buildInput: ({ upazila }) => ({ areaIds: [upazila.id], periodKey: formatDateKey(Date.now()) }),
  },
  createSchool: { role: 'admin', buildInput: ({ upazila }) => buildSchoolFields(upazila) },
  updateSchool: {
    role: 'admin',
    buildInput: ({ editedSchool, upazila }) =>
      buildSchoolFields(upazila, { schoolId: editedSchool.id }),
  },
  setSchoolClosed: {
    role: 'admin',
    buildInput: ({ editedSchool }) => ({ schoolId: editedSchool.id, isClosed: true }),
  },
  createUpazila: {
    role: 'admin',
    buildInput: ({ district }) => ({ districtId: district.id, ...buildAreaNames() }),
  },
  renameUpazila: {
    role: 'admin',
    buildInput: ({ upazila }) => ({ areaId: upazila.id, ...buildAreaNames() }),
  },
  createUser: {
    role: 'admin',
    buildInput: (scenario) => ({
      userId: randomUUID(),
      ...buildUserFields(scenario),
      password: 'first-password',
    }),
  },
  updateUser: {
    role: 'admin',
    buildInput: (scenario) => ({ userId: scenario.editedUser.id, ...buildUserFields(scenario) }),
  },
  setUserActive: {
    role: 'admin',
    buildInput: ({ editedUser }) => ({ userId: editedUser.id, active: false }),
  },
  resetUserPassword: {
    role: 'admin',
    buildInput: ({ editedUser }) => ({ userId: editedUser.id, password: 'second-password' }),
  },
  previewImport: {
    role: 'admin',
    buildInput: ({ school }) => ({
      subject: 'users',
      base64: buildCsv('Name,Mobile,EIIN', `Rahima,${createPhone()},${school.eiin}`).toString(
        'base64',
      ),
      options: IMPORT_OPTIONS,
    }),
  },
  importRows: {
    role: 'admin',
    buildInput: ({ school: { eiin } }) => ({
      subject: 'users',
      fileName: 'teachers.xlsx',
      rows: [
        {
          rowNumber: 2,
          sheetName: 'Sheet1',
          cells: { name: 'Rahima', phone: createPhone(), eiin },
        },
      ],
      options: IMPORT_OPTIONS,
    }),
  },
  issueLoginCode: { role: null, buildInput: () => ({ phone: createPhone() }) },
  verifyLoginCode: { role: null, buildInput: prepareLoginCode },
  verifyPhonePassword: {
    role: null,
    buildInput: ({ teacher: { phone, password } }) => ({ phone, password }),
  },
};
