import { DEFAULT_USER, NOW_MS } from '../support/records.js';

const WRITE_METHOD_NAMES = [
  'createSchool',
  'createUpazila',
  'createUser',
  'renameUpazila',
  'resetUserPassword',
  'setSchoolClosed',
  'setUserActive',
  'updateSchool',
  'updateUser',
];

export const REGISTERED_SCHOOL = {
  id: 'school-1',
  eiin: '108472',
  name: 'Shapla Model High School',
  nameBn: null,
  level: 'secondary',
  areaId: 'savar',
  mmcCount: 2,
  lat: null,
  lng: null,
  teacherCount: 1,
  isClosed: false,
  createdAtMs: NOW_MS,
};

export const REGISTERED_TEACHER = {
  ...DEFAULT_USER,
  id: 'teacher-1',
  school: REGISTERED_SCHOOL,
  assignmentHistory: [],
  createdAtMs: NOW_MS,
};

/** Returns a mock page request that resolves to `items` as the only page. */
export function createPageFake(items) {
  return jest.fn(async () => ({ items, nextCursor: null }));
}

/** Returns an admin service with one school and one teacher, on which every write succeeds. */
export function createAdminFakes() {
  const writeMethods = WRITE_METHOD_NAMES.map((name) => [name, jest.fn(async () => ({}))]);
  return {
    admin: {
      ...Object.fromEntries(writeMethods),
      fetchOverview: jest.fn(async () => ({
        schoolCount: 36_206,
        mmcCount: 41_000,
        teacherCount: 900,
        officialCount: 70,
        withoutTeacherCount: 12,
        withoutPositionCount: 1,
        diagnosticsCount: 0,
      })),
      fetchSchool: jest.fn(async () => REGISTERED_SCHOOL),
      fetchUser: jest.fn(async () => REGISTERED_TEACHER),
      fetchSchoolPage: createPageFake([REGISTERED_SCHOOL]),
      fetchUserPage: createPageFake([REGISTERED_TEACHER]),
      fetchAuditPage: createPageFake([]),
      fetchDiagnosticsPage: createPageFake([]),
    },
  };
}
