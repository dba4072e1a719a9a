import { toBanglaDigits } from '@pathchitra/functions/domain';

// Bangla groups digits by lakh and crore. en-IN does the same, and every phone has its data.
const NUMBER_LOCALES = { bn: 'en-IN', en: 'en-US' };
const numberFormats = new Map();

function getNumberFormat(language, fractionDigits) {
  const cacheKey = `${language}:${fractionDigits}`;
  if (!numberFormats.has(cacheKey)) {
    const options = {
      minimumFractionDigits: fractionDigits ?? 0,
      maximumFractionDigits: fractionDigits ?? 1,
    };
    numberFormats.set(cacheKey, new Intl.NumberFormat(NUMBER_LOCALES[language], options));
  }
  return numberFormats.get(cacheKey);
}

/** Writes the digits of `text` in the script of `language`. */
export function localizeDigits(text, language) {
  return language === 'bn' ? toBanglaDigits(String(text)) : String(text);
}

/** Formats a number with exactly `fractionDigits` decimals; by default with at most one. */
export function localizeNumber(value, language, fractionDigits) {
  return localizeDigits(getNumberFormat(language, fractionDigits).format(value), language);
}
