import { useSyncExternalStore } from 'react';

import { useServices } from './useServices.js';

/** Returns `language` ('bn', 'en'), `themeMode` ('system', 'light', 'dark') and their setters. */
export function usePreferences() {
  const { subscribe, getState, setLanguage, setThemeMode } = useServices().preferences;
  return { ...useSyncExternalStore(subscribe, getState), setLanguage, setThemeMode };
}
