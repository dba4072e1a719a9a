import { createDelivery } from './delivery.js';
import { createDrafts } from './drafts.js';
import { createItemStore } from './item-store.js';
import { createSender } from './sender.js';
import { createSentHistory } from './sent-history.js';

/**
 * Returns the outbox of the user `uid`. It reads and sends no other user's items. `dependencies`
 * are `{ uid, device, session, gateway, mediaStore, photoCache }`.
 */
export function createUserOutbox(dependencies) {
  const { uid, device, session } = dependencies;
  const { storage, files, network, appState, clock, createId } = device;
  const store = createItemStore({ storage, files, uid });
  const sentHistory = createSentHistory({ storage, uid });
  const drafts = createDrafts({ uid, store, sentHistory, files, createId });
  const delivery = createDelivery({ ...dependencies, store, sentHistory });
  const sender = createSender({ store, delivery, network, clock, isOwnerSignedIn });

  function isOwnerSignedIn() {
    const { status, user } = session.getState();
    return status === 'signedIn' && user.id === uid;
  }

  /** Calls `listener` when the owner signs in again, or the account is reactivated. */
  function subscribeToRenewedAccess(listener) {
    const hasAccess = () => isOwnerSignedIn() && !session.getState().needsSignIn;
    let hadAccess = hasAccess();
    return session.subscribe(() => {
      if (hasAccess() && !hadAccess) listener();
      hadAccess = hasAccess();
    });
  }

  /**
   * Sends now, then on schedule, on reconnect, on return to the app and after a renewed sign-in.
   * Returns the function that stops it.
   */
  function startSending() {
    const unsubscribers = [
      network.subscribeToReconnect(sender.sendNow),
      appState.subscribe((isActive) => isActive && sender.sendNow()),
      subscribeToRenewedAccess(sender.sendNow),
    ];
    sender.setTimerEnabled(true);
    sender.sendNow();

    return function stopSending() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      sender.setTimerEnabled(false);
    };
  }

  /** Resolves to the queued item as soon as it is stored; the send continues after that. */
  async function submitDraft(id, fields) {
    const queuedItem = await drafts.submitDraft(id, fields);
    sender.sendNow();
    return queuedItem;
  }

  return {
    ...drafts,
    submitDraft,
    startSending,
    sendNow: sender.sendNow,
    getState: store.getState,
    subscribe: store.subscribe,
  };
}
