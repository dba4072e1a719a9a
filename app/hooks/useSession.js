import { useSyncExternalStore } from 'react';

import { useServices } from './useServices.js';

/** Returns the session's state: `{ status, user, needsSignIn }`. */
export function useSession() {
  const { session } = useServices();
  return useSyncExternalStore(session.subscribe, session.getState);
}
