import { EventEmitter } from 'node:events';
import { mock } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { createProfileCache } from '../../../app/services/session/profile-cache.js';
import { createProfileSync } from '../../../app/services/session/profile-sync.js';
import { createSession } from '../../../app/services/session/session.js';
import { createMemoryStorage } from '../../support/memory-storage.js';

export const TEACHER = { id: 'rahima', role: 'teacher', active: true, claimsVersion: 1 };

/**
 * Returns a real session on a fake Firebase, which the test drives by emitting `uid`, `profile`,
 * `profileError` or `appState`. A forced token refresh copies `claims.serverVersion` to the token.
 */
export function createSessionHarness(storage = createMemoryStorage()) {
  const events = new EventEmitter();
  const claims = { tokenVersion: 1, serverVersion: 1 };

  function subscribeToEvent(eventName, listener) {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  }

  async function emitEvent(eventName, value) {
    events.emit(eventName, value);
    await flushPromises();
  }

  const authClient = {
    subscribeToUid: (listener) => subscribeToEvent('uid', listener),
    signInWithPassword: async () => {
      await emitEvent('uid', TEACHER.id);
      return TEACHER.id;
    },
    signOut: mock.fn(() => new Promise(() => {})),
    readClaimsVersion: async ({ forceRefresh }) => {
      if (forceRefresh) claims.tokenVersion = claims.serverVersion;
      return claims.tokenVersion;
    },
  };
  const profileSource = {
    storedProfile: TEACHER,
    subscribeToProfile: mock.fn((_uid, onProfile, onError) => {
      queueMicrotask(() => onProfile(profileSource.storedProfile));
      events.once('profileError', onError);
      return subscribeToEvent('profile', onProfile);
    }),
  };
  const appState = { subscribe: (listener) => subscribeToEvent('appState', listener) };
  const session = createSession({
    authClient,
    profileSync: createProfileSync({ authClient, profileSource, appState }),
    profileCache: createProfileCache(storage),
  });
  return { session, storage, authClient, profileSource, claims, emitEvent };
}

/** Returns a harness whose session has signed in as TEACHER. */
export async function createSignedInHarness() {
  const harness = createSessionHarness();
  await harness.session.signInWithPassword({});
  return harness;
}

/** Returns a started harness on the storage of `harness`, as after the app was killed. */
export async function restartApp(harness) {
  const restartedHarness = createSessionHarness(harness.storage);
  await restartedHarness.session.ensureStarted();
  return restartedHarness;
}
