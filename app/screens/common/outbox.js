import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.js';
import TabScreen from '../../components/TabScreen.js';
import { useOutbox } from '../../hooks/outbox/useOutbox.js';
import { useOutboxRetry } from '../../hooks/outbox/useOutboxRetry.js';
import DeleteDraftDialog from './components/DeleteDraftDialog.js';
import OutboxList from './components/OutboxList.js';

/** The reports that are still on the phone. */
export default function Outbox() {
  const { t } = useTranslation();
  const { counts, loadStatus, isSending } = useOutbox();
  const retrySending = useOutboxRetry();
  const [itemIdToDelete, setItemIdToDelete] = useState(null);

  const hasWaitingItems = counts.waiting > 0;

  function getSummary() {
    if (loadStatus !== 'loaded') return null;
    if (hasWaitingItems) return t('outbox.waiting', { count: counts.waiting });
    if (counts.draft > 0) return t('outbox.draftCount', { count: counts.draft });
    return t('outbox.nothingWaiting');
  }

  const retryButton = (
    <Button
      label={isSending ? t('outbox.sending') : t('common.retry')}
      icon="refresh"
      isLoading={isSending}
      onPress={retrySending}
    />
  );

  return (
    <TabScreen
      title={t('outbox.title')}
      subtitle={getSummary()}
      footer={hasWaitingItems ? retryButton : null}
      isScrollable={false}
    >
      <OutboxList onRefresh={retrySending} onDelete={setItemIdToDelete} />
      <DeleteDraftDialog itemId={itemIdToDelete} onClose={() => setItemIdToDelete(null)} />
    </TabScreen>
  );
}
