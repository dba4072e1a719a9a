import { toRecord } from '../../../domain/index.js';
import { DISTRICTS, DIVISIONS } from '../geography.js';
import { buildNameKey } from '../name-key.js';
import { buildAreaKey, listAreaNames } from './area-names.js';

const BUILT_IN_AREAS = [
  ...DIVISIONS.map((area) => ({ ...area, type: 'division', areaPath: [area.id] })),
  ...DISTRICTS.map((area) => ({ ...area, type: 'district', areaPath: [area.divisionId, area.id] })),
];

function findOnlyMatch(areas, name, buildKey) {
  const key = buildKey(name);
  const matches = areas.filter((area) => listAreaNames(area).map(buildKey).includes(key));
  return matches.length === 1 ? matches[0] : null;
}

/**
 * Indexes the stored areas together with the built-in divisions and districts, which an empty
 * project lacks. A query is `{ type, district, name }`, with `district` for an upazila only.
 */
export function createAreaIndex(storedAreas = []) {
  const areasById = new Map([...BUILT_IN_AREAS, ...storedAreas].map((area) => [area.id, area]));
  const matchesByQuery = new Map();

  function listCandidates({ type, district }) {
    return [...areasById.values()].filter(
      (area) => area.type === type && (!district || area.parentId === district.id),
    );
  }

  function matchWholeName(query) {
    const candidates = listCandidates(query);
    return (
      findOnlyMatch(candidates, query.name, buildNameKey) ??
      findOnlyMatch(candidates, query.name, (name) => buildAreaKey(name, query.district))
    );
  }

  // "Cumilla (Comilla)" and "ঢাকা / Dhaka" match only if every part names the same area.
  function matchArea(query) {
    const partNames = query.name
      .split(/[()/]/)
      .map((part) => part.trim())
      .filter(Boolean);
    const partAreas = [...new Set(partNames.map((name) => matchWholeName({ ...query, name })))];
    return matchWholeName(query) ?? (partAreas.length === 1 ? partAreas[0] : null);
  }

  return {
    listCandidates,
    getArea: (areaId) => areasById.get(areaId),

    /** Returns the one area that has the queried name in any of its spellings, or null. */
    findArea(query) {
      const queryKey = `${query.district?.id ?? query.type}/${query.name}`;
      if (!matchesByQuery.has(queryKey)) matchesByQuery.set(queryKey, matchArea(query));
      return matchesByQuery.get(queryKey);
    },
  };
}

/** Returns the index of every area of the project. */
export async function fetchAreaIndex(db) {
  const snapshot = await db.collection('areas').get();
  return createAreaIndex(snapshot.docs.map(toRecord));
}
