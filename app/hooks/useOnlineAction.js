import { isConnectionError } from '@pathchitra/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { showToast } from '../utils/toast.js';
import { useErrorMessage } from './useErrorMessage.js';
import { useNoInternetDialog } from './useNoInternetDialog.js';

/**
 * Runs a user's `action` that needs the server, one call at a time. A connection failure opens
 * the no-internet dialog, whose Retry repeats the call; any other failure becomes `error`.
 * Once the screen has lost the focus, a failure is only a toast, which interrupts no other screen.
 */
export function useOnlineAction(action) {
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const showNoInternetDialog = useNoInternetDialog();
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  function reportFailure(actionError, onRetry) {
    if (!navigation.isFocused()) showToast(getErrorMessage(actionError), 'danger');
    else if (isConnectionError(actionError.code)) showNoInternetDialog({ onRetry });
    else setError(actionError);
  }

  async function runAction(input) {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(input);
    } catch (actionError) {
      reportFailure(actionError, () => runAction(input));
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning, error, clearError: () => setError(null) };
}
