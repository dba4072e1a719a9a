import pMap from 'p-map';

import { buildLoginEmail, splitIntoBatches, toRecord } from '../../domain/index.js';
import { pickAssignment } from './user-documents.js';

// `getUsers` takes at most 100 identifiers.
const LOOKUP_BATCH_SIZE = 100;
const REPAIR_CONCURRENCY = 5;

async function createAccountIfMissing(auth, uid) {
  try {
    await auth.createUser({ uid });
  } catch (error) {
    if (error.code !== 'auth/uid-already-exists') throw error;
  }
}

/** Tells whether an Auth account has a password. */
export function hasPassword({ providerData }) {
  return providerData.some(({ providerId }) => providerId === 'password');
}

/** Copies a user record's rights to its custom claims, and creates a missing Auth account. */
export async function writeClaims({ auth }, user) {
  const claims = { ...pickAssignment(user), claimsVersion: user.claimsVersion };
  await createAccountIfMissing(auth, user.id);
  await auth.setCustomUserClaims(user.id, claims);
}

// Firestore decides who owns an identifier. Another holder of its email is either a user whose
// rename did not reach Auth, or an account that was never created by an admin.
async function releaseEmail({ auth, db }, email) {
  const { uid } = await auth.getUserByEmail(email);
  const holder = toRecord(await db.collection('users').doc(uid).get());
  if (holder) await auth.updateUser(uid, { email: buildLoginEmail(holder) });
  else await auth.deleteUser(uid);
}

/** Sets the sign-in email of a stored user. Call it only after the user's transaction commits. */
export async function writeLoginEmail(context, user) {
  const { auth } = context;
  const email = buildLoginEmail(user);
  // Writing an email ends the user's sessions, so an unchanged one is not written.
  if ((await auth.getUser(user.id)).email === email) return;
  try {
    await auth.updateUser(user.id, { email });
  } catch (error) {
    if (error.code !== 'auth/email-already-exists') throw error;
    await releaseEmail(context, email);
    await auth.updateUser(user.id, { email });
  }
}

/** Makes a user's Auth account agree with the stored user document. */
export async function restoreAuthAccount(context, userId) {
  const reference = context.db.collection('users').doc(userId);
  // The transaction's read lock keeps a concurrent change from being overwritten.
  const user = await context.db.runTransaction(async (transaction) => {
    const storedUser = toRecord(await transaction.get(reference));
    await writeClaims(context, storedUser);
    return storedUser;
  });
  await writeLoginEmail(context, user);
}

function isAccountCurrent(account, user) {
  return (
    account?.email === buildLoginEmail(user) &&
    account.customClaims?.claimsVersion === user.claimsVersion
  );
}

/** Restores the Auth account of each of the user records whose last write was interrupted. */
export async function repairAuthAccounts(context, users) {
  for (const batch of splitIntoBatches(users, LOOKUP_BATCH_SIZE)) {
    const lookup = await context.auth.getUsers(batch.map((user) => ({ uid: user.id })));
    const accounts = new Map(lookup.users.map((account) => [account.uid, account]));
    await pMap(
      batch.filter((user) => !isAccountCurrent(accounts.get(user.id), user)),
      (user) => restoreAuthAccount(context, user.id),
      { concurrency: REPAIR_CONCURRENCY },
    );
  }
}
