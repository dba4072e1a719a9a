import { FieldValue } from 'firebase-admin/firestore';

import { listChanges } from '../../../domain/index.js';
import { writeAuditEntry } from '../../audit/audit-log.js';
import { fetchRequiredRecord } from '../../required-record.js';
import { createUpazila, fetchAreaOfType } from '../../schools/upazilas.js';
import { isBangla } from '../name-key.js';
import { buildAreaKey, formatUpazilaName, listAreaNames } from './area-names.js';
import { describeNames, findSimilarName } from './similar-names.js';

async function storeUpazila(context, actor, { parentId, name, nameBn }) {
  try {
    return await createUpazila(context, actor, { districtId: parentId, name, nameBn });
  } catch (error) {
    // Another admin or import created it after the plan was made.
    if (error.code !== 'area_name_taken') throw error;
    return fetchAreaOfType(context.db, error.details.areaId, 'upazila');
  }
}

// An upazila that one list created has a name in that list's script only. A mapped name supplies
// the other, unless it sounds different, as a thana mapped to the upazila around it does.
function buildMissingName(area, name, district) {
  const isMissing = isBangla(name) ? !area.nameBn : isBangla(area.name);
  const areaNames = describeNames([area.name], district);
  if (!isMissing || !findSimilarName(describeNames([name], district), [areaNames])) return {};
  return { [isBangla(name) ? 'nameBn' : 'name']: formatUpazilaName(name, district) };
}

function storeAlias(context, actor, areaId, { name, district }) {
  const { db } = context;
  const reference = db.collection('areas').doc(areaId);
  return db.runTransaction(async (transaction) => {
    const area = await fetchRequiredRecord(transaction, reference);
    const aliases = [...new Set([...area.aliases, name])];
    const fields = { aliases, ...buildMissingName(area, name, district) };
    const changes = listChanges(area, fields);
    const entry = { actor, action: 'updated', subjectType: 'area', subject: area, changes };
    transaction.update(reference, { ...fields, updatedAt: FieldValue.serverTimestamp() });
    writeAuditEntry(context, transaction, entry);
  });
}

function isKnownAs(area, { name, district }) {
  const key = buildAreaKey(name, district);
  return listAreaNames(area).some((areaName) => buildAreaKey(areaName, district) === key);
}

/**
 * Creates the upazilas that the admin chose for a resolver's `groups`, and stores each mapped name
 * as an alias, so that no later import asks again. Returns the created upazilas by pending id.
 */
export async function saveAreaChoices(context, actor, groups) {
  const createdUpazilas = new Map();
  for (const group of groups.filter(({ target }) => target)) {
    const { target } = group;
    if (target.isPending && !createdUpazilas.has(target.id)) {
      createdUpazilas.set(target.id, await storeUpazila(context, actor, target));
    }
    const area = createdUpazilas.get(target.id) ?? target;
    if (!isKnownAs(area, group)) await storeAlias(context, actor, area.id, group);
  }
  return createdUpazilas;
}
