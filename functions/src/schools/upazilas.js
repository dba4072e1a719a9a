import { FieldValue } from 'firebase-admin/firestore';

import { CodedError, listChanges, toRecord } from '../../domain/index.js';
import { writeAuditEntry } from '../audit/audit-log.js';
import { buildNameKey } from '../imports/name-key.js';
import { fetchRequiredRecord } from '../required-record.js';
import { buildAreaDocument } from './area-documents.js';
import { createRandomId } from './random-id.js';

/** Returns an area's record, or throws `not_found` unless it exists and has the given type. */
export async function fetchAreaOfType(db, areaId, type) {
  const area = toRecord(await db.collection('areas').doc(areaId).get());
  if (area?.type !== type) throw new CodedError('not_found', `No ${type} has the id ${areaId}.`);
  return area;
}

function listNameKeys({ name, nameBn }) {
  return [name, nameBn].filter(Boolean).map(buildNameKey);
}

async function assertNamesAreFree(db, transaction, upazila) {
  const siblings = await transaction.get(
    db.collection('areas').where('parentId', '==', upazila.parentId),
  );
  const nameKeys = listNameKeys(upazila);
  const duplicate = siblings.docs
    .map(toRecord)
    .filter((sibling) => sibling.id !== upazila.id)
    .find((sibling) => listNameKeys(sibling).some((key) => nameKeys.includes(key)));
  if (!duplicate) return;
  throw new CodedError('area_name_taken', `Upazila ${duplicate.id} has the same name.`, {
    field: 'name',
    areaId: duplicate.id,
    ownerName: duplicate.name,
  });
}

/** Adds an upazila or city thana to a district, and returns its id, names and `areaPath`. */
export async function createUpazila(context, actor, { districtId, name, nameBn = null }) {
  const { db } = context;
  const id = createRandomId();
  const parent = await fetchAreaOfType(db, districtId, 'district');
  const document = buildAreaDocument({ id, name, nameBn, type: 'upazila', parent });
  const upazila = { id, name, nameBn, parentId: districtId, areaPath: document.areaPath };
  const changes = listChanges({}, { name, nameBn, districtId });

  await db.runTransaction(async (transaction) => {
    await assertNamesAreFree(db, transaction, upazila);
    transaction.create(db.collection('areas').doc(id), document);
    const entry = { actor, action: 'created', subjectType: 'area', subject: upazila, changes };
    writeAuditEntry(context, transaction, entry);
  });
  return upazila;
}

/** Renames an upazila. Its former names become aliases, so older lists still import. */
export async function renameUpazila(context, actor, { areaId, name, nameBn }) {
  const { db } = context;
  const reference = db.collection('areas').doc(areaId);
  await fetchAreaOfType(db, areaId, 'upazila');

  await db.runTransaction(async (transaction) => {
    const upazila = await fetchRequiredRecord(transaction, reference);
    const changes = listChanges(upazila, { name, nameBn });
    if (changes.length === 0) return;
    const subject = { ...upazila, name, nameBn };
    await assertNamesAreFree(db, transaction, subject);

    const formerNames = changes.map((change) => change.from).filter(Boolean);
    const aliases = [...new Set([...upazila.aliases, ...formerNames])];
    const updatedAt = FieldValue.serverTimestamp();
    transaction.update(reference, { name, nameBn, aliases, updatedAt });
    const entry = { actor, action: 'updated', subjectType: 'area', subject, changes };
    writeAuditEntry(context, transaction, entry);
  });
}
