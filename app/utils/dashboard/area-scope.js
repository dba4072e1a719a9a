import { isInAreas, removeContainedAreas } from '@pathchitra/functions/domain';

/**
 * Resolves what a reviewer's area filter covers. A null `areaId`, or one that is no longer theirs,
 * covers all of `ownAreaIds`.
 *
 * - `areas` do not overlap, and `area` is the only one of them, or null when there are several.
 * - `subAreas` are what `areas` divide into; an upazila has none.
 * - `filter` is the serialisable form that the services take.
 */
export function resolveAreaScope(knownAreas, ownAreaIds, areaId) {
  const selectedArea = knownAreas.find(
    (candidate) => candidate.id === areaId && isInAreas(candidate, ownAreaIds),
  );
  const areas = selectedArea
    ? [selectedArea]
    : removeContainedAreas(knownAreas.filter(({ id }) => ownAreaIds.includes(id)));
  const area = areas.length === 1 ? areas[0] : null;

  return {
    area,
    areas,
    subAreas: area ? knownAreas.filter(({ parentId }) => parentId === area.id) : areas,
    filter: {
      ownAreaIds,
      area: area && { id: area.id, type: area.type },
      areaIds: areas.map(({ id }) => id).sort(),
    },
  };
}

/**
 * Lists the steps from all of a reviewer's areas down to `areaId`, and one step further. Each is
 * `{ parentId, options, selectedId }`; choosing "all" in a step selects its `parentId`.
 */
export function listAreaFilterSteps(knownAreas, ownAreaIds, areaId) {
  const selectedPath = resolveAreaScope(knownAreas, ownAreaIds, areaId).area?.areaPath ?? [];

  function listSteps(parentId) {
    const options = resolveAreaScope(knownAreas, ownAreaIds, parentId).subAreas;
    if (options.length === 0) return [];
    const selectedId = options.find(({ id }) => selectedPath.includes(id))?.id ?? null;
    return [{ parentId, options, selectedId }, ...(selectedId ? listSteps(selectedId) : [])];
  }

  return listSteps(null);
}

/** Returns the type that all of `areas` share, or 'area' when they differ. */
export function getCommonAreaType(areas) {
  const types = new Set(areas.map(({ type }) => type));
  return types.size === 1 ? areas[0].type : 'area';
}

/** Returns what a scope's ranking lists: 'school' in an upazila, otherwise a type of area. */
export function getRankedType({ area, subAreas }) {
  return area?.type === 'upazila' ? 'school' : getCommonAreaType(subAreas);
}
