import assert from 'node:assert/strict';
import { describe, mock, test } from 'node:test';

import { resetConnectionWhenStale } from '../../app/services/firebase/connection.js';
import { createNetworkState } from '../../app/services/network-state.js';
import { createPreferences } from '../../app/services/preferences.js';
import { parseSettings } from '../../app/services/settings.js';
import { createObservable } from '../../app/utils/observable.js';
import { createMemoryStorage } from '../support/memory-storage.js';

describe('build settings', () => {
  test('names a missing setting', () => {
    const variables = { EXPO_PUBLIC_FIREBASE_API_KEY: '', EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo' };

    assert.throws(() => parseSettings(variables), /Missing setting EXPO_PUBLIC_FIREBASE_API_KEY\./);
  });

  test("derives the functions' URL from the project", () => {
    const { functionsUrl } = parseSettings({
      EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo',
    });

    assert.equal(functionsUrl, 'https://asia-south1-demo.cloudfunctions.net');
  });
});

describe('preferences', () => {
  async function loadPreferences(storage, systemLanguage) {
    const preferences = createPreferences({ storage, systemLanguage });
    await preferences.loadChoices();
    return preferences;
  }

  test("follows the phone's language until the user chooses one", async () => {
    const storage = createMemoryStorage();
    await (await loadPreferences(storage, 'en')).setThemeMode('dark');

    const preferences = await loadPreferences(storage, 'bn');

    assert.deepEqual(preferences.getState(), { language: 'bn', themeMode: 'dark' });
  });

  test('keeps a chosen language after a restart', async () => {
    const storage = createMemoryStorage();
    await (await loadPreferences(storage, 'en')).setLanguage('bn');

    assert.equal((await loadPreferences(storage, 'en')).getState().language, 'bn');
  });

  test('starts with the defaults when the storage fails', async () => {
    const storage = { getItem: () => Promise.reject(new Error('disk I/O error')) };

    assert.equal((await loadPreferences(storage, 'bn')).getState().language, 'bn');
  });
});

describe('network state', () => {
  function countReconnects(states) {
    const network = createNetworkState(null);
    const listener = mock.fn();
    network.subscribeToReconnect(listener);
    states.forEach(network.setState);
    return listener.mock.callCount();
  }

  test('does not report the first known state as a reconnect', () => {
    assert.equal(countReconnects([true]), 0);
  });

  test('reports a reconnect once, also through an unknown state', () => {
    assert.equal(countReconnects([false, null, true, true]), 1);
  });
});

test("reopens Firestore's connection when the app returns from the background", () => {
  const resetConnection = mock.fn();
  const appState = createObservable(true);
  resetConnectionWhenStale({ resetConnection }, { network: createNetworkState(true), appState });

  [false, true].forEach(appState.setState);

  assert.equal(resetConnection.mock.callCount(), 1);
});
