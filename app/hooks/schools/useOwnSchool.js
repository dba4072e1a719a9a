import { useGetOwnSchoolQuery, useGetStoredOwnSchoolQuery } from '../../store/teacher-api.js';
import { useCurrentUser } from '../useCurrentUser.js';

/**
 * Returns the query of the teacher's school, from the phone until the server answers. `data` is
 * null when the school does not exist.
 */
export function useOwnSchool() {
  const { id: uid, schoolId } = useCurrentUser();
  const fetched = useGetOwnSchoolQuery({ uid, schoolId });
  const stored = useGetStoredOwnSchoolQuery({ uid, schoolId });
  const storedSchool = stored.currentData ?? undefined;

  return {
    data: fetched.currentData === undefined ? storedSchool : fetched.currentData,
    error: fetched.error,
    refetch: () => Promise.all([fetched.refetch(), stored.refetch()]),
  };
}
