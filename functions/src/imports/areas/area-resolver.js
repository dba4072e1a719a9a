import { isBangla } from '../name-key.js';
import { buildAreaKey, formatUpazilaName } from './area-names.js';

function buildGroupKey({ type, district, name }) {
  return `${district?.id ?? type}/${buildAreaKey(name, district)}`;
}

// Stands for an upazila until the import writes; a preview stores nothing.
function buildPendingUpazila(query) {
  const { district, name, nameBn } = query;
  const id = buildGroupKey(query);
  const banglaName = isBangla(name) ? name : nameBn;
  return {
    id,
    isPending: true,
    name: formatUpazilaName(name, district),
    nameBn: banglaName ? formatUpazilaName(banglaName, district) : null,
    parentId: district.id,
    areaPath: [...district.areaPath, id],
  };
}

/**
 * Resolves the area names of one list by the index and the admin's `areaChoices`, never by
 * similarity, and groups the names that the index lacks. A query may also have the area's `nameBn`.
 */
export function createAreaResolver(areaIndex, areaChoices) {
  const groupsByKey = new Map();
  const targetNamesByKey = new Map(
    areaChoices.map(({ type, parentId, name, targetName }) => [
      buildGroupKey({ type, district: areaIndex.getArea(parentId), name }),
      targetName,
    ]),
  );

  function findIndexedArea(query) {
    const area = areaIndex.findArea(query);
    return area ?? (query.nameBn ? areaIndex.findArea({ ...query, name: query.nameBn }) : null);
  }

  function isChosenAsNew(query) {
    const targetName = targetNamesByKey.get(buildGroupKey(query));
    if (!targetName || query.type !== 'upazila') return false;
    return buildGroupKey({ ...query, name: targetName }) === buildGroupKey(query);
  }

  function findTarget(query) {
    return areaIndex.findArea(query) ?? (isChosenAsNew(query) ? buildPendingUpazila(query) : null);
  }

  function getGroup(query) {
    const key = buildGroupKey(query);
    if (!groupsByKey.has(key)) {
      const targetName = targetNamesByKey.get(key);
      const target = targetName ? findTarget({ ...query, name: targetName }) : null;
      groupsByKey.set(key, { ...query, targetName, target, rowCount: 0, registeredAreaIds: [] });
    }
    return groupsByKey.get(key);
  }

  /**
   * Returns the stored area of a row, or null, and raises no question. `registeredAreaId` is where
   * the row's school is now, if it exists; it informs the suggestion for an unmatched name.
   */
  function findArea(query, registeredAreaId) {
    const area = findIndexedArea(query);
    if (!area && registeredAreaId) getGroup(query).registeredAreaIds.push(registeredAreaId);
    return area;
  }

  return {
    findArea,
    getArea: areaIndex.getArea,

    /** Like `findArea`, for a row that needs an area: the result can also be the chosen one. */
    resolveArea(query, registeredAreaId) {
      const area = findArea(query, registeredAreaId);
      if (area) return area;
      const group = getGroup(query);
      group.rowCount += 1;
      return group.target;
    },

    /** Lists the names that `resolveArea` could not match, each with its chosen `target` or null. */
    listGroups: () => [...groupsByKey.values()].filter(({ rowCount }) => rowCount > 0),
  };
}
