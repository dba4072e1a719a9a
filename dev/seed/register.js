// Stores the fictional areas, schools and users through the production code.
import { schoolSchema, toRecord } from '@pathchitra/functions/domain';

import { createUserAccount } from '../../functions/src/accounts/user-accounts.js';
import { DIVISIONS } from '../../functions/src/imports/geography.js';
import { buildAreaDocument, ensureGeography } from '../../functions/src/schools/area-documents.js';
import { createSchool } from '../../functions/src/schools/schools.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../test-logins.js';
import { createRandom } from './random.js';
import { TEACHER_NAMES } from './report-data.js';
import { TEST_SCHOOL_EIIN, UPAZILAS } from './school-data.js';

const OTHER_OFFICERS = [
  { username: 'officer.dhaka', name: 'শাহানা পারভীন', areaIds: ['keraniganj', 'dohar'] },
  { username: 'officer.gazipur', name: 'Prodip Barman', areaIds: ['gazipur'] },
  { username: 'officer.rajshahi', name: 'Selina Banu', areaIds: ['rajshahi-division'] },
];

/** Stores the upazilas and their schools. Returns each school's fields, id and `areaPath`. */
export async function registerSchools(context) {
  await ensureGeography(context);
  const areas = context.db.collection('areas');
  const random = createRandom('schools');
  const drawCoordinateNear = (degrees) =>
    Number((degrees + (random.drawFraction() - 0.5) * 0.09).toFixed(5));

  const schools = [];
  for (const upazila of UPAZILAS) {
    const parent = toRecord(await areas.doc(upazila.districtId).get());
    const area = buildAreaDocument({ ...upazila, type: 'upazila', parent });
    await areas.doc(upazila.id).create(area);

    for (const definition of upazila.schools) {
      const school = {
        eiin: String(108500 + schools.length * 7),
        lat: drawCoordinateNear(upazila.lat),
        lng: drawCoordinateNear(upazila.lng),
        areaId: upazila.id,
        ...definition,
      };
      const { schoolId } = await createSchool(context, null, schoolSchema.parse(school));
      schools.push({ ...school, id: schoolId, areaPath: area.areaPath });
    }
  }
  return schools;
}

function listTestUsers(testSchool) {
  const assignments = {
    teacher: { schoolId: testSchool.id, outfit: 'sari' },
    teacher2: { schoolId: testSchool.id, outfit: 'shirt' },
    officer: { areaIds: ['savar', 'dhamrai'] },
    reviewer: { areaIds: ['dhaka'] },
    national: { areaIds: DIVISIONS.map(({ id }) => id) },
  };
  return TEST_LOGINS.map((login) => ({
    ...login,
    ...assignments[login.username],
    password: TEST_PASSWORD,
  }));
}

function buildTeacher(school, index) {
  const outfit = index % 2 === 0 ? 'sari' : 'shirt';
  const { given, family } = TEACHER_NAMES[outfit];
  const nameIndex = Math.floor(index / 2);
  return {
    name: `${given[nameIndex % given.length]} ${family[nameIndex % family.length]}`,
    username: `t${school.eiin}`,
    phone: `+8801700${school.eiin}`,
    role: 'teacher',
    schoolId: school.id,
    outfit,
  };
}

/** Creates the test logins, and the other teachers and officers, who have no password. */
export async function registerUsers(context, schools) {
  const testSchool = schools.find(({ eiin }) => eiin === TEST_SCHOOL_EIIN);
  const staffedSchools = schools.filter(
    (school) => school !== testSchool && school.reporting !== 'unstaffed',
  );
  const definitions = [
    ...listTestUsers(testSchool),
    ...staffedSchools.map(buildTeacher),
    ...OTHER_OFFICERS.map((officer, index) => ({
      ...officer,
      role: 'officer',
      phone: `+880170000001${index}`,
    })),
  ];

  const users = [];
  for (const { outfit, ...fields } of definitions) {
    users.push({ ...(await createUserAccount(context, null, fields)), outfit });
  }
  return users;
}
