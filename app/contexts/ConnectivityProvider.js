import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import NoInternetDialog from '../components/NoInternetDialog.js';
import { useServices } from '../hooks/useServices.js';
import { showToast } from '../utils/toast.js';
import { NoInternetDialogContext } from './NoInternetDialogContext.js';

/**
 * Provides `showNoInternetDialog`, and shows the dialog once each time connectivity drops. While
 * `isFormOpen` or the keyboard is open, a drop shows only the banner.
 */
export default function ConnectivityProvider({ isFormOpen, children }) {
  const { t } = useTranslation();
  const { network, outbox } = useServices();
  const [request, setRequest] = useState(null);

  async function checkConnection() {
    // The reported state can be wrong, so the outbox tries whatever it is.
    outbox.sendForCurrentUser();
    await network.refresh();
    if (network.getState() === false) showToast(t('outbox.offline.stillOffline'), 'warning');
  }

  const handleDrop = useEffectEvent(() => {
    if (isFormOpen || Keyboard.isVisible()) return;
    setRequest((openRequest) => openRequest ?? { isDropNotice: true, onRetry: checkConnection });
  });

  useEffect(() => {
    let wasConnected = network.getState();
    return network.subscribe((isConnected) => {
      if (isConnected === null) return;
      if (isConnected)
        setRequest((openRequest) => (openRequest?.isDropNotice ? null : openRequest));
      else if (wasConnected) handleDrop();
      wasConnected = isConnected;
    });
  }, [network]);

  function closeDialog(callback) {
    setRequest(null);
    callback?.();
  }

  return (
    <NoInternetDialogContext value={setRequest}>
      {children}
      <NoInternetDialog
        isVisible={request !== null}
        onRetry={() => closeDialog(request.onRetry)}
        onSave={request?.onSave && (() => closeDialog(request.onSave))}
        onClose={() => closeDialog()}
      />
    </NoInternetDialogContext>
  );
}
