import * as Haptics from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import { createSystemDevices } from '../../../app/services/device/system.js';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'bn' }, { languageCode: 'en' }],
}));

const system = createSystemDevices();

test("reads the phone's first language", () => {
  expect(system.systemLanguage).toBe('bn');
});

test('reads the version of the build', () => {
  expect(system.appInfo.version).toBe('1.2.3');
});

test('does not treat the inactive state of iOS as the background', () => {
  const listener = jest.fn();
  system.appState.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('removes its app state listener on unsubscribe', () => {
  const unsubscribe = system.appState.subscribe(jest.fn());

  unsubscribe();

  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});

test.each([
  ['playImpact', 'impactAsync'],
  ['playSuccess', 'notificationAsync'],
])('resolves %s on a phone that cannot vibrate', async (methodName, libraryMethodName) => {
  Haptics[libraryMethodName].mockRejectedValue(new Error('No vibrator.'));

  await expect(system.haptics[methodName]()).resolves.toBeUndefined();
});

test("opens the app's system settings", () => {
  system.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
