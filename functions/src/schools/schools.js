import { schoolSchema } from '../../domain/index.js';
import { writeAuditEntry } from '../audit/audit-log.js';
import { parseInput } from '../input.js';
import { fetchRequiredRecord } from '../required-record.js';
import { assertKeysAreFree } from '../unique-keys.js';
import { getCountChange, writeCountChanges } from './area-counts.js';
import { buildClosureUpdate, buildSchoolDocuments, buildSchoolUpdate } from './school-documents.js';
import { writeNewSchool, writeSchoolUpdate } from './school-store.js';
import { fetchAreaOfType } from './upazilas.js';

/** Registers a school from fields that `schoolSchema` has parsed. Returns `{ schoolId }`. */
export async function createSchool(context, actor, fields) {
  const { db, clock } = context;
  const upazila = await fetchAreaOfType(db, fields.areaId, 'upazila');
  const documents = buildSchoolDocuments({ fields, upazila, nowMs: clock.now() });
  const { id, school, changes } = documents;

  await db.runTransaction(async (transaction) => {
    await assertKeysAreFree(db, transaction, changes);
    writeNewSchool(db, transaction, documents);
    writeCountChanges(db, transaction, [getCountChange(school, 1)]);
    const subject = { id, name: school.name };
    const entry = { actor, action: 'created', subjectType: 'school', subject, changes };
    writeAuditEntry(context, transaction, entry);
  });
  return { schoolId: id };
}

async function commitSchoolUpdate(context, { actor, action, schoolId }, buildUpdate) {
  const { db } = context;
  await db.runTransaction(async (transaction) => {
    const previous = await fetchRequiredRecord(transaction, db.collection('schools').doc(schoolId));
    const update = await buildUpdate(previous);
    const { changes } = update;
    if (changes.length === 0) return;
    await assertKeysAreFree(db, transaction, changes);

    const next = { ...previous, ...update.school };
    writeSchoolUpdate(db, transaction, update);
    writeCountChanges(db, transaction, [getCountChange(previous, -1), getCountChange(next, 1)]);
    const entry = { actor, action, subjectType: 'school', subject: next, changes };
    writeAuditEntry(context, transaction, entry);
  });
}

/** Changes only the given fields of a school, so a concurrent change to the others is kept. */
export function updateSchool(context, actor, { schoolId, ...changedFields }) {
  return commitSchoolUpdate(context, { actor, action: 'updated', schoolId }, async (school) => {
    const fields = parseInput(schoolSchema, { ...school, ...changedFields });
    const upazila = await fetchAreaOfType(context.db, fields.areaId, 'upazila');
    return buildSchoolUpdate({ school, fields, upazila, nowMs: context.clock.now() });
  });
}

/** Closes or reopens a school. A closed school keeps its EIIN and leaves the area counts. */
export function setSchoolClosed(context, actor, { schoolId, isClosed }) {
  const action = isClosed ? 'closed' : 'reopened';
  return commitSchoolUpdate(context, { actor, action, schoolId }, (school) =>
    buildClosureUpdate({ school, isClosed, nowMs: context.clock.now() }),
  );
}
