import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { useCurrentUser } from '../hooks/useCurrentUser.js';
import { useServices } from '../hooks/useServices.js';
import { createStore } from '../store/create-store.js';
import { createUserStore } from '../store/user-store.js';

function UserStoreProvider({ user, children }) {
  const services = useServices();
  const [{ store, persistor, connectServices }] = useState(() => createUserStore(services, user));
  useEffect(() => connectServices(), [connectServices]);

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>{children}</PersistGate>
    </Provider>
  );
}

/** Provides a new store for each user and each change of rights, so that no data carries over. */
export default function StoreProvider({ children }) {
  const services = useServices();
  const user = useCurrentUser();
  const [signedOutStore] = useState(() => createStore(services));

  if (!user) return <Provider store={signedOutStore}>{children}</Provider>;
  return (
    <UserStoreProvider key={`${user.id}:${user.claimsVersion}`} user={user}>
      {children}
    </UserStoreProvider>
  );
}
