import { STATS_COLLECTIONS, sumStats } from '@pathchitra/functions/domain';

import { createAreaTree, createSchool, createUser, fetchStoredRecord } from './factories.js';
import { parseLocalTime, sendClassReport } from './reports.js';

export const RECEIVED_AT_MS = parseLocalTime('2027-01-14 12:00');

/** Creates a school with one teacher in a new division. Returns all five records. */
export async function createSchoolWithTeacher(schoolOverrides) {
  const areas = await createAreaTree();
  const school = await createSchool(areas.upazila, schoolOverrides);
  const teacher = await createUser({ role: 'teacher', schoolId: school.id });
  return { ...areas, school, teacher };
}

/** Returns an area's stored statistics for a period, summed over the school levels. */
export async function fetchStatValues(area, periodKey, periodType = 'day') {
  const record = await fetchStoredRecord(STATS_COLLECTIONS[periodType], `${area.id}_${periodKey}`);
  return sumStats(record ? [record] : []);
}

/** Sends a class report captured at `localTime`. By default it arrives at `RECEIVED_AT_MS`. */
export function sendCapture({ teacher, school }, localTime, options) {
  const times = { capturedAtMs: parseLocalTime(localTime), receivedAtMs: RECEIVED_AT_MS };
  return sendClassReport({ teacher, school, ...times, ...options });
}
