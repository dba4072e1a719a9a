function sumLevels(areas, countName) {
  return areas
    .flatMap((area) => Object.values(area[countName]))
    .reduce((sum, count) => sum + count, 0);
}

/** Returns the open schools and their registered classrooms in `areas`, over all levels. */
export function sumAreaCounts(areas) {
  return {
    schoolCount: sumLevels(areas, 'schoolCount'),
    mmcCount: sumLevels(areas, 'registeredMmcCount'),
  };
}
