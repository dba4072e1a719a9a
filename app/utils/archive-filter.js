import { OPEN_DATE_RANGE, toTimeBounds } from './date-ranges.js';

/** The archive's choices before the user narrows the list. */
export const EMPTY_ARCHIVE_SELECTION = { ...OPEN_DATE_RANGE, kind: null, status: null };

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
  const scopeFilters = {
    ownReports: { teacherId: user.id },
    ownVisits: { officerId: user.id },
    ownArea: { ownAreaIds: user.areaIds, kind: selection.kind },
    school: { ownAreaIds: user.areaIds, kind: selection.kind, schoolId: school?.id },
  };
  return {
    ...scopeFilters[scope],
    ...toTimeBounds(selection),
    ...(selection.status && { status: selection.status }),
  };
}
