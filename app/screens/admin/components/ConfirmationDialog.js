import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Dialog from '../../../components/Dialog.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Notice from '../../../components/Notice.js';
import { showToast } from '../../../utils/toast.js';

/**
 * Asks before a change and runs `onConfirm`, an RTK mutation; a failure shows in the dialog.
 * `textKey` names the strings `title`, `message`, `action` and `done`, which take `name`.
 */
export default function ConfirmationDialog({
  textKey,
  name,
  icon,
  isDestructive,
  warning,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const [request, setRequest] = useState({ isRunning: false, error: null });

  async function confirmChange() {
    setRequest({ isRunning: true, error: null });
    const { error } = await onConfirm();
    setRequest({ isRunning: false, error });
    if (error) return;
    showToast(t(`${textKey}.done`));
    onClose();
  }

  const confirmAction = {
    label: t(`${textKey}.action`),
    variant: isDestructive ? 'danger' : 'primary',
    isLoading: request.isRunning,
    onPress: confirmChange,
  };
  const cancelAction = { label: t('common.cancel'), disabled: request.isRunning, onPress: onClose };

  return (
    <Dialog
      isVisible
      tone={isDestructive ? 'danger' : 'success'}
      icon={icon}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { name })}
      actions={[confirmAction, cancelAction]}
      onClose={() => !request.isRunning && onClose()}
    >
      {Boolean(warning) && <Notice message={warning} />}
      <ErrorNotice error={request.error} />
    </Dialog>
  );
}
