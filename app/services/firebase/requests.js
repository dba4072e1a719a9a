import { CodedError } from '@pathchitra/functions/domain';
import pTimeout from 'p-timeout';

export const REQUEST_TIMEOUT_MS = 30_000;

const CODES_BY_FIREBASE_CODE = {
  'auth/network-request-failed': 'network_unavailable',
  'auth/too-many-requests': 'rate_limited',
  'auth/user-disabled': 'account_deactivated',
  'auth/user-token-expired': 'unauthenticated',
  'deadline-exceeded': 'timeout',
  'functions/deadline-exceeded': 'timeout',
  // The SDK reports a failed fetch, and a reply that is not JSON, as `internal`. The server's own
  // errors never reach this table, since they carry `details.code`.
  'functions/internal': 'network_unavailable',
  'functions/resource-exhausted': 'rate_limited',
  'functions/unauthenticated': 'unauthenticated',
  'permission-denied': 'forbidden',
  'resource-exhausted': 'rate_limited',
  unauthenticated: 'unauthenticated',
  unavailable: 'network_unavailable',
};

/** Converts an error of any Firebase SDK to a CodedError. */
export function toCodedError(error) {
  if (error instanceof CodedError) return error;
  const { code: serverCode, ...details } = error.details ?? {};
  const code = serverCode ?? CODES_BY_FIREBASE_CODE[error.code] ?? 'server_error';
  return new CodedError(code, error.message, details);
}

/** Awaits a Firebase request for at most `timeoutMs`. Every failure is a CodedError. */
export async function runRequest(request, timeoutMs = REQUEST_TIMEOUT_MS) {
  const timeoutError = new CodedError('timeout', `No reply within ${timeoutMs} ms.`);
  try {
    return await pTimeout(request, { milliseconds: timeoutMs, message: timeoutError });
  } catch (error) {
    throw toCodedError(error);
  }
}
