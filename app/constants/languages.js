/** Each language's name in that language, so that a user finds it whichever one is active. */
export const LANGUAGE_NAMES = { bn: 'বাংলা', en: 'English' };
