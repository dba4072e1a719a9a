import { createInterface } from 'node:readline';

import {
  MIN_PASSWORD_LENGTH,
  passwordSchema,
  userProfileSchema,
} from '../../functions/domain/index.js';
import { hasPassword } from '../../functions/src/accounts/auth-accounts.js';
import { createUserAccount } from '../../functions/src/accounts/user-accounts.js';
import { ensureGeography } from '../../functions/src/schools/area-documents.js';
import { fetchKeyOwners } from '../../functions/src/unique-keys.js';

export const usage = `create-admin --name NAME [--username USERNAME] [--phone PHONE]
  Creates an administrator, and the divisions and districts if they are missing. One of
  --username and --phone is required. The password is asked for, or read from standard input.`;

export const options = {
  name: { type: 'string' },
  username: { type: 'string' },
  phone: { type: 'string' },
};

const OPTION_REQUIREMENTS = {
  name: '--name is required and holds at most 100 characters.',
  username:
    '--username must have 3 to 40 letters, digits, ".", "_" or "-", and start with a letter.',
  phone: '--phone must be a Bangladeshi mobile number, and is required without --username.',
};

function parseProfile(values) {
  const result = userProfileSchema.safeParse(values);
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => OPTION_REQUIREMENTS[issue.path[0]]);
  throw new Error([...new Set(messages), '', usage].join('\n'));
}

// The password is not an option because arguments show in the shell history and the process list.
async function readPassword() {
  const { isTTY = false } = process.stdin;
  // Without an `output` stream, readline does not echo what is typed.
  const input = createInterface({ input: process.stdin, terminal: isTTY });
  const lines = input[Symbol.asyncIterator]();
  const readLine = async (prompt) => {
    if (isTTY) console.error(prompt);
    const { value, done } = await lines.next();
    if (done) throw new Error('Standard input ended before a password was given.');
    return value;
  };

  try {
    const text = await readLine('Password (not shown):');
    const { data: password } = passwordSchema.safeParse(text);
    if (!password) {
      throw new Error(`The password needs at least ${MIN_PASSWORD_LENGTH} characters.`);
    }
    if (isTTY && (await readLine('Repeat the password:')) !== text) {
      throw new Error('The two passwords differ.');
    }
    return password;
  } finally {
    input.close();
  }
}

// A run that failed between Firestore and Auth leaves an admin without an Auth password.
async function findIncompleteAdminId({ auth, db }, profile) {
  const field = profile.username ? 'username' : 'phone';
  const [owner] = (await fetchKeyOwners(db, field, [profile[field]])).values();
  if (!owner) return undefined;

  const [account] = (await auth.getUsers([{ uid: owner.id }])).users;
  const isInUse = account && (hasPassword(account) || account.metadata.lastSignInTime);
  if (owner.role === 'admin' && owner.active && !isInUse) return owner.id;
  throw new Error(`A user with --${field} ${profile[field]} already exists.`);
}

/** Creates the geography and one administrator. */
export async function runCommand({ values, createContext }) {
  const profile = parseProfile(values);
  const password = await readPassword();

  const context = await createContext();
  await ensureGeography(context);
  const userId = await findIncompleteAdminId(context, profile);
  await createUserAccount(context, null, { ...profile, userId, role: 'admin', password });
  console.log(`Created the administrator. Sign in as ${profile.username ?? profile.phone}.`);
}
