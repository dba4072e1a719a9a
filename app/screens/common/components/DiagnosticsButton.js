import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Notice from '../../../components/Notice.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useOnlineAction } from '../../../hooks/useOnlineAction.js';
import { useSession } from '../../../hooks/useSession.js';

/** A button that calls `onSend`, and is replaced by `sentMessage` once the server has the data. */
export default function DiagnosticsButton({ sentMessage, onSend, ...buttonProps }) {
  const { t } = useTranslation();
  const { user, needsSignIn } = useSession();
  const [isSent, setIsSent] = useState(false);
  const { runAction, isRunning, error } = useOnlineAction(async () => {
    await onSend();
    setIsSent(true);
  });
  useAnnouncement(isSent && sentMessage);

  if (isSent) return <Notice tone="success" message={sentMessage} />;
  if (!user || needsSignIn)
    return <Notice icon="login" message={t('accounts.diagnostics.signedOut')} />;
  return (
    <>
      <ErrorNotice error={error} />
      <Button size="small" isLoading={isRunning} onPress={runAction} {...buttonProps} />
    </>
  );
}
