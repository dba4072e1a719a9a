import { useTranslation } from 'react-i18next';

import Dialog from './Dialog.js';

/** Asks before typed text is lost. `guard` comes from `useDiscardGuard`. */
export default function DiscardDialog({ guard }) {
  const { t } = useTranslation();
  return (
    <Dialog
      isVisible={guard.isAsking}
      tone="warning"
      title={t('discard.title')}
      message={t('discard.message')}
      actions={[
        { label: t('discard.keep'), onPress: guard.keepEditing },
        { label: t('discard.discard'), variant: 'danger', onPress: guard.discardChanges },
      ]}
      onClose={guard.keepEditing}
    />
  );
}
