import { createObservable } from '../../utils/observable.js';
import { changeItem, parseItem, serializeItem } from './item-format.js';
import { createRecordStorage } from './record-storage.js';
import { runStorageOperation } from '../storage-operation.js';

/** `sentItems` holds the items that were received since the app started; it is never stored. */
export const INITIAL_OUTBOX_STATE = {
  loadStatus: 'loading',
  items: [],
  corruptItemIds: [],
  sentItems: [],
  isSending: false,
};

/**
 * Returns one user's outbox items as observable state. Each item has its own storage key, and no
 * write depends on an earlier read, so a failed read or a corrupt record cannot affect other items.
 */
export function createItemStore({ storage, files, uid }) {
  const records = createRecordStorage({ storage, files, uid });
  const { getState, setState, subscribe } = createObservable(INITIAL_OUTBOX_STATE);
  const updateState = (changes) => setState({ ...getState(), ...changes });
  let loadPromise = null;

  async function readItems() {
    const items = [];
    const corruptItemIds = [];
    for (const [id, text] of await records.readRecords()) {
      const item = parseItem(text);
      if (item) items.push(item);
      else corruptItemIds.push(id);
    }
    updateState({ loadStatus: 'loaded', items: items.sort(compareItems), corruptItemIds });
  }

  /** Reads the stored items once. After a failure, the next call reads again. */
  function loadItems() {
    loadPromise ??= runStorageOperation(readItems).catch((error) => {
      loadPromise = null;
      updateState({ loadStatus: 'failed' });
      throw error;
    });
    return loadPromise;
  }

  const listOtherItems = (id) => getState().items.filter((item) => item.id !== id);

  /** Changes an item in memory only, and returns it. */
  function publishItem(item, changes) {
    const changedItem = changeItem(item, changes);
    updateState({ items: [...listOtherItems(item.id), changedItem].sort(compareItems) });
    return changedItem;
  }

  return {
    loadItems,
    publishItem,
    getState,
    subscribe,
    setSending: (isSending) => updateState({ isSending }),
    listQueuedItems: () => getState().items.filter((item) => item.status !== 'draft'),

    publishRemoval(id) {
      const corruptItemIds = getState().corruptItemIds.filter((corruptId) => corruptId !== id);
      updateState({ items: listOtherItems(id), corruptItemIds });
    },

    publishReceipt(item, receipt) {
      const sentItem = { ...item, status: 'sent', needsAttention: false, lastError: null, receipt };
      updateState({
        items: listOtherItems(item.id),
        sentItems: [...getState().sentItems, sentItem],
      });
    },

    writeRecord: (item) =>
      runStorageOperation(() => records.writeRecord(item.id, serializeItem(item))),
    removeRecord: (id) => runStorageOperation(() => records.removeRecord(id)),
  };
}

/** Orders queued items by sequence, followed by drafts from the newest capture. */
function compareItems(a, b) {
  if (a.sequence === b.sequence) return b.capture.capturedAtMs - a.capture.capturedAtMs;
  return (a.sequence ?? Infinity) - (b.sequence ?? Infinity);
}
