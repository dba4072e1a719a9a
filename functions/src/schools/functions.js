import { areaNamesSchema, idSchema, schoolSchema, z } from '../../domain/index.js';
import { defineCallable } from '../callable.js';
import { createSchool, setSchoolClosed, updateSchool } from './schools.js';
import { createUpazila, renameUpazila } from './upazilas.js';

const roles = ['admin'];

// The handler validates the changed fields together with the stored ones.
const schoolChangeSchema = z.looseObject({ schoolId: idSchema });
const closureSchema = z.object({ schoolId: idSchema, isClosed: z.boolean() });
const newUpazilaSchema = areaNamesSchema.extend({ districtId: idSchema });
const renameSchema = areaNamesSchema.extend({ areaId: idSchema });

/** Returns the admin's functions for schools and upazilas. */
export function createSchoolFunctions(context) {
  return {
    createSchool: defineCallable(context, { roles, schema: schoolSchema }, createSchool),
    updateSchool: defineCallable(context, { roles, schema: schoolChangeSchema }, updateSchool),
    setSchoolClosed: defineCallable(context, { roles, schema: closureSchema }, setSchoolClosed),
    createUpazila: defineCallable(context, { roles, schema: newUpazilaSchema }, createUpazila),
    renameUpazila: defineCallable(context, { roles, schema: renameSchema }, renameUpazila),
  };
}
