import { normalizePhoneNumber } from '../identifiers.js';
import { cleanText, normalizeSearchText, toAsciiDigits } from '../text.js';
import { z } from '../zod.js';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

// `.invalid` is reserved (RFC 2606), so nobody can receive a password reset mail for an account.
const LOGIN_EMAIL_DOMAIN = 'users.pathchitra.invalid';

// The leading letter keeps usernames apart from phone numbers; the rest is a valid email local part.
const USERNAME_PATTERN = /^(?=.{3,40}$)[a-z](?:[._-]?[a-z0-9])+$/;

/** 3 to 40 ASCII letters, digits and inner `.`, `_` or `-`. The output is in lower case. */
export const usernameSchema = z
  .string('validation.required')
  .overwrite(normalizeSearchText)
  .min(1, 'validation.required')
  .regex(USERNAME_PATTERN, 'accounts.validation.username');

/** A Bangladeshi mobile number in any common notation. The output is `+8801XXXXXXXXX`. */
export const phoneSchema = z
  .string('validation.required')
  .trim()
  .min(1, 'validation.required')
  .transform(normalizePhoneNumber)
  .pipe(z.string('accounts.validation.phone'));

// The keyboard's digit script and a trailing space from word completion are hidden in a password
// field, so they must not matter. Letter case does.
function normalizePassword(text) {
  return toAsciiDigits(cleanText(text));
}

/** A password that is typed to be checked. It is normalized like a new one. */
export const currentPasswordSchema = z
  .string('validation.required')
  .overwrite(normalizePassword)
  .min(1, 'validation.required')
  .max(MAX_PASSWORD_LENGTH, 'validation.tooLong');

/** A new password. Store the output, which is normalized. */
export const passwordSchema = currentPasswordSchema.min(
  MIN_PASSWORD_LENGTH,
  'accounts.validation.passwordTooShort',
);

/** Returns `{ phone }` or `{ username }` for the text of the sign-in field, or null. */
export function parseLoginIdentifier(text) {
  const phone = normalizePhoneNumber(text);
  if (phone) return { phone };
  const { data: username } = usernameSchema.safeParse(text);
  return username ? { username } : null;
}

export const passwordSignInSchema = z.object({
  identifier: z.string().refine(parseLoginIdentifier, 'accounts.validation.identifier'),
  password: currentPasswordSchema,
});

/** Returns an account's synthetic Firebase Auth email, from normalized values. */
export function buildLoginEmail({ username, phone }) {
  return `${username || phone.replace('+', '')}@${LOGIN_EMAIL_DOMAIN}`;
}
