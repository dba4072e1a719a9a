import { isConnectionError } from '@pathchitra/functions/domain';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useErrorMessage } from '../hooks/useErrorMessage.js';
import EmptyState from './EmptyState.js';

/** Replaces content that could not be loaded, with the cause and Retry. */
export default function ErrorState({ error, isCompact, isRetrying, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = isConnectionError(error.code);
  useAnnouncement(getErrorMessage(error));

  return (
    <EmptyState
      drawing={isOffline ? 'offline' : 'error'}
      title={isOffline ? t('query.offlineTitle') : t('query.failedTitle')}
      message={getErrorMessage(error)}
      actionLabel={t('common.retry')}
      actionIcon="refresh"
      isCompact={isCompact}
      isActionLoading={isRetrying}
      onAction={onRetry}
    />
  );
}
