import { CodedError } from '../../domain/index.js';

const REQUEST_TIMEOUT_MS = 10_000;

const CREDENTIAL_FAILURES = [
  'INVALID_LOGIN_CREDENTIALS',
  'INVALID_PASSWORD',
  'EMAIL_NOT_FOUND',
  'USER_DISABLED',
];

/**
 * Returns a verifier on the Identity Toolkit REST API at `baseUrl`; the Admin SDK cannot check a
 * password. `verifyPassword` resolves to the account's uid, or to null for incorrect credentials.
 */
export function createPasswordVerifier({ baseUrl, getApiKey }) {
  async function verifyPassword({ email, password }) {
    const response = await fetch(`${baseUrl}/v1/accounts:signInWithPassword?key=${getApiKey()}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email, password, returnSecureToken: true }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.json();
    if (response.ok) return body.localId;

    // The message is `CODE` or `CODE : explanation`.
    const [code] = String(body.error?.message).split(' : ');
    if (CREDENTIAL_FAILURES.includes(code)) return null;
    if (code === 'TOO_MANY_ATTEMPTS_TRY_LATER') {
      throw new CodedError('too_many_attempts', 'Identity Toolkit is limiting sign-in attempts.');
    }
    throw Object.assign(new Error(`Identity Toolkit replied ${response.status}: ${code}`), {
      code,
    });
  }

  return { verifyPassword };
}
