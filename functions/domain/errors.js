import { ACCOUNT_ERROR_STATUSES } from './accounts/errors.js';
import { ADMIN_ERROR_STATUSES } from './admin/errors.js';
import { IMPORT_ERROR_STATUSES } from './imports/errors.js';
import { OUTBOX_ERROR_STATUSES } from './outbox/errors.js';
import { REPORT_ERROR_STATUSES } from './reports/errors.js';

/** The catalogue of error codes, each with the status under which a callable reports it. */
export const ERROR_STATUSES = {
  invalid_input: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  stale_claims: 'unauthenticated',
  account_deactivated: 'permission-denied',
  forbidden: 'permission-denied',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  server_error: 'internal',
  network_unavailable: 'unavailable',
  timeout: 'deadline-exceeded',
  storage_failed: 'internal',
  ...ACCOUNT_ERROR_STATUSES,
  ...ADMIN_ERROR_STATUSES,
  ...IMPORT_ERROR_STATUSES,
  ...OUTBOX_ERROR_STATUSES,
  ...REPORT_ERROR_STATUSES,
};

/**
 * An expected failure. `message` is for developers; users see the translation of `code`, into
 * which `details` is interpolated.
 */
export class CodedError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'CodedError';
    this.code = code;
    this.details = details;
  }
}
