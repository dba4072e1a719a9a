import { persistReducer, persistStore } from 'redux-persist';

import { ignoreError } from '../utils/ignore-error.js';
import { api } from './api.js';
import { createStore, rootReducer } from './create-store.js';
import { connectOutbox } from './outbox-slice.js';
import { savedResultsSlice } from './saved-results-slice.js';

// After one failed read, redux-persist overwrites what it stored. It therefore holds only results
// that can be fetched again; the outbox has its own keys.
function createPersistedReducer(storage, { id, claimsVersion }) {
  const configuration = {
    storage,
    keyPrefix: '',
    key: `results:v1:${id}`,
    whitelist: [savedResultsSlice.name],
    // Results that were read under earlier rights are dropped.
    version: claimsVersion,
    migrate: async (state) => (state?._persist.version === claimsVersion ? state : undefined),
    throttle: 250,
    // A full disk only costs the offline copy.
    writeFailHandler: ignoreError,
  };
  return persistReducer(configuration, rootReducer);
}

/**
 * Returns the store of one signed-in user. `connectServices()` subscribes it to the services, and
 * returns the unsubscribe function. Saved results are erased at sign-out, so that the users of a
 * shared phone cannot fill the storage that their outboxes need.
 */
export function createUserStore(services, user) {
  const { appState, network, session, storage } = services;
  const store = createStore(services, createPersistedReducer(storage, user));
  const persistor = persistStore(store);
  const { onFocus, onOnline } = api.internalActions;

  function connectServices() {
    const disconnectCallbacks = [
      connectOutbox({ store, services, uid: user.id }),
      appState.subscribe((isActive) => isActive && store.dispatch(onFocus())),
      network.subscribeToReconnect(() => store.dispatch(onOnline())),
    ];
    return () => {
      disconnectCallbacks.forEach((disconnect) => disconnect());
      if (session.getState().user?.id !== user.id) persistor.flush().then(persistor.purge);
    };
  }

  return { store, persistor, connectServices };
}
