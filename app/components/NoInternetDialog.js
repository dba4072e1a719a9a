import { useTranslation } from 'react-i18next';

import Dialog from './Dialog.js';

/** Offers "Save for later" and Retry, or Retry and Close when there is no `onSave`. */
export default function NoInternetDialog({ isVisible, onRetry, onSave, onClose }) {
  const { t } = useTranslation();
  const retryAction = { label: t('common.retry'), icon: 'refresh', onPress: onRetry };
  const actions = onSave
    ? [
        { label: t('outbox.offline.saveForLater'), icon: 'tray-arrow-down', onPress: onSave },
        retryAction,
      ]
    : [retryAction, { label: t('common.close'), onPress: onClose }];

  return (
    <Dialog
      isVisible={isVisible}
      tone="warning"
      icon="wifi-off"
      title={t('outbox.offline.title')}
      message={onSave ? t('outbox.offline.dialogSaveMessage') : t('outbox.offline.dialogMessage')}
      actions={actions}
      onClose={onClose}
    />
  );
}
