import { useTranslation } from 'react-i18next';

import { useOutbox } from '../hooks/outbox/useOutbox.js';
import { useIsOffline } from '../hooks/useIsOffline.js';
import { useOnlineAction } from '../hooks/useOnlineAction.js';
import { useServices } from '../hooks/useServices.js';
import Dialog from './Dialog.js';
import ErrorNotice from './ErrorNotice.js';
import Notice from './Notice.js';

/** Confirms a sign-out, and warns when reports are still queued. */
export default function SignOutDialog({ isVisible, onClose }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const { waiting: count } = useOutbox().counts;
  const isOffline = useIsOffline();
  const { runAction, isRunning, error } = useOnlineAction(session.signOut);

  const signOutAction = { isLoading: isRunning, onPress: runAction };
  const warning = {
    tone: 'warning',
    icon: 'tray-alert',
    title: t('accounts.signOut.queuedTitle', { count }),
    message: t('accounts.signOut.queuedMessage', { count }),
    actions: [
      { label: t('accounts.signOut.stay'), onPress: onClose },
      { ...signOutAction, label: t('accounts.signOut.anyway'), variant: 'danger' },
    ],
  };
  const confirmation = {
    icon: 'logout',
    title: t('accounts.signOut.title'),
    message: t('accounts.signOut.message'),
    actions: [
      { ...signOutAction, label: t('accounts.signOut.action') },
      { label: t('common.cancel'), onPress: onClose },
    ],
  };

  return (
    <Dialog isVisible={isVisible} onClose={onClose} {...(count > 0 ? warning : confirmation)}>
      {isOffline && <Notice icon="wifi-off" message={t('accounts.signOut.offline')} />}
      <ErrorNotice error={error} />
    </Dialog>
  );
}
