import { OPEN_DATE_RANGE, toTimeBounds } from './date-ranges.js';

/**
 * The archive's choices before the user narrows the list. `type` is a report kind or, since a
 * teacher has only class reports, their content type.
 */
export const EMPTY_ARCHIVE_SELECTION = { ...OPEN_DATE_RANGE, type: null, status: null };

const SCOPES_BY_ROLE = {
  teacher: ['ownReports'],
  officer: ['ownVisits', 'ownArea'],
  reviewer: ['ownArea'],
};

/** Lists the sets of reports that a role can browse, or only that of `school` when one is given. */
export function listArchiveScopes(role, school) {
  return school ? ['school'] : SCOPES_BY_ROLE[role];
}

/** Builds the report filter for one of `listArchiveScopes` and the user's `selection`. */
export function buildArchiveFilter({ scope, user, school, selection }) {
  const { type, status } = selection;
  const scopeFilters = {
    ownReports: { teacherId: user.id, contentType: type },
    ownVisits: { officerId: user.id },
    ownArea: { ownAreaIds: user.areaIds, kind: type },
    school: { ownAreaIds: user.areaIds, kind: type, schoolId: school?.id },
  };
  const filter = { ...scopeFilters[scope], ...toTimeBounds(selection), status };
  // Without its empty choices, a teacher's filter equals Home's and shares its saved result.
  return Object.fromEntries(Object.entries(filter).filter(([, value]) => value !== null));
}
