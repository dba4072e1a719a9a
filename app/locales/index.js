import { createInstance } from 'i18next';

import { localizeNumber } from '../utils/numbers.js';
import * as bn from './bn/index.js';
import * as en from './en/index.js';

// Keys of base.js stand at the top level, and every subject's `errors` merge into one table.
function mergeSubjects({ base, ...subjects }) {
  const translation = { ...base };
  for (const [name, { errors, ...strings }] of Object.entries(subjects)) {
    translation[name] = strings;
    translation.errors = { ...translation.errors, ...errors };
  }
  return translation;
}

export const TRANSLATIONS = { bn: mergeSubjects(bn), en: mergeSubjects(en) };

const numberFormatter = {
  type: 'formatter',
  init() {},
  format: (value, formatName, language) =>
    typeof value === 'number' ? localizeNumber(value, language) : value,
};

/** Returns an i18next instance that also writes interpolated numbers in `language`. */
export function createI18n(language) {
  const i18n = createInstance().use(numberFormatter);
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would show as entities.
    interpolation: { alwaysFormat: true, escapeValue: false },
  });
  return i18n;
}
