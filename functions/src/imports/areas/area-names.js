import { buildNameKey, isBangla } from '../name-key.js';

// Fixed-width exports cut "Upazila" anywhere after its second letter.
const TYPE_WORDS = [
  'up(?:[ao](?:[zj](?:[ie](?:ll?a?)?)?)?)?|thana|উপজেলা|থানা',
  '(?:hill |parbatya |পার্বত্য )?(?:dist(?:rict)?|[zj][ie]ll?a|জেলা)',
  'division|বিভাগ',
  'm[ao]han[ao]g[ao]ri?|metro(?:politan)?|city(?: corporation)?|মহানগরী?|সিটি কর্?পোরেশন',
].join('|');
const TYPE_PREFIX_PATTERN = new RegExp(`^(?:${TYPE_WORDS})\\s*[.:ঃ-]+\\s*`, 'i');
const TYPE_SUFFIX_PATTERN = new RegExp(`[\\s,(]+(?:${TYPE_WORDS})[.)]*$`, 'i');

// Ways to write one Bangla sound. None of them turns one upazila's name into a neighbour's.
const SPELLING_RULES = [
  [/ee|y/g, 'i'],
  [/oo/g, 'u'],
  [/o/g, 'a'],
  [/ph/g, 'f'],
  [/sh/g, 's'],
  [/v/g, 'bh'],
  [/z/g, 'j'],
  [/([a-z])\1+/g, '$1'],
  [/ী/g, 'ি'],
  [/ূ/g, 'ু'],
  [/ণ/g, 'ন'],
  [/ঁ/g, ''],
];

/** The key of a district's headquarters upazila, with or without the district's name. */
export const SADAR_KEY = 'sadar';

/** Returns an area's name without a word for its type, as in "Savar Upazila" or "Thana: Savar". */
export function removeTypeWord(name) {
  return name.replace(TYPE_PREFIX_PATTERN, '').replace(TYPE_SUFFIX_PATTERN, '');
}

/** Lists every name under which an area is known. */
export function listAreaNames({ name, nameBn, aliases = [] }) {
  return [name, nameBn, ...aliases].filter(Boolean);
}

function buildSpellingKey(name) {
  return SPELLING_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    buildNameKey(removeTypeWord(name)),
  );
}

/**
 * Returns a key that the spellings of one name share. `district` is given for an upazila only.
 */
export function buildAreaKey(name, district) {
  const key = buildSpellingKey(name);
  const prefix = /^(.*)(?:sadar|সদর)$/.exec(key)?.[1];
  if (!district || prefix === undefined) return key;
  const isSadar = prefix === '' || listAreaNames(district).map(buildSpellingKey).includes(prefix);
  return isSadar ? SADAR_KEY : key;
}

/** Returns the name to store for an upazila that a list spells as `name`. */
export function formatUpazilaName(name, district) {
  const shortName = removeTypeWord(name);
  if ([SADAR_KEY, 'সদর'].includes(buildSpellingKey(shortName))) {
    return isBangla(shortName) ? `${district.nameBn} সদর` : `${district.name} Sadar`;
  }
  if (/[a-z]/.test(shortName) && /[A-Z]/.test(shortName)) return shortName;
  return shortName.toLowerCase().replace(/(?<![a-z'’])[a-z]/g, (letter) => letter.toUpperCase());
}
