import { listChanges } from '../../../domain/index.js';
import { repairAuthAccounts } from '../../accounts/auth-accounts.js';
import { buildCellCause, omitEmptyFields } from '../cells.js';
import { planExistingRecord, planRejection } from '../outcomes.js';
import { fetchListedOwners } from '../owners.js';
import { resolveUserAreas } from './user-areas.js';

// Both return `{ cause }`, or the new assignment with its `change`, or `{}` to keep the stored one.

function planSchool({ cells, fields: { eiin } }, user, schoolsByEiin) {
  if (!eiin) return user?.schoolId ? {} : { cause: buildCellCause(cells, 'eiin') };
  const school = schoolsByEiin.get(eiin);
  if (!school) return { cause: { code: 'unknown_school', value: eiin } };
  if (school.id === user?.schoolId) return {};
  if (school.isClosed) return { cause: { code: 'assigned_school_closed' } };
  return { schoolId: school.id, change: { field: 'school', from: null, to: school.name } };
}

function planAreas({ cells }, user, areaResolver) {
  const { areas, cause } = resolveUserAreas(cells, areaResolver);
  if (cause) return { cause };
  const storedAreas = (user?.areaIds ?? []).map(areaResolver.getArea);
  if (areas.length === 0) return storedAreas.length > 0 ? {} : { cause: { code: 'missing_area' } };
  if (areas.length === storedAreas.length && areas.every((area) => storedAreas.includes(area))) {
    return {};
  }
  const [from, to] = [storedAreas, areas].map((list) => list.map(({ name }) => name).join(', '));
  return { areas, change: { field: 'areas', from: from || null, to } };
}

/**
 * Fetches the stored users and schools that `rows` name. A user whose creation was interrupted
 * looks unchanged and would never be written again, so their Auth account is completed here.
 */
export async function fetchUserRecords(context, rows) {
  const [usersByPhone, usersByUsername, schoolsByEiin] = await Promise.all(
    ['phone', 'username', 'eiin'].map((field) => fetchListedOwners(context.db, field, rows)),
  );
  await repairAuthAccounts(context, [...usersByPhone.values()]);
  return { usersByPhone, usersByUsername, schoolsByEiin };
}

/** Adds to each parsed row its `status`, and what is needed to write it. */
export function planUsers(rows, records, areaResolver, options) {
  const { usersByPhone, usersByUsername, schoolsByEiin } = records;

  function planRow(row) {
    if (row.cause) return planRejection(row.cause);
    const { name, username, phone, eiin } = row.fields;
    const user = usersByPhone.get(phone);
    if (user?.role === 'admin') return planRejection({ code: 'admin_account' });
    const usernameOwner = usersByUsername.get(username);
    if (usernameOwner && usernameOwner.id !== user?.id) {
      return planRejection({ code: 'username_taken', ownerName: usernameOwner.name });
    }

    const role = row.fields.role ?? user?.role ?? (eiin && 'teacher');
    if (!role) return planRejection({ code: 'missing_role' });
    const { cause, schoolId, areas, change } =
      role === 'teacher'
        ? planSchool(row, user, schoolsByEiin)
        : planAreas(row, user, areaResolver);
    if (cause) return planRejection(cause);

    const profile = omitEmptyFields({ name, username, phone, role });
    const fields = omitEmptyFields({ ...profile, schoolId });
    if (!user) return { status: 'new', fields, areas };
    const changes = [...listChanges(user, profile), change].filter(Boolean);
    return { ...planExistingRecord(changes, options), fields, areas, user };
  }
  return rows.map((row) => ({ ...row, ...planRow(row) }));
}
