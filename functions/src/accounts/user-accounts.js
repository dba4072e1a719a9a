import {
  assignmentSchema,
  CodedError,
  newUserSchema,
  pickChangedFields,
  removeContainedAreas,
  toRecord,
  userProfileSchema,
} from '../../domain/index.js';
import { parseInput } from '../input.js';
import { fetchRequiredRecord } from '../required-record.js';
import { restoreAuthAccount, writeClaims, writeLoginEmail } from './auth-accounts.js';
import { applyUserFields, getNextClaimsVersion, isReassigned } from './user-documents.js';
import { ABSENT_USER, writeUserChange } from './user-store.js';

async function resolveAreaIds(db, areaIds) {
  if (areaIds.length === 0) return [];
  const snapshots = await db.getAll(...areaIds.map((id) => db.collection('areas').doc(id)));
  const missingArea = snapshots.find((snapshot) => !snapshot.exists);
  if (missingArea) throw new CodedError('not_found', `Area ${missingArea.id} does not exist.`);
  return removeContainedAreas(snapshots.map(toRecord)).map((area) => area.id);
}

/**
 * Commits `buildChange(previous)`, which returns `{ action, next }`. The claims are written
 * before the commit, so an app that sees the new `claimsVersion` gets them with its next token.
 * They are written even when nothing changed, so that a repeated request repairs a failed one.
 */
async function commitUserChange(context, { actor, userId }, buildChange) {
  const { db } = context;
  let areClaimsWritten = false;
  let user;
  try {
    user = await db.runTransaction(async (transaction) => {
      const previous = await fetchRequiredRecord(transaction, db.collection('users').doc(userId));
      const { action, next } = await buildChange(previous);
      await writeUserChange(context, transaction, { actor, action, previous, next });
      areClaimsWritten = true;
      await writeClaims(context, next);
      return next;
    });
  } catch (error) {
    if (areClaimsWritten) await restoreAuthAccount(context, userId);
    throw error;
  }
  await writeLoginEmail(context, user);
  return user;
}

/** Changes only the given profile and assignment fields of a user, and returns the record. */
export function updateUserAccount(context, actor, { userId, ...changedFields }) {
  return commitUserChange(context, { actor, userId }, async (previous) => {
    const merged = { ...previous, ...pickChangedFields(previous, changedFields) };
    const profile = parseInput(userProfileSchema, merged);
    const assignment = parseInput(assignmentSchema, merged);
    const areaIds = await resolveAreaIds(context.db, assignment.areaIds);
    const fields = { ...profile, ...assignment, areaIds };
    const next = applyUserFields(previous, fields, context.clock.now());
    return { action: isReassigned(previous, next) ? 'transferred' : 'updated', next };
  });
}

/**
 * Deactivates or reactivates a user. The Auth account stays enabled, so that the user's app can
 * read their own document and tell them.
 */
export function setUserActive(context, actor, { userId, active }) {
  return commitUserChange(context, { actor, userId }, (previous) => ({
    action: active ? 'reactivated' : 'deactivated',
    next: applyUserFields(previous, { active }, context.clock.now()),
  }));
}

/** Sets a new password and ends the user's sessions on every phone. */
export function resetUserPassword(context, actor, { userId, password }) {
  const { auth, clock } = context;
  return commitUserChange(context, { actor, userId }, async (previous) => {
    // Sessions end before the version changes, so none of them can fetch the new claims.
    await writeClaims(context, previous);
    await auth.updateUser(userId, { password });
    await auth.revokeRefreshTokens(userId);
    const claimsVersion = getNextClaimsVersion(previous, clock.now());
    return { action: 'passwordReset', next: { ...previous, claimsVersion } };
  });
}

/**
 * Creates a user from the fields of `newUserSchema`, and returns the record. A repeated request
 * with the same `userId` completes the first one instead of creating a second user.
 */
export async function createUserAccount(context, actor, input) {
  const { auth, db, clock } = context;
  const { password, ...fields } = parseInput(newUserSchema, input);
  const userId = input.userId ?? db.collection('users').doc().id;
  const user = {
    ...fields,
    id: userId,
    areaIds: await resolveAreaIds(db, fields.areaIds),
    active: true,
    claimsVersion: 1,
    assignmentHistory: [],
    createdAtMs: clock.now(),
  };

  const isNew = await db.runTransaction(async (transaction) => {
    if ((await transaction.get(db.collection('users').doc(userId))).exists) return false;
    const change = { actor, action: 'created', previous: ABSENT_USER, next: user };
    await writeUserChange(context, transaction, change);
    return true;
  });
  if (!isNew) {
    const updatedUser = await updateUserAccount(context, actor, { userId, ...fields });
    return password ? resetUserPassword(context, actor, { userId, password }) : updatedUser;
  }
  await writeClaims(context, user);
  await writeLoginEmail(context, user);
  if (password) await auth.updateUser(userId, { password });
  return user;
}
