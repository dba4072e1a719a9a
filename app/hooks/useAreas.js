import { useMemo } from 'react';

import { useListAreasQuery } from '../store/areas-api.js';
import { useSavedQuery } from './queries/useSavedQuery.js';
import { useCurrentUser } from './useCurrentUser.js';
import { useFormatter } from './useFormatter.js';

// Areas rarely change, and a national user has about 640 of them.
const QUERY_OPTIONS = { refetchOnFocus: false, refetchOnMountOrArgChange: 3600 };

function createAreaLookup(unsortedAreas, getName) {
  const areas = [...unsortedAreas].sort((first, second) =>
    getName(first) < getName(second) ? -1 : 1,
  );
  const areasById = new Map(areas.map((area) => [area.id, area]));
  const getArea = (areaId) => areasById.get(areaId) ?? null;

  function describeArea(areaId) {
    const area = getArea(areaId);
    if (!area) return '';
    const district = area.type === 'upazila' && getArea(area.parentId);
    return district ? `${getName(area)}, ${getName(district)}` : getName(area);
  }

  const listChildren = (parentId) => areas.filter((area) => area.parentId === parentId);
  return { areas, getArea, listChildren, describeArea };
}

/**
 * Returns the user's areas with those above and below them (for a teacher, those of the school;
 * for an admin, all), sorted by name. `extraAreaIds` adds others, such as a school's `areaPath`.
 */
export function useAreas(extraAreaIds = []) {
  const { role, schoolId, areaIds } = useCurrentUser();
  const { getName } = useFormatter();

  const isInOwnAreas = role === 'admin' || extraAreaIds.some((id) => areaIds.includes(id));
  const scope = { role, schoolId, areaIds, extraAreaIds: isInOwnAreas ? [] : extraAreaIds };
  const query = useSavedQuery(['areas', scope], useListAreasQuery(scope, QUERY_OPTIONS), {
    isPinned: scope.extraAreaIds.length === 0,
  });

  const lookup = useMemo(() => createAreaLookup(query.data ?? [], getName), [query.data, getName]);
  return { query, ...lookup };
}
