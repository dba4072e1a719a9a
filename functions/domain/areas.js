/** Tells whether a school, report or area lies in one of `areaIds`, which may be of any type. */
export function isInAreas({ areaPath }, areaIds) {
  return areaPath.some((areaId) => areaIds.includes(areaId));
}

/** Returns `areas` without those that lie inside another of them, which would count twice. */
export function removeContainedAreas(areas) {
  const areaIds = areas.map((area) => area.id);
  return areas.filter(({ areaPath }) => !isInAreas({ areaPath: areaPath.slice(0, -1) }, areaIds));
}
