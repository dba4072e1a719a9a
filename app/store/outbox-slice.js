import { createSelector, createSlice } from '@reduxjs/toolkit';

import { INITIAL_OUTBOX_STATE } from '../services/outbox/item-store.js';
import { api } from './api.js';

/** A read-only mirror of the outbox service. It is never persisted: the service owns the records. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: INITIAL_OUTBOX_STATE,
  reducers: { outboxChanged: (state, action) => action.payload },
});

export const selectOutbox = (state) => state.outbox;

/** Selects an item by id. One that was sent since the app started has `status: 'sent'`. */
export function selectOutboxItem(state, itemId) {
  const { items, sentItems } = selectOutbox(state);
  return [...items, ...sentItems].find((item) => item.id === itemId) ?? null;
}

/**
 * `waiting` is the sum of `queued` and `needsAttention`. `unsent` adds the rejected and corrupt
 * items, which were submitted too and must not disappear from a count as if they had been sent.
 */
export const selectOutboxCounts = createSelector(selectOutbox, ({ items, corruptItemIds }) => {
  const waiting = items.filter((item) => item.status !== 'draft').length;
  const needsAttention = items.filter((item) => item.needsAttention).length;
  const draft = items.length - waiting + corruptItemIds.length;
  const rejected = items.filter((item) => item.status === 'draft' && item.lastError).length;
  const unsent = waiting + rejected + corruptItemIds.length;
  return { draft, queued: waiting - needsAttention, needsAttention, waiting, unsent };
});

/** Mirrors a user's outbox into `store` and starts sending. Returns the function that ends both. */
export function connectOutbox({ store, services, uid }) {
  const userOutbox = services.outbox.getUserOutbox(uid);
  const mirrorState = (state) => store.dispatch(outboxSlice.actions.outboxChanged(state));
  let sentCount = userOutbox.getState().sentItems.length;

  mirrorState(userOutbox.getState());
  const unsubscribe = userOutbox.subscribe((state) => {
    mirrorState(state);
    // Lists are fetched again once a run, not once for each report of a backlog.
    if (state.isSending || state.sentItems.length === sentCount) return;
    sentCount = state.sentItems.length;
    store.dispatch(api.util.invalidateTags(['Report']));
  });
  const stopSending = userOutbox.startSending();

  return function disconnectOutbox() {
    stopSending();
    unsubscribe();
  };
}
