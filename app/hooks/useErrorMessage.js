import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function from an error to the sentence that a user reads, never a code. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return useCallback(
    ({ code, details = {} }) => t([`errors.${code}`, 'errors.server_error'], { replace: details }),
    [t],
  );
}
