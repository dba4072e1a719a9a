import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';

import { createNetwork } from './network.js';

function subscribeToAppState(listener) {
  // iOS is `inactive` under a permission prompt or the control centre, while the app stays visible.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}

// A phone without a vibration motor must still take the photo.
function ignoreFailure(promise) {
  return promise.catch(() => {});
}

/** Returns the adapters for the operating system's small services. */
export function createSystemDevices() {
  return {
    animationOptions: { useNativeDriver: true },
    appInfo: { version: Constants.expoConfig.version, platform: Platform.OS },
    appState: { subscribe: subscribeToAppState },
    clock: { now: () => Date.now() },
    createId: randomUUID,
    haptics: {
      playImpact: () => ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
      playSuccess: () =>
        ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
    },
    network: createNetwork(),
    storage: AsyncStorage,
    systemLanguage: getLocales()[0].languageCode,
    systemSettings: { open: () => openSettings() },
  };
}
