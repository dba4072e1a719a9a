import { CodedError, summarizeSchool } from '@pathchitra/functions/domain';
import { collection, doc, documentId, query, where } from 'firebase/firestore';

import { sumAreaCounts } from '../../utils/area-counts.js';
import {
  fetchAuditPage,
  fetchDiagnosticsPage,
  fetchSchoolPage,
  fetchUserPage,
  omitSearchTokens,
  SCHOOL_STATUS_CONSTRAINTS,
} from './admin-queries.js';
import { fetchCount, fetchRecord, fetchRecords } from './queries.js';

const MAX_IN_FILTER_SIZE = 30;

async function fetchOverview(db, { diagnosticsSinceMs }) {
  const countDocuments = (name, constraints) =>
    fetchCount(query(collection(db, name), ...constraints));
  const countActiveUsers = (roles) =>
    countDocuments('users', [where('role', 'in', roles), where('active', '==', true)]);

  const [
    divisions,
    teacherCount,
    officialCount,
    withoutTeacherCount,
    withoutPositionCount,
    diagnosticsCount,
  ] = await Promise.all([
    fetchRecords(query(collection(db, 'areas'), where('type', '==', 'division'))),
    countActiveUsers(['teacher']),
    countActiveUsers(['officer', 'reviewer']),
    countDocuments('schools', SCHOOL_STATUS_CONSTRAINTS.withoutTeacher),
    countDocuments('schools', SCHOOL_STATUS_CONSTRAINTS.withoutPosition),
    countDocuments('diagnostics', [where('createdAt', '>=', new Date(diagnosticsSinceMs))]),
  ]);
  return {
    ...sumAreaCounts(divisions),
    teacherCount,
    officialCount,
    withoutTeacherCount,
    withoutPositionCount,
    diagnosticsCount,
  };
}

async function fetchSchool(db, schoolId) {
  const school = await fetchRecord(doc(db, 'schools', schoolId));
  if (!school) throw new CodedError('not_found', `School ${schoolId} does not exist.`);
  return omitSearchTokens(school);
}

/** Adds `school`, a summary or null, to each record that has a `schoolId` field. */
async function attachSchools(db, records) {
  const schoolIds = [...new Set(records.map((record) => record.schoolId).filter(Boolean))];
  const schoolsById = new Map();
  for (let start = 0; start < schoolIds.length; start += MAX_IN_FILTER_SIZE) {
    const idConstraint = where(
      documentId(),
      'in',
      schoolIds.slice(start, start + MAX_IN_FILTER_SIZE),
    );
    const schools = await fetchRecords(query(collection(db, 'schools'), idConstraint));
    schools.forEach((school) => schoolsById.set(school.id, summarizeSchool(school)));
  }
  return records.map((record) => ({ ...record, school: schoolsById.get(record.schoolId) ?? null }));
}

async function fetchUser(db, userId) {
  const record = await fetchRecord(doc(db, 'users', userId));
  if (!record) throw new CodedError('not_found', `User ${userId} does not exist.`);
  const [user, ...assignmentHistory] = await attachSchools(db, [
    record,
    ...record.assignmentHistory,
  ]);
  return { ...omitSearchTokens(user), assignmentHistory };
}

async function fetchUserPageWithSchools(db, filter, paging) {
  const page = await fetchUserPage(db, filter, paging);
  return { ...page, items: await attachSchools(db, page.items) };
}

/** Returns the admin's reads, which go to Firestore, and writes, which go through functions. */
export function createAdminService({ db, callFunction }) {
  return {
    fetchOverview: (options) => fetchOverview(db, options),
    fetchSchoolPage: (filter, paging) => fetchSchoolPage(db, filter, paging),
    fetchUserPage: (filter, paging) => fetchUserPageWithSchools(db, filter, paging),
    fetchAuditPage: (filter, paging) => fetchAuditPage(db, filter, paging),
    fetchDiagnosticsPage: (filter, paging) => fetchDiagnosticsPage(db, filter, paging),
    fetchSchool: (schoolId) => fetchSchool(db, schoolId),
    fetchUser: (userId) => fetchUser(db, userId),

    createSchool: (input) => callFunction('createSchool', input),
    updateSchool: (input) => callFunction('updateSchool', input),
    setSchoolClosed: (input) => callFunction('setSchoolClosed', input),
    createUpazila: (input) => callFunction('createUpazila', input),
    renameUpazila: (input) => callFunction('renameUpazila', input),
    createUser: (input) => callFunction('createUser', input),
    updateUser: (input) => callFunction('updateUser', input),
    setUserActive: (input) => callFunction('setUserActive', input),
    resetUserPassword: (input) => callFunction('resetUserPassword', input),
  };
}
