import { useTranslation } from 'react-i18next';

import Dialog from './Dialog.js';

/** Asks, in the strings under `keyPrefix`, before work is lost. See `useDiscardGuard`. */
export default function DiscardDialog({ guard, keyPrefix = 'discard', message }) {
  const { t } = useTranslation();
  return (
    <Dialog
      isVisible={guard.isConfirming}
      tone="warning"
      title={t(`${keyPrefix}.title`)}
      message={message ?? t(`${keyPrefix}.message`)}
      actions={[
        { label: t(`${keyPrefix}.keep`), onPress: guard.keepEditing },
        { label: t(`${keyPrefix}.discard`), variant: 'danger', onPress: guard.discardChanges },
      ]}
      onClose={guard.keepEditing}
    />
  );
}
