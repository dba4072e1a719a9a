import { useGetOwnSchoolQuery, useGetStoredOwnSchoolQuery } from '../store/teacher-api.js';
import { useCurrentUser } from './useCurrentUser.js';

/**
 * Returns the query of the teacher's school, from the phone until the server answers. `data` is
 * null when the school does not exist.
 */
export function useOwnSchool() {
  const { id: uid, schoolId } = useCurrentUser();
  const { currentData: fetchedSchool, error, refetch } = useGetOwnSchoolQuery({ uid, schoolId });
  const storedSchool = useGetStoredOwnSchoolQuery({ uid, schoolId }).currentData ?? undefined;

  return { data: fetchedSchool === undefined ? storedSchool : fetchedSchool, error, refetch };
}
