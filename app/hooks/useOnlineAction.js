import { isConnectionError } from '@pathchitra/functions/domain';
import { useRef, useState } from 'react';

import { useNoInternetDialog } from './useNoInternetDialog.js';

/**
 * Runs a user's `action` that needs the server, one call at a time. A connection failure opens
 * the no-internet dialog, whose Retry repeats the call; any other failure becomes `error`.
 */
export function useOnlineAction(action) {
  const showNoInternetDialog = useNoInternetDialog();
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function runAction(input) {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(input);
    } catch (actionError) {
      if (isConnectionError(actionError.code))
        showNoInternetDialog({ onRetry: () => runAction(input) });
      else setError(actionError);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning, error, clearError: () => setError(null) };
}
