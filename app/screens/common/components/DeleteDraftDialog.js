import { useTranslation } from 'react-i18next';

import Dialog from '../../../components/Dialog.js';
import { useUserOutbox } from '../../../hooks/outbox/useUserOutbox.js';
import { useErrorMessage } from '../../../hooks/useErrorMessage.js';
import { showToast } from '../../../utils/toast.js';

/** Asks before deleting the draft `itemId`. It is hidden while that is null. */
export default function DeleteDraftDialog({ itemId, onClose }) {
  const { t } = useTranslation();
  const { deleteDraft } = useUserOutbox();
  const getErrorMessage = useErrorMessage();

  async function confirmDeletion() {
    onClose();
    try {
      await deleteDraft(itemId);
      showToast(t('outbox.deleted'));
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
  }

  return (
    <Dialog
      isVisible={itemId !== null}
      tone="danger"
      icon="trash-can-outline"
      title={t('outbox.deleteTitle')}
      message={t('outbox.deleteMessage')}
      actions={[
        { label: t('outbox.deleteCancel'), onPress: onClose },
        { label: t('common.delete'), variant: 'danger', onPress: confirmDeletion },
      ]}
      onClose={onClose}
    />
  );
}
