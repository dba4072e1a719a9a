import { createSchoolCache } from '../../../app/services/schools/school-cache.js';
import { createMemorySchools } from '../../support/memory-schools.js';
import { SAMPLE_SCHOOL } from '../../support/outbox-fakes/sample-report.js';

export const SCHOOL = {
  ...SAMPLE_SCHOOL,
  areaId: 'savar',
  areaPath: ['dhaka-division', 'dhaka', 'savar'],
  lastVisitAtMs: null,
  closedAtMs: null,
};

/** Returns an in-memory schools service that holds SCHOOL, and the real school cache that reads it. */
export function createOfficerFakes({ files, clock }) {
  const schools = createMemorySchools([SCHOOL]);
  return { schools, schoolCache: createSchoolCache({ schoolsService: schools, files, clock }) };
}
