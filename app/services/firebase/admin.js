import { collection, doc, query, where } from 'firebase/firestore';

import { sumAreaCounts } from '../../utils/area-counts.js';
import {
  fetchAuditPage,
  fetchDiagnosticsPage,
  fetchSchoolPage,
  fetchUserPage,
  SCHOOL_STATUS_CONSTRAINTS,
} from './admin-queries.js';
import { fetchCount, fetchRecord, fetchRecords } from './queries.js';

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

/** Returns the admin's reads, which go to Firestore, and writes, which go through functions. */
export function createAdminService({ db, callFunction }) {
  return {
    fetchOverview: (options) => fetchOverview(db, options),
    fetchSchoolPage: (filter, paging) => fetchSchoolPage(db, filter, paging),
    fetchUserPage: (filter, paging) => fetchUserPage(db, filter, paging),
    fetchAuditPage: (filter, paging) => fetchAuditPage(db, filter, paging),
    fetchDiagnosticsPage: (paging) => fetchDiagnosticsPage(db, paging),
    fetchSchool: (schoolId) => fetchRecord(doc(db, 'schools', schoolId)),
    fetchUser: (userId) => fetchRecord(doc(db, 'users', userId)),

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
