import { ignoreError } from '../utils/ignore-error.js';
import { createObservable } from '../utils/observable.js';

const STORAGE_KEY = 'preferences:v1';

/**
 * Returns the phone's language and theme. They apply before sign-in, so they belong to no user.
 * A storage failure leaves the defaults, or the current choice, in effect until the app closes.
 */
export function createPreferences({ storage, systemLanguage }) {
  const defaults = { language: systemLanguage === 'bn' ? 'bn' : 'en', themeMode: 'system' };
  const { getState, setState, subscribe } = createObservable(defaults);
  let choices = {};

  function applyChoices(changes) {
    choices = { ...choices, ...changes };
    setState({ ...defaults, ...choices });
  }

  async function loadChoices() {
    const storedChoices = storage.getItem(STORAGE_KEY).then(JSON.parse);
    applyChoices(await storedChoices.catch(() => null));
  }

  async function saveChoices(changes) {
    applyChoices(changes);
    await storage.setItem(STORAGE_KEY, JSON.stringify(choices)).catch(ignoreError);
  }

  return {
    getState,
    subscribe,
    loadChoices,
    setLanguage: (language) => saveChoices({ language }),
    setThemeMode: (themeMode) => saveChoices({ themeMode }),
  };
}
