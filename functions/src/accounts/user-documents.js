import {
  buildSearchTokens,
  FORMAT_VERSION,
  listChanges,
  normalizeSearchText,
} from '../../domain/index.js';

/** Returns the role, school and areas of a user record. */
export function pickAssignment({ role, schoolId, areaIds }) {
  return { role, schoolId, areaIds };
}

/** Tells whether two records of a user differ in role, school or areas. */
export function isReassigned(previous, next) {
  return listChanges(previous, pickAssignment(next)).length > 0;
}

/**
 * Returns the `claimsVersion` that ends a user's current tokens. It comes from the clock so that
 * the version of a failed change, which a token may carry, is never issued for other claims.
 */
export function getNextClaimsVersion(user, nowMs) {
  return Math.max(user.claimsVersion + 1, nowMs);
}

/** Returns the record of a user after `fields` change, with its history and `claimsVersion`. */
export function applyUserFields(previous, fields, nowMs) {
  const next = { ...previous, ...fields };
  const hasNewAssignment = isReassigned(previous, next);
  if (hasNewAssignment) {
    const startedAtMs = previous.assignmentHistory.at(-1)?.endedAtMs ?? previous.createdAtMs;
    const endedAssignment = { ...pickAssignment(previous), startedAtMs, endedAtMs: nowMs };
    next.assignmentHistory = [...previous.assignmentHistory, endedAssignment];
  }
  if (hasNewAssignment || next.active !== previous.active) {
    next.claimsVersion = getNextClaimsVersion(previous, nowMs);
  }
  return next;
}

/** Converts a user record to the data of its document. */
export function buildUserDocument(user) {
  const { name, username, phone, active, claimsVersion } = user;
  const nationalPhone = phone?.replace(/^\+88/, '');
  return {
    formatVersion: FORMAT_VERSION,
    name,
    username,
    phone,
    ...pickAssignment(user),
    active,
    claimsVersion,
    assignmentHistory: user.assignmentHistory.map((assignment) => ({
      ...pickAssignment(assignment),
      startedAt: new Date(assignment.startedAtMs),
      endedAt: new Date(assignment.endedAtMs),
    })),
    // For the security rules, which cannot search `assignmentHistory`.
    formerRoles: [...new Set(user.assignmentHistory.map(({ role }) => role))],
    sortName: normalizeSearchText(name),
    searchTokens: buildSearchTokens([name, username, nationalPhone]),
    createdAt: new Date(user.createdAtMs),
  };
}
