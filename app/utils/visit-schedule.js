import {
  calculateEvaluationAverage,
  DAY_MS,
  getDateKeyStartMs,
} from '@pathchitra/functions/domain';

/** A school is due for a visit this many days after its last one. */
export const VISIT_INTERVAL_DAYS = 30;

/** Returns the latest-captured of the outbox items `visits` for each school id. */
export function indexLatestVisits(visits) {
  const sortedVisits = [...visits].sort(
    (first, second) => first.capture.capturedAtMs - second.capture.capturedAtMs,
  );
  return new Map(sortedVisits.map((visit) => [visit.school.id, visit]));
}

/**
 * Returns `school` as it will be once the server has the outbox item `visit`, which it carries as
 * `localVisit`. As on the server, `lastVisitAtMs` only moves forward.
 */
export function applyLocalVisit(school, visit) {
  if (!visit || visit.capture.capturedAtMs <= (school.lastVisitAtMs ?? -Infinity)) return school;
  return { ...school, lastVisitAtMs: visit.capture.capturedAtMs, localVisit: visit };
}

/** Returns an outbox item's findings in the shape of the server's `lastVisit`. */
export function toFindings({ capture, fields }, officerName) {
  const { evaluation, ...visitFields } = fields;
  return {
    ...visitFields,
    visitId: null,
    capturedAtMs: capture.capturedAtMs,
    officerName,
    average: evaluation ? calculateEvaluationAverage(evaluation.scores) : null,
    strengths: evaluation?.strengths ?? null,
    suggestions: evaluation?.suggestions ?? null,
  };
}

/** Counts calendar days in Bangladesh since a school's last visit; Infinity before its first. */
export function countDaysSinceVisit({ lastVisitAtMs }, todayKey) {
  if (lastVisitAtMs === null) return Infinity;
  return Math.max(0, Math.ceil((getDateKeyStartMs(todayKey) - lastVisitAtMs) / DAY_MS));
}

/** Returns `schools` with the longest unvisited first. Ties keep their order. */
export function sortByLastVisit(schools) {
  return [...schools].sort(
    (first, second) => (first.lastVisitAtMs ?? 0) - (second.lastVisitAtMs ?? 0),
  );
}

/** Lists the schools that are due for a visit, the longest unvisited first. */
export function listDueSchools(schools, todayKey) {
  return sortByLastVisit(
    schools.filter((school) => countDaysSinceVisit(school, todayKey) >= VISIT_INTERVAL_DAYS),
  );
}
