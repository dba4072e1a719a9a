import { createUserOutbox } from './user-outbox.js';

/** Returns the outbox service. `dependencies` are those of `createUserOutbox`, without `uid`. */
export function createOutbox(dependencies) {
  const { session } = dependencies;
  const outboxesByUid = new Map();

  /** One instance a user, so that the screens and the background task share a single run. */
  function getUserOutbox(uid) {
    if (!outboxesByUid.has(uid)) outboxesByUid.set(uid, createUserOutbox({ ...dependencies, uid }));
    return outboxesByUid.get(uid);
  }

  /** Sends the signed-in user's queue. It starts the session, since a background task mounts no view. */
  async function sendForCurrentUser() {
    await session.ensureStarted();
    const { status, user } = session.getState();
    if (status === 'signedIn') await getUserOutbox(user.id).sendNow();
  }

  return { getUserOutbox, sendForCurrentUser };
}
