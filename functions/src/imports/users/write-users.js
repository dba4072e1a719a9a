import pMap from 'p-map';

import { createUserAccount, updateUserAccount } from '../../accounts/user-accounts.js';
import { planRejection } from '../outcomes.js';
import { groupRows } from '../parse-rows.js';

const WRITE_CONCURRENCY = 10;

// What another admin's change between the plan and the write can cause.
const CONFLICT_CODES = ['phone_taken', 'username_taken', 'assigned_school_closed'];

async function writeUser(context, entry, { actor, getStoredArea }) {
  const { fields, areas, user } = entry;
  const input = { ...fields, areaIds: areas?.map((area) => getStoredArea(area).id) };
  try {
    if (user) await updateUserAccount(context, actor, { ...input, userId: user.id });
    else await createUserAccount(context, actor, input);
    return entry;
  } catch (error) {
    if (!CONFLICT_CODES.includes(error.code)) throw error;
    return { ...entry, ...planRejection({ ...error.details, code: error.code }) };
  }
}

/**
 * Writes one batch of planned users, without any password, and returns the entries with their
 * final status.
 */
export async function writeUsers(context, entries, request) {
  // Each teacher's transaction updates the school, so those of one school go one at a time.
  const groups = groupRows(entries, (entry) => entry.fields.schoolId ?? entry);
  const writeGroup = (group) =>
    pMap(group, (entry) => writeUser(context, entry, request), { concurrency: 1 });
  return (await pMap(groups, writeGroup, { concurrency: WRITE_CONCURRENCY })).flat();
}
