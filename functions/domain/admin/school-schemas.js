import { SCHOOL_LEVELS } from '../enumerations.js';
import {
  idSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createIntegerSchema,
} from '../field-schemas.js';
import { parseEiin } from '../identifiers.js';
import { normalizeSearchText } from '../text.js';
import { z } from '../zod.js';

export const NAME_LIMITS = { school: 200, area: 60, user: 100 };
export const MAX_MMC_COUNT = 200;

// A box around Bangladesh. It rejects 0,0 and swapped coordinates.
const LATITUDE_RANGE = { min: 20.3, max: 26.8, message: 'admin.validation.latitude' };
const LONGITUDE_RANGE = { min: 87.9, max: 92.8, message: 'admin.validation.longitude' };

const selectedIdSchema = z.string('validation.required').pipe(idSchema);

function parseTypedDecimal(value) {
  if (typeof value !== 'string') return value ?? null;
  const text = normalizeSearchText(value);
  return text === '' ? null : Number(text);
}

function createCoordinateSchema({ min, max, message }) {
  const degreesSchema = z.number(message).min(min, message).max(max, message);
  return z.preprocess(parseTypedDecimal, degreesSchema.nullable()).default(null);
}

/** Tells whether a position is one that a school may have. */
export function isInBangladesh({ lat, lng }) {
  const isInRange = (degrees, { min, max }) => degrees >= min && degrees <= max;
  return isInRange(lat, LATITUDE_RANGE) && isInRange(lng, LONGITUDE_RANGE);
}

function checkPositionIsComplete({ lat, lng }, refinement) {
  if ((lat === null) === (lng === null)) return;
  const path = [lat === null ? 'lat' : 'lng'];
  refinement.addIssue({ code: 'custom', path, message: 'admin.validation.position' });
}

const schoolShape = {
  eiin: z.preprocess(parseEiin, z.string('admin.validation.eiin')),
  name: createRequiredTextSchema(NAME_LIMITS.school),
  nameBn: createOptionalTextSchema(NAME_LIMITS.school),
  level: z.enum(SCHOOL_LEVELS, 'validation.required'),
  mmcCount: createIntegerSchema({
    min: 1,
    max: MAX_MMC_COUNT,
    minMessage: 'admin.validation.mmcCount',
    maxMessage: 'admin.validation.mmcCount',
  }),
  lat: createCoordinateSchema(LATITUDE_RANGE),
  lng: createCoordinateSchema(LONGITUDE_RANGE),
};

/** A school's own fields, without its upazila. */
export const schoolFieldsSchema = z.object(schoolShape).superRefine(checkPositionIsComplete);

/** A school's fields and its upazila, `areaId`. */
export const schoolSchema = z
  .object({ ...schoolShape, areaId: selectedIdSchema })
  .superRefine(checkPositionIsComplete);

/** The two names of an upazila. */
export const areaNamesSchema = z.object({
  name: createRequiredTextSchema(NAME_LIMITS.area),
  nameBn: createOptionalTextSchema(NAME_LIMITS.area),
});
