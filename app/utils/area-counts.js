import { SCHOOL_LEVELS } from '@pathchitra/functions/domain';

/** Returns the open schools and registered classrooms of `areas`, for one `level` or for all. */
export function sumAreaCounts(areas, level = null) {
  const levels = level ? [level] : SCHOOL_LEVELS;
  const sumCounts = (countName) =>
    areas
      .flatMap((area) => levels.map((levelName) => area[countName][levelName]))
      .reduce((sum, count) => sum + count, 0);
  return { schoolCount: sumCounts('schoolCount'), mmcCount: sumCounts('registeredMmcCount') };
}
