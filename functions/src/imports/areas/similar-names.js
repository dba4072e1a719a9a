import calculateEditDistance from 'leven';

import { buildAreaKey, listAreaNames, SADAR_KEY } from './area-names.js';

const MIN_LENGTH_FOR_ONE_EDIT = 6;

const BANGLA_LETTERS_BY_SOUND = {
  b: 'ব',
  bh: 'ভ',
  ch: 'চছ',
  d: 'ডদ',
  dh: 'ঢধ',
  f: 'ফ',
  g: 'গ',
  gh: 'ঘ',
  j: 'জয',
  jh: 'ঝ',
  k: 'ক',
  kh: 'খ',
  l: 'ল',
  m: 'ম',
  n: 'নঞ',
  ng: 'ঙং',
  p: 'প',
  r: 'রঋৃ',
  s: 'শষস',
  t: 'টতৎ',
  th: 'ঠথ',
};

const VOWELS_BY_LETTER = { i: 'i', 'ি': 'i', u: 'u', 'ু': 'u', e: 'e', 'ে': 'e' };

// A river island's name is written both with and without this word.
const ISLAND_PREFIX_PATTERN = /^(?:char|চর) /i;

// Spellings differ most in their vowels, nasals and inner aspiration, so those are dropped.
const SOUND_RULES = [
  [/c(?!h)|q/g, 'k'],
  // The m of Lakshmi is silent.
  [/ক্ষ(?:\u09cdম)?|xm?|k(?:hs|h|s)m/g, 'kh'],
  [/[ডঢ]\u09bc/g, 'r'],
  [/য\u09bc|\u09cdয|(?<![রম])\u09cdব/g, ''],
  ...Object.entries(BANGLA_LETTERS_BY_SOUND).map(([sound, letters]) => [
    new RegExp([...letters].join('|'), 'g'),
    sound,
  ]),
  [/ng(?=k)/g, 'n'],
  [/(?<!^[bdgjkt])h|[^bcdfghjklmnprst\d]/g, ''],
  [/(?<!^)n/g, ''],
  [/ks+/g, 'k'],
  // What is left of চ and ছ, which many names spell with s.
  [/c/g, 's'],
  [/(\D)\1+/g, '$1'],
];

// Two names sound the same when their consonants agree, and so does either the aspiration of the
// first consonant or the vowel after it: Dhupchanchia is দুপচাঁচিয়া, but Dhamrai is not Demra.
function listSoundKeys(areaKey) {
  const consonants = SOUND_RULES.reduce(
    (key, [pattern, sound]) => key.replace(pattern, sound),
    areaKey,
  );
  const firstVowel = VOWELS_BY_LETTER[areaKey.replace(/^.h?/, '')[0]] ?? 'a';
  return [consonants, `${consonants.replace('h', '')}/${firstVowel}`];
}

function removeDistrictName(areaKey, district) {
  const districtKeys = district ? listAreaNames(district).map((name) => buildAreaKey(name)) : [];
  const prefix = districtKeys.find((districtKey) => areaKey.startsWith(districtKey)) ?? '';
  return areaKey.slice(prefix.length) || SADAR_KEY;
}

/**
 * Returns what `findSimilarName` compares of an area's names. "Nesarabad (Swarupkati)" is also
 * known by either part, "Char Rajibpur" without "Char", and "Dhaka Cantonment" without its district.
 */
export function describeNames(names, district) {
  const areaKeys = names
    .flatMap((name) => [name, ...name.split(/[()]/), name.replace(ISLAND_PREFIX_PATTERN, '')])
    .map((part) => buildAreaKey(part.trim(), district))
    .filter(Boolean)
    .flatMap((areaKey) => [areaKey, removeDistrictName(areaKey, district)]);
  return { name: names[0], areaKeys, soundKeys: areaKeys.flatMap(listSoundKeys) };
}

function isOneEditApart(firstKey, secondKey) {
  return (
    firstKey.length >= MIN_LENGTH_FOR_ONE_EDIT && calculateEditDistance(firstKey, secondKey) === 1
  );
}

/**
 * Returns the name of the candidate that sounds like `subject` in either script or is one letter
 * away from it, or null. Both come from `describeNames`. The result is only ever a suggestion.
 */
export function findSimilarName(subject, candidates) {
  const hasSameSound = ({ soundKeys }) => soundKeys.some((key) => subject.soundKeys.includes(key));
  const hasCloseSpelling = ({ areaKeys }) =>
    areaKeys.some((key) => isOneEditApart(subject.areaKeys[0], key));
  return (candidates.find(hasSameSound) ?? candidates.find(hasCloseSpelling))?.name ?? null;
}
