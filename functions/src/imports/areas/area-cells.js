import { NAME_LIMITS } from '../../../domain/index.js';
import { createAreaIndex } from './area-index.js';
import { buildAreaKey } from './area-names.js';

const builtInIndex = createAreaIndex();

/** Returns the built-in district that has `name` as one of its spellings, or null. */
export function findBuiltInDistrict(name) {
  return builtInIndex.findArea({ type: 'district', name });
}

/** Tells whether a cell can be an area's name, as a numeric code or an address cannot. */
export function isAreaName(cell = '') {
  return /[a-zঅ-হ]/i.test(cell) && cell.length <= NAME_LIMITS.area;
}

/** Returns values that are equal for rows whose cells name the same district and upazila. */
export function getAreaSignature({ district = '', upazila = '' }) {
  const builtInDistrict = findBuiltInDistrict(district);
  return {
    district: builtInDistrict?.id ?? buildAreaKey(district),
    upazila: buildAreaKey(upazila, builtInDistrict),
  };
}

/** Returns the cause of a rejection for an area name that is neither known nor chosen. */
export function buildAreaCause({ type, name }) {
  return { code: 'unknown_area', column: type, value: name };
}
