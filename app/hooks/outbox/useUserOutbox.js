import { useCurrentUser } from '../useCurrentUser.js';
import { useServices } from '../useServices.js';

/** Returns the signed-in user's outbox service, without subscribing to its state; null when signed out. */
export function useUserOutbox() {
  const { outbox } = useServices();
  const user = useCurrentUser();
  return user && outbox.getUserOutbox(user.id);
}
