export const ACCOUNT_ERROR_STATUSES = {
  invalid_credentials: 'unauthenticated',
  incorrect_password: 'unauthenticated',
  too_many_attempts: 'resource-exhausted',
  weak_password: 'invalid-argument',
  login_code_incorrect: 'unauthenticated',
  login_code_expired: 'unauthenticated',
  login_code_daily_limit: 'resource-exhausted',
};
