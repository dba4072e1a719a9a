import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState.js';
import Skeleton from '../../../components/Skeleton.js';

/** What the outbox shows when it has no rows: loading, a failed read, or nothing to send. */
export default function OutboxPlaceholder({ loadStatus, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (loadStatus === 'loading') return <Skeleton count={3} />;
  if (loadStatus === 'failed') {
    return (
      <EmptyState
        drawing="error"
        title={t('outbox.loadFailedTitle')}
        message={t('outbox.loadFailedMessage')}
        actionLabel={t('common.retry')}
        actionIcon="refresh"
        onAction={onRetry}
      />
    );
  }
  return (
    <EmptyState
      drawing="outbox"
      title={t('outbox.emptyTitle')}
      message={t('outbox.emptyMessage')}
      actionLabel={t('outbox.seeSentReports')}
      actionIcon="archive-outline"
      onAction={() => navigation.navigate('Archive')}
    />
  );
}
