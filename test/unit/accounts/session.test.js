import assert from 'node:assert/strict';
import { describe, it, mock } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';

import {
  createSessionHarness,
  createSignedInHarness,
  restartApp,
  TEACHER,
} from './session-harness.js';

const PROFILE_KEY = 'session:v1:profile';
const SIGNED_IN = { status: 'signedIn', user: TEACHER, needsSignIn: false };
const SIGNED_OUT = { status: 'signedOut', user: null, needsSignIn: false };
const PROMOTED_TEACHER = { ...TEACHER, role: 'officer', claimsVersion: 2 };

async function rejectWithIoError() {
  throw new Error('I/O error');
}

describe('starting the session', () => {
  it('is signed out on a new phone', async () => {
    const { session } = createSessionHarness();
    await session.ensureStarted();
    assert.deepEqual(session.getState(), SIGNED_OUT);
  });

  it('opens from the cached profile while Firebase Auth has not responded', async () => {
    const { session } = await restartApp(await createSignedInHarness());
    assert.deepEqual(session.getState(), SIGNED_IN);
  });

  it('opens from the cached profile when the first storage read throws', async () => {
    const harness = await createSignedInHarness();
    mock.method(harness.storage, 'getItem', rejectWithIoError, { times: 1 });
    const { session } = await restartApp(harness);
    assert.deepEqual(session.getState(), SIGNED_IN);
  });

  for (const [description, entry] of [
    ['is corrupt', '{"user":'],
    ['has an unknown format version', JSON.stringify({ formatVersion: 99, user: TEACHER })],
  ]) {
    it(`is signed out when the cached profile ${description}`, async () => {
      const { session, storage } = createSessionHarness();
      await storage.setItem(PROFILE_KEY, entry);
      await session.ensureStarted();
      assert.deepEqual(session.getState(), SIGNED_OUT);
    });
  }

  it('discards a Firebase user who is not the cached user', async () => {
    const { authClient, emitEvent } = await restartApp(await createSignedInHarness());
    await emitEvent('uid', 'karim');
    assert.equal(authClient.signOut.mock.callCount(), 1);
  });
});

describe('signing in', () => {
  it('keeps the Firebase user who is signing in', async () => {
    const { authClient } = await createSignedInHarness();
    assert.equal(authClient.signOut.mock.callCount(), 0);
  });

  it('succeeds when the disk is full', async () => {
    const { session, storage } = createSessionHarness();
    storage.setItem = rejectWithIoError;
    await session.signInWithPassword({});
    assert.deepEqual(session.getState(), SIGNED_IN);
  });

  it('discards the Firebase user of an account without a user document', async () => {
    const { session, profileSource, authClient } = createSessionHarness();
    profileSource.storedProfile = null;
    await assert.rejects(session.signInWithPassword({}), { code: 'invalid_credentials' });
    assert.equal(authClient.signOut.mock.callCount(), 1);
  });
});

describe('when Firebase drops the session', () => {
  it('stays signed in and asks for a new sign-in', async () => {
    const { session, emitEvent } = await createSignedInHarness();
    await emitEvent('uid', null);
    assert.deepEqual(session.getState(), { ...SIGNED_IN, needsSignIn: true });
  });

  it('recovers by a new sign-in without passing through the signed-out state', async () => {
    const { session, emitEvent } = await createSignedInHarness();
    await emitEvent('uid', null);
    const publishedStates = [];
    session.subscribe((state) => publishedStates.push(state));
    await session.signInWithPassword({});
    assert.deepEqual(publishedStates, [SIGNED_IN]);
  });
});

describe('following the user document', () => {
  it('keeps the state object when a snapshot changes nothing', async () => {
    const { session, emitEvent } = await createSignedInHarness();
    const previousState = session.getState();
    await emitEvent('profile', { ...TEACHER });
    assert.equal(session.getState(), previousState);
  });

  it('refreshes the token before it publishes a new role', async () => {
    const { session, claims, emitEvent } = await createSignedInHarness();
    const publishedValues = [];
    session.subscribe(({ user }) => publishedValues.push([user.role, claims.tokenVersion]));
    claims.serverVersion = 2;
    await emitEvent('profile', PROMOTED_TEACHER);
    assert.deepEqual(publishedValues, [['officer', 2]]);
  });

  it('publishes a new role only once the token has its claims', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const { session, claims, emitEvent } = await createSignedInHarness();
    await emitEvent('profile', PROMOTED_TEACHER);
    assert.equal(session.getState().user.role, 'teacher');

    claims.serverVersion = 2;
    t.mock.timers.tick(250);
    await flushPromises();
    assert.equal(session.getState().user.role, 'officer');
  });

  it('caches a changed profile for the next offline start', async () => {
    const harness = await createSignedInHarness();
    await harness.emitEvent('profile', { ...TEACHER, name: 'Rahima Begum' });
    const { session } = await restartApp(harness);
    assert.equal(session.getState().user.name, 'Rahima Begum');
  });

  it('publishes a deactivation without waiting for claims', async () => {
    const { session, emitEvent } = await createSignedInHarness();
    await emitEvent('profile', { ...TEACHER, active: false, claimsVersion: 2 });
    assert.equal(session.getState().status, 'deactivated');
  });

  it('treats a deleted user document as a deactivation', async () => {
    const { session, emitEvent } = await createSignedInHarness();
    await emitEvent('profile', null);
    assert.equal(session.getState().status, 'deactivated');
  });

  it('subscribes again after the server ends the listener', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const { profileSource, emitEvent } = await createSignedInHarness();
    await emitEvent('profileError', { code: 'unauthenticated' });
    t.mock.timers.tick(5000);
    assert.equal(profileSource.subscribeToProfile.mock.callCount(), 2);
  });

  it('subscribes again when the app returns to the foreground', async () => {
    const { profileSource, emitEvent } = await createSignedInHarness();
    await emitEvent('appState', true);
    assert.equal(profileSource.subscribeToProfile.mock.callCount(), 2);
  });
});

describe('signing out', () => {
  it('does not wait for Firebase Auth', async () => {
    const { session } = await createSignedInHarness();
    await session.signOut();
    assert.deepEqual(session.getState(), SIGNED_OUT);
  });

  it('is completed at the next start when Firebase still has the user', async () => {
    const harness = await createSignedInHarness();
    await harness.session.signOut();
    const { session, authClient, emitEvent } = await restartApp(harness);
    await emitEvent('uid', TEACHER.id);
    assert.deepEqual(session.getState(), SIGNED_OUT);
    assert.equal(authClient.signOut.mock.callCount(), 1);
  });

  it('is not undone by a token refresh that was still running', async () => {
    const { session, authClient, emitEvent } = await createSignedInHarness();
    let resolveRefresh;
    authClient.readClaimsVersion = () => new Promise((resolve) => (resolveRefresh = resolve));
    await emitEvent('profile', PROMOTED_TEACHER);
    await session.signOut();
    resolveRefresh(2);
    await flushPromises();
    assert.deepEqual(session.getState(), SIGNED_OUT);
  });

  it('fails, and stays signed in, when the cached profile cannot be removed', async () => {
    const { session, storage } = await createSignedInHarness();
    storage.removeItem = rejectWithIoError;
    await assert.rejects(session.signOut(), { code: 'storage_failed' });
    assert.deepEqual(session.getState(), SIGNED_IN);
  });
});
