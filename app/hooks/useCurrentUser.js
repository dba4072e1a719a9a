import { useSession } from './useSession.js';

/** Returns the signed-in user's record, or null. */
export function useCurrentUser() {
  return useSession().user;
}
