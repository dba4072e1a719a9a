import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import NoInternetDialog from '../components/NoInternetDialog.js';
import { useServices } from '../hooks/useServices.js';
import { createObservable } from '../utils/observable.js';
import { showToast } from '../utils/toast.js';
import { NoInternetDialogContext } from './NoInternetDialogContext.js';
import { OverlayCountContext } from './OverlayCountContext.js';

/**
 * Provides `showNoInternetDialog`, and shows the dialog once each time connectivity drops. While
 * `isFormOpen`, or the keyboard or an overlay is open, a drop shows only the banner. A requested
 * dialog waits until every overlay has closed, because iOS cannot present it beside another.
 */
export default function ConnectivityProvider({ isFormOpen, children }) {
  const { t } = useTranslation();
  const { network, outbox } = useServices();
  const [request, setRequest] = useState(null);
  const [overlayCount] = useState(() => createObservable(0));
  const isOverlayOpen = useSyncExternalStore(overlayCount.subscribe, overlayCount.getState) > 0;

  async function checkConnection() {
    // The reported state can be wrong, so the outbox tries whatever it is.
    outbox.sendForCurrentUser();
    await network.refreshState();
    if (network.getState() === false) showToast(t('outbox.offline.stillOffline'), 'warning');
  }

  const handleDrop = useEffectEvent(() => {
    if (isFormOpen || isOverlayOpen || Keyboard.isVisible()) {
      AccessibilityInfo.announceForAccessibility(t('outbox.offline.banner'));
      return;
    }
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
      <OverlayCountContext value={overlayCount}>{children}</OverlayCountContext>
      <NoInternetDialog
        isVisible={request !== null && !isOverlayOpen}
        onRetry={() => closeDialog(request.onRetry)}
        onSave={request?.onSave && (() => closeDialog(request.onSave))}
        onClose={() => closeDialog()}
      />
    </NoInternetDialogContext>
  );
}
