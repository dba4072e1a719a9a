import { useContext } from 'react';

import { NoInternetDialogContext } from '../contexts/NoInternetDialogContext.js';

/**
 * Returns `showNoInternetDialog({ onRetry, onSave })`, for a user's own action that failed. Without
 * `onSave`, the dialog offers Close in place of "Save for later".
 */
export function useNoInternetDialog() {
  return useContext(NoInternetDialogContext);
}
