import { idSchema, MAX_AREA_COUNT, z } from '../../domain/index.js';
import { defineCallable } from '../callable.js';
import { listSchoolStats } from './list-school-stats.js';

const listSchema = z.object({
  areaIds: z.array(idSchema).min(1).max(MAX_AREA_COUNT),
  periodKey: idSchema,
});

/** Returns the function behind the ranking of schools and the monthly report. */
export function createSchoolStatsFunctions(context) {
  const definition = { roles: ['reviewer'], schema: listSchema };
  return { listSchoolStats: defineCallable(context, definition, listSchoolStats) };
}
