import { FieldValue } from 'firebase-admin/firestore';

import { CodedError, listChanges, summarizeSchool } from '../../domain/index.js';
import { writeAuditEntry } from '../audit/audit-log.js';
import { fetchRequiredRecord } from '../required-record.js';
import { assertKeysAreFree, writeKeyChanges } from '../unique-keys.js';
import { buildUserDocument } from './user-documents.js';

/** The `previous` record of a user who is being created. */
export const ABSENT_USER = { schoolId: null, areaIds: [] };

function isActiveAdmin(user) {
  return user.role === 'admin' && user.active;
}

async function assertAdminRemains(db, transaction, { previous, next }) {
  if (!isActiveAdmin(previous) || isActiveAdmin(next)) return;
  const activeAdmins = await transaction.get(
    db.collection('users').where('role', '==', 'admin').where('active', '==', true).limit(2),
  );
  if (activeAdmins.size < 2) {
    throw new CodedError('last_admin', `User ${next.id} is the last active admin.`);
  }
}

function fetchAssignedSchool(db, transaction, { schoolId }) {
  return schoolId && fetchRequiredRecord(transaction, db.collection('schools').doc(schoolId));
}

async function listSchoolChanges(db, transaction, { previous, next }) {
  if (previous.schoolId === next.schoolId) return [];
  const previousSchool = await fetchAssignedSchool(db, transaction, previous);
  const nextSchool = await fetchAssignedSchool(db, transaction, next);
  if (nextSchool?.isClosed) {
    throw new CodedError('assigned_school_closed', `School ${nextSchool.id} is closed.`);
  }
  return [
    { field: 'school', from: summarizeSchool(previousSchool), to: summarizeSchool(nextSchool) },
  ];
}

function writeTeacherCounts(db, transaction, { previous, next }) {
  const previousSchoolId = previous.active ? previous.schoolId : null;
  const nextSchoolId = next.active ? next.schoolId : null;
  if (previousSchoolId === nextSchoolId) return;

  const incrementTeacherCount = (schoolId, difference) =>
    transaction.update(db.collection('schools').doc(schoolId), {
      teacherCount: FieldValue.increment(difference),
      updatedAt: FieldValue.serverTimestamp(),
    });
  if (previousSchoolId) incrementTeacherCount(previousSchoolId, -1);
  if (nextSchoolId) incrementTeacherCount(nextSchoolId, 1);
}

/**
 * Checks the change of a user from the record `previous` to `next`, and adds its writes to the
 * transaction: the document, unique keys, the schools' teacher counts and the audit entry.
 */
export async function writeUserChange(context, transaction, change) {
  const { db } = context;
  const { actor, action, previous, next } = change;
  const { name, username, phone, role, areaIds, active } = next;
  const changes = [
    ...listChanges(previous, { name, username, phone, role, areaIds, active }),
    ...(await listSchoolChanges(db, transaction, change)),
  ];
  if (changes.length === 0 && next.claimsVersion === previous.claimsVersion) return;
  await assertKeysAreFree(db, transaction, changes);
  await assertAdminRemains(db, transaction, change);

  transaction.set(db.collection('users').doc(next.id), buildUserDocument(next));
  writeKeyChanges(db, transaction, next.id, changes);
  writeTeacherCounts(db, transaction, change);
  const entry = { actor, action, subjectType: 'user', subject: next, changes };
  writeAuditEntry(context, transaction, entry);
}
