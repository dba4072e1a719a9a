import {
  buildLoginEmail,
  CodedError,
  FORMAT_VERSION,
  MINUTE_MS,
  toRecord,
} from '../../domain/index.js';
import { findUserByPhone } from './user-lookup.js';

const MAX_ATTEMPT_COUNT = 10;
const ATTEMPT_WINDOW_MS = 15 * MINUTE_MS;

// The attempt is counted before the password is checked, so parallel guesses cannot exceed the limit.
function reserveAttempt({ db, clock }, reference) {
  return db.runTransaction(async (transaction) => {
    const stored = toRecord(await transaction.get(reference));
    const nowMs = clock.now();
    const { attemptCount, deleteAtMs } =
      stored && nowMs < stored.deleteAtMs
        ? stored
        : { attemptCount: 0, deleteAtMs: nowMs + ATTEMPT_WINDOW_MS };

    if (attemptCount >= MAX_ATTEMPT_COUNT) {
      throw new CodedError(
        'too_many_attempts',
        `The phone number has reached its limit of ${MAX_ATTEMPT_COUNT} password attempts.`,
      );
    }
    transaction.set(reference, {
      formatVersion: FORMAT_VERSION,
      attemptCount: attemptCount + 1,
      deleteAt: new Date(deleteAtMs),
    });
  });
}

/**
 * Checks the password of the account with `phone` and returns `{ customToken }`. The app cannot
 * do this itself, because the login email of an account with a username is not derived from its
 * number. An unknown number takes the same steps and gets the same error as a wrong password.
 */
export async function verifyPhonePassword(context, { phone, password }) {
  const attemptsReference = context.db.collection('passwordAttempts').doc(phone);
  await reserveAttempt(context, attemptsReference);

  const user = await findUserByPhone(context.db, phone);
  const email = buildLoginEmail(user ?? { phone });
  const uid = await context.passwordVerifier.verifyPassword({ email, password });
  if (!user || uid !== user.id) {
    throw new CodedError('invalid_credentials', 'The phone number or password is incorrect.');
  }

  await attemptsReference.delete();
  return { customToken: await context.auth.createCustomToken(uid) };
}
