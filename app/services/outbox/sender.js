import { getRetryDelayMs } from '@pathchitra/functions/domain';

import { ignoreError } from '../../utils/ignore-error.js';
import { getFailureChanges, getWaitMs, isBlockingQueue } from './failure-policy.js';

/**
 * Returns the sender of one user's queued items: by sequence, one at a time, with a timer for the
 * next try. It sends only while `isOwnerSignedIn()`.
 */
export function createSender({ store, delivery, network, clock, isOwnerSignedIn }) {
  const dueIds = new Set();
  let currentRun = null;
  let isTimerEnabled = false;
  let timer = null;

  async function recordFailure(item, error) {
    const changes = getFailureChanges(item, {
      code: error.code ?? 'server_error',
      isOffline: network.getState() === false,
      nowMs: clock.now(),
    });
    // If this write fails, the stored record is still queued and is sent again after a restart.
    await store.writeRecord({ ...item, ...changes }).catch(ignoreError);
    return store.publishItem(item, changes);
  }

  function postponeDueItems({ lastError, nextTryAtMs }) {
    for (const item of store.listQueuedItems()) {
      if (dueIds.delete(item.id)) store.publishItem(item, { lastError, nextTryAtMs });
    }
  }

  async function sendItem(item) {
    dueIds.delete(item.id);
    store.publishItem(item, { status: 'uploading' });
    try {
      const receipt = await delivery.sendReport(item);
      await delivery.removeLocalCopy(item);
      store.publishReceipt(item, receipt);
    } catch (error) {
      if (!isOwnerSignedIn()) {
        // The error may be the reply to another user's token, so it says nothing about this item.
        store.publishItem(item);
        return;
      }
      const failedItem = await recordFailure(item, error);
      const isRetryRequested = dueIds.has(item.id);
      if (failedItem.status === 'draft') await delivery.removeUpload(item);
      else if (isBlockingQueue(failedItem) && !isRetryRequested) postponeDueItems(failedItem);
    }
  }

  function findDueItem() {
    return isOwnerSignedIn() && store.listQueuedItems().find((item) => dueIds.has(item.id));
  }

  async function sendDueItems() {
    store.setSending(true);
    try {
      for (let item = findDueItem(); item; item = findDueItem()) await sendItem(item);
    } finally {
      store.setSending(false);
      scheduleNextTry();
    }
  }

  /** Adds `items` to the run in progress, or starts one. Resolves when that run ends. */
  function sendItems(items) {
    items.forEach((item) => dueIds.add(item.id));
    if (!store.getState().isSending) currentRun = sendDueItems();
    return currentRun;
  }

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    if (isTimerEnabled && isOwnerSignedIn()) timer = setTimeout(callback, delayMs);
  }

  function scheduleNextTry() {
    clearTimeout(timer);
    const nowMs = clock.now();
    const getItemWaitMs = (item) => getWaitMs(item.nextTryAtMs, nowMs);
    const items = store.listQueuedItems().filter((item) => item.nextTryAtMs !== null);
    if (items.length === 0) return;

    // The items are chosen now, so that a later change of the clock cannot delay them.
    const waitMs = Math.min(...items.map(getItemWaitMs));
    const nextItems = items.filter((item) => getItemWaitMs(item) === waitMs);
    setTimer(() => sendItems(nextItems), waitMs);
  }

  /** Tries every queued item at once, whatever its schedule or the network state. Never rejects. */
  async function sendNow() {
    try {
      await store.loadItems();
    } catch {
      setTimer(sendNow, getRetryDelayMs(1));
      return;
    }
    await sendItems(store.listQueuedItems());
  }

  function setTimerEnabled(isEnabled) {
    isTimerEnabled = isEnabled;
    clearTimeout(timer);
  }

  return { sendNow, setTimerEnabled };
}
