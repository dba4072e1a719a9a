import { AREA_TYPES, MAX_AREA_COUNT } from '../../../domain/index.js';
import { buildAreaCause, isAreaName } from '../areas/area-cells.js';
import { buildCellCause } from '../cells.js';

function splitNames(cell) {
  return cell
    .split(/[,;]/)
    .map((name) => name.trim())
    .filter(Boolean);
}

/**
 * Returns `{ areas }` for the narrowest of a row's division, district and upazila cells, which may
 * hold several names, or `{ cause }`. `areas` is empty when all three cells are.
 */
export function resolveUserAreas(cells, areaResolver) {
  const type = AREA_TYPES.findLast((areaType) => cells[areaType]);
  if (!type) return { areas: [] };
  const names = splitNames(cells[type]);
  if (!names.every(isAreaName)) return { cause: buildCellCause(cells, type) };
  if (names.length > MAX_AREA_COUNT) {
    return { cause: { code: 'too_many_areas', maxAreaCount: MAX_AREA_COUNT } };
  }

  let district;
  if (type === 'upazila') {
    // Several districts have an upazila of the same name.
    if (!isAreaName(cells.district)) return { cause: buildCellCause(cells, 'district') };
    const districtQuery = { type: 'district', name: cells.district };
    district = areaResolver.resolveArea(districtQuery);
    if (!district) return { cause: buildAreaCause(districtQuery) };
  }

  const areas = names.map((name) => areaResolver.resolveArea({ type, district, name }));
  const name = names[areas.indexOf(null)];
  return name ? { cause: buildAreaCause({ type, name }) } : { areas: [...new Set(areas)] };
}
