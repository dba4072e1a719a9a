import { createSchoolCache } from '../../../app/services/schools/school-cache.js';
import { createMemorySchools } from '../../support/memory-schools.js';

export const SCHOOL = {
  id: 'school-1',
  eiin: '108472',
  name: 'Shapla Model High School',
  nameBn: 'শাপলা মডেল উচ্চ বিদ্যালয়',
  level: 'secondary',
  mmcCount: 2,
  areaId: 'savar',
  areaPath: ['dhaka-division', 'dhaka', 'savar'],
  lat: 23.8583,
  lng: 90.2667,
  lastVisitAtMs: null,
  closedAtMs: null,
};

/** Returns an in-memory register that holds SCHOOL, and the real school cache on top of it. */
export function createOfficerFakes({ files, clock }) {
  const schools = createMemorySchools([SCHOOL]);
  return { schools, schoolCache: createSchoolCache({ schoolsService: schools, files, clock }) };
}
