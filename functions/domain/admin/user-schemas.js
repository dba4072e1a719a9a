import { passwordSchema, phoneSchema, usernameSchema } from '../accounts/index.js';
import { ROLES } from '../enumerations.js';
import { idSchema, createRequiredTextSchema } from '../field-schemas.js';
import { z } from '../zod.js';
import { NAME_LIMITS } from './school-schemas.js';

/** Custom claims hold the area ids and are limited to 1,000 bytes. */
export const MAX_AREA_COUNT = 10;

/** The roles that are assigned areas. A teacher is assigned a school, and an admin neither. */
export const AREA_ROLES = ['officer', 'reviewer'];

function allowBlank(schema) {
  const replaceBlank = (value) => (typeof value === 'string' && !value.trim() ? null : value);
  return z.preprocess(replaceBlank, schema.nullable()).default(null);
}

function checkHasIdentifier({ username, phone }, refinement) {
  if (username || phone) return;
  refinement.addIssue({ code: 'custom', path: ['phone'], message: 'admin.validation.identifier' });
}

function checkAssignment({ role, schoolId, areaIds }, refinement) {
  if (role === 'teacher' && !schoolId) {
    refinement.addIssue({ code: 'custom', path: ['schoolId'], message: 'admin.validation.school' });
  }
  if (AREA_ROLES.includes(role) && areaIds.length === 0) {
    refinement.addIssue({ code: 'custom', path: ['areaIds'], message: 'admin.validation.areas' });
  }
}

function normalizeAssignment(fields) {
  return {
    ...fields,
    schoolId: fields.role === 'teacher' ? fields.schoolId : null,
    areaIds: AREA_ROLES.includes(fields.role) ? [...new Set(fields.areaIds)] : [],
  };
}

const profileShape = {
  name: createRequiredTextSchema(NAME_LIMITS.user),
  username: allowBlank(usernameSchema),
  phone: allowBlank(phoneSchema),
};

const assignmentShape = {
  role: z.enum(ROLES, 'validation.required'),
  schoolId: idSchema.nullable().default(null),
  areaIds: z.array(idSchema).max(MAX_AREA_COUNT, 'admin.validation.tooManyAreas').default([]),
};

/** A user's name and sign-in identifiers, of which at least one is needed. */
export const userProfileSchema = z.object(profileShape).superRefine(checkHasIdentifier);

/** A role with the school or the areas that it needs. The other one is cleared. */
export const assignmentSchema = z
  .object(assignmentShape)
  .superRefine(checkAssignment)
  .transform(normalizeAssignment);

/** A new user. Without a password, the user first signs in by code. */
export const newUserSchema = z
  .object({ ...profileShape, ...assignmentShape, password: allowBlank(passwordSchema) })
  .superRefine(checkHasIdentifier)
  .superRefine(checkAssignment)
  .refine(({ username, phone, password }) => !username || phone || password, {
    path: ['password'],
    message: 'admin.validation.passwordOrPhone',
  })
  .transform(normalizeAssignment);
