/** Each language's name in that language, so that a user finds it whichever one is active. */
export const LANGUAGE_NAMES = { bn: 'বাংলা', en: 'English' };

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value,
  label,
}));
