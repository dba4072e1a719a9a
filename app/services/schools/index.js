import { createSchoolsService } from '../firebase/schools.js';
import { createSchoolCache } from './school-cache.js';

/** Returns `schools`, the server's queries, and `schoolCache`, the officers' offline copies. */
export function createSchoolServices({ firebase, device: { files, clock } }) {
  const schools = createSchoolsService(firebase);
  return { schools, schoolCache: createSchoolCache({ schoolsService: schools, files, clock }) };
}
