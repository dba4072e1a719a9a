import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../useErrorMessage.js';
import { useFormatter } from '../useFormatter.js';

/** Returns why an outbox item is not sent yet and what happens next, or null if nothing failed. */
export function useOutboxNote({ status, lastError, nextTryAtMs }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const getErrorMessage = useErrorMessage();
  if (!lastError || status === 'uploading') return null;

  const errorMessage = getErrorMessage({ code: lastError });
  if (status === 'draft') return errorMessage;
  if (nextTryAtMs === null) return t('outbox.sendsWhenConnected');

  // The general messages ask the user to try again, which a queued report does by itself.
  const reason = t(`outbox.reasons.${lastError}`, { defaultValue: errorMessage });
  return t('outbox.nextTry', { reason, time: formatTime(nextTryAtMs) });
}
