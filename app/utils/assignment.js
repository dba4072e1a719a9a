/** Tells whether `school` lies in one of the areas `areaIds`, which may be of any type. */
export function isInAreas(school, areaIds) {
  return school.areaPath.some((areaId) => areaIds.includes(areaId));
}
