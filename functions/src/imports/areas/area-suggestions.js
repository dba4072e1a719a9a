import { listAreaNames } from './area-names.js';
import { describeNames, findSimilarName } from './similar-names.js';

// Covers a renamed upazila, whose two names do not sound alike.
function findMajorityArea(candidates, areaIds) {
  return candidates.find(
    ({ id }) => areaIds.filter((areaId) => areaId === id).length > areaIds.length / 2,
  );
}

/**
 * Describes each group of rows with an unmatched area name for the admin, with the areas that it
 * can be mapped to and a `suggestedName`, or null. The suggestion is a stored area with a similar
 * name, else the one where most of the group's schools are registered, else a similar name earlier
 * in the same list.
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
