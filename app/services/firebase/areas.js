import { collection, doc, query, where } from 'firebase/firestore';

import { fetchRecord, fetchRecords } from './queries.js';

/** Returns the service that reads areas. */
export function createAreasService({ db }) {
  const areas = collection(db, 'areas');

  async function fetchSubtrees(areaIds) {
    if (areaIds.length === 0) return [];
    return fetchRecords(query(areas, where('areaPath', 'array-contains-any', areaIds)));
  }

  async function fetchSchoolAreaPath(schoolId) {
    const school = schoolId && (await fetchRecord(doc(db, 'schools', schoolId)));
    return school?.areaPath ?? [];
  }

  /** Returns the areas that a user works in, with their ancestors and `extraAreaIds`. */
  async function fetchAreas({ role, schoolId, areaIds, extraAreaIds }) {
    if (role === 'admin') return fetchRecords(areas);

    const ownAreas = await fetchSubtrees(areaIds);
    const otherAreaIds = new Set([
      ...ownAreas.flatMap((area) => area.areaPath),
      ...(await fetchSchoolAreaPath(schoolId)),
      ...extraAreaIds,
    ]);
    ownAreas.forEach((area) => otherAreaIds.delete(area.id));

    const otherAreas = await Promise.all(
      [...otherAreaIds].map((id) => fetchRecord(doc(areas, id))),
    );
    return [...ownAreas, ...otherAreas];
  }

  return { fetchAreas };
}
