import { isConnectionError } from '@pathchitra/functions/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.js';
import NoInternetDialog from '../../components/NoInternetDialog.js';
import Screen from '../../components/Screen.js';
import { useDraftRoute } from '../../hooks/outbox/useDraftRoute.js';
import { useOutbox } from '../../hooks/outbox/useOutbox.js';
import { useOutboxItem } from '../../hooks/outbox/useOutboxItem.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import SendOutcome from './components/SendOutcome.js';

const RETURN_DELAYS_MS = { sent: 2500, queued: 5000 };

function getOutcome({ status, lastError }, isSending) {
  if (status === 'sent') return 'sent';
  if (status === 'draft') return 'rejected';
  return isSending || !lastError ? 'sending' : 'queued';
}

function returnHome(navigation) {
  navigation.popTo('Tabs', { screen: 'Home' });
}

/** Follows a submitted report until it is sent, queued or rejected. */
export default function Confirmation({ navigation, route }) {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const { isSending, sendNow } = useOutbox();
  const item = useOutboxItem(route.params.itemId);
  const draftRoute = useDraftRoute(item);
  const [isSavedForLater, setIsSavedForLater] = useState(false);
  const outcome = getOutcome(item, isSending);
  // A reason that the user has not acknowledged stays on the screen.
  const isFinished = outcome === 'sent' || (outcome === 'queued' && isSavedForLater);

  useEffect(() => {
    if (!isFinished) return undefined;
    const timer = setTimeout(() => returnHome(navigation), RETURN_DELAYS_MS[outcome]);
    return () => clearTimeout(timer);
  }, [isFinished, outcome, navigation]);

  const footer = (
    <>
      {outcome === 'rejected' && (
        <Button
          label={t('outbox.confirmation.openDraft')}
          icon="pencil-outline"
          onPress={() => navigation.replace(draftRoute, { itemId: item.id })}
        />
      )}
      <Button
        label={t('outbox.goHome')}
        icon="home-outline"
        variant={outcome === 'sent' || outcome === 'queued' ? 'primary' : 'secondary'}
        onPress={() => returnHome(navigation)}
      />
    </>
  );

  return (
    <Screen title={t(`reports.kind.${item.kind}`)} subtitle={getName(item.school)} footer={footer}>
      <SendOutcome outcome={outcome} item={item} />
      <NoInternetDialog
        isVisible={outcome === 'queued' && !isSavedForLater && isConnectionError(item.lastError)}
        onRetry={sendNow}
        onSave={() => setIsSavedForLater(true)}
        onClose={() => setIsSavedForLater(true)}
      />
    </Screen>
  );
}
