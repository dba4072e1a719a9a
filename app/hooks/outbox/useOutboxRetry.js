import { isConnectionError } from '@pathchitra/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../utils/toast.js';
import { useNoInternetDialog } from '../useNoInternetDialog.js';
import { useUserOutbox } from './useUserOutbox.js';

/** Returns the user's own Retry: it sends every queued report at once, then shows the result. */
export function useOutboxRetry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getState, sendNow } = useUserOutbox();
  const showNoInternetDialog = useNoInternetDialog();

  return async function retrySending() {
    const earlierSentCount = getState().sentItems.length;
    await sendNow();
    const { items, sentItems } = getState();
    const sentCount = sentItems.length - earlierSentCount;
    if (sentCount > 0) showToast(t('outbox.sentCount', { count: sentCount }));

    // A run can take minutes, and by then the user may be in the camera or a form.
    if (navigation.isFocused() && items.some((item) => isConnectionError(item.lastError))) {
      showNoInternetDialog({
        onRetry: retrySending,
        onSave: () => showToast(t('outbox.confirmation.queued.title'), 'warning'),
      });
    }
  };
}
