import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import { useOutbox } from '../../../hooks/outbox/useOutbox.js';
import { useIsOffline } from '../../../hooks/useIsOffline.js';
import { useSession } from '../../../hooks/useSession.js';
import HelpTopic from './HelpTopic.js';

// A signed-out phone may hold another user's reports, so it never says that nothing is waiting.
function getUploadState({ isOffline, isSignedIn, waitingCount }) {
  if (isOffline) return { tone: 'danger', stateKey: 'offline' };
  if (waitingCount > 0) return { tone: 'warning', stateKey: 'waiting' };
  return { tone: 'success', stateKey: isSignedIn ? 'empty' : 'online' };
}

/** The answer to "Upload stuck": the connection, the queue and its last error. */
export default function UploadHelp() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, needsSignIn } = useSession();
  const { items, counts, isSending, sendNow } = useOutbox();
  const isOffline = useIsOffline();

  const waitingCount = counts.waiting;
  const { tone, stateKey } = getUploadState({ isOffline, isSignedIn: Boolean(user), waitingCount });
  const label = t(`accounts.help.upload.state.${stateKey}`, { count: waitingCount });
  const failedItem = items.find((item) => item.status !== 'draft' && item.lastError);

  return (
    <HelpTopic topic="upload" icon="cloud-upload-outline" status={{ tone, label }}>
      {failedItem && <ErrorNotice tone="warning" error={{ code: failedItem.lastError }} />}
      {needsSignIn && (
        <Button
          label={t('accounts.signInAgain.title')}
          size="small"
          onPress={() => navigation.navigate('SignInAgain')}
        />
      )}
      {waitingCount > 0 && !needsSignIn && (
        <Button
          label={t('accounts.help.upload.sendNow')}
          icon="send"
          size="small"
          isLoading={isSending}
          onPress={sendNow}
        />
      )}
    </HelpTopic>
  );
}
