import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((eventName) =>
    Keyboard.addListener(eventName, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Tells whether the on-screen keyboard is open. */
export function useIsKeyboardOpen() {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}
