import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';

import { ignoreError } from '../../utils/ignore-error.js';
import { createNetwork } from './network.js';

function subscribeToAppState(listener) {
  // iOS is `inactive` under a permission prompt or the control centre, while the app stays visible.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}

/** Returns the adapters for the operating system's small services. */
export function createSystemDevices() {
  return {
    animationOptions: { useNativeDriver: true },
    appInfo: { version: Constants.expoConfig.version, platform: Platform.OS },
    appState: { subscribe: subscribeToAppState },
    clock: { now: () => Date.now() },
    createId: randomUUID,
    // A phone without a vibration motor must still take the photo.
    haptics: {
      playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreError),
      playSuccess: () =>
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
    },
    network: createNetwork(),
    storage: AsyncStorage,
    systemLanguage: getLocales()[0].languageCode,
    openSystemSettings: () => openSettings(),
  };
}
