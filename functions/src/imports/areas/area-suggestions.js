import { buildAreaKey, listAreaNames, SADAR_KEY } from './area-names.js';
import { describeNames, findSimilarName } from './similar-names.js';

// Covers a renamed upazila, whose two names do not sound alike.
function findMajorityArea(candidates, areaIds) {
  return candidates.find(
    ({ id }) => areaIds.filter((areaId) => areaId === id).length > areaIds.length / 2,
  );
}

// Lists of police stations call a district's headquarters Kotwali. The reverse is no suggestion,
// because a city has a Kotwali thana beside its Sadar upazila.
function findKotwaliOfSadar({ type, district, name }, areaIndex) {
  if (buildAreaKey(name, district) !== SADAR_KEY) return null;
  return areaIndex.findArea({ type, district, name: 'Kotwali' });
}

/**
 * Describes each group of rows with an unmatched area name for the admin, with the areas that it
 * can be mapped to and a `suggestedName`, or null. The suggestion is a stored area with a similar
 * name, else the one where most of the group's schools are registered, else a Sadar's Kotwali, else
 * a similar name earlier in the same list.
 */
export function describeUnmatchedAreas(groups, areaIndex) {
  const newNamesByParentId = new Map();

  return groups.map((group) => {
    const { type, district, name, rowCount, registeredAreaIds, target, targetName } = group;
    const parentId = district?.id ?? null;
    const candidates = areaIndex.listCandidates(group);
    const storedNames = candidates.map((area) => describeNames(listAreaNames(area), district));
    const newNames = newNamesByParentId.get(parentId) ?? [];
    const subject = describeNames(listAreaNames(group), district);
    const suggestedName =
      findSimilarName(subject, storedNames) ??
      findMajorityArea(candidates, registeredAreaIds)?.name ??
      findKotwaliOfSadar(group, areaIndex)?.name ??
      findSimilarName(subject, newNames);
    if (district && !suggestedName) newNamesByParentId.set(parentId, [...newNames, subject]);

    return {
      type,
      parentId,
      parent: district ? { name: district.name, nameBn: district.nameBn } : null,
      name,
      rowCount,
      suggestedName,
      isAnswered: targetName !== undefined,
      targetName: target ? targetName : null,
      candidates: candidates.map((area) => ({ name: area.name, nameBn: area.nameBn })),
    };
  });
}
