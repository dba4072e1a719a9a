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

// Spellings differ most in their vowels, nasals and inner aspiration, so those are dropped.
const SOUND_RULES = [
  [/c(?!h)|q/g, 'k'],
  [/ক্ষ|x/g, 'kh'],
  [/[ডঢ]\u09bc/g, 'r'],
  [/য\u09bc|\u09cdয|(?<![রম])\u09cdব/g, ''],
  ...Object.entries(BANGLA_LETTERS_BY_SOUND).map(([sound, letters]) => [
    new RegExp([...letters].join('|'), 'g'),
    sound,
  ]),
  [/(?<!^[bdgjkt])h|[^bcdfghjklmnprst\d]/g, ''],
  [/(?<!^)n/g, ''],
  [/ks+/g, 'k'],
  [/(\D)\1+/g, '$1'],
];

function buildSoundKey(areaKey) {
  return SOUND_RULES.reduce((key, [pattern, sound]) => key.replace(pattern, sound), areaKey);
}

function removeDistrictName(areaKey, district) {
  const districtKeys = district ? listAreaNames(district).map((name) => buildAreaKey(name)) : [];
  const prefix = districtKeys.find((districtKey) => areaKey.startsWith(districtKey)) ?? '';
  return areaKey.slice(prefix.length) || SADAR_KEY;
}

/**
 * Returns what `findSimilarName` compares of an area's names. "Nesarabad (Swarupkati)" is also
 * known by either part, and "Dhaka Cantonment" without its district.
 */
export function describeNames(names, district) {
  const areaKeys = names
    .flatMap((name) => [name, ...name.split(/[()]/)])
    .map((part) => buildAreaKey(part.trim(), district))
    .filter(Boolean)
    .flatMap((areaKey) => [areaKey, removeDistrictName(areaKey, district)]);
  return { name: names[0], areaKeys, soundKeys: areaKeys.map(buildSoundKey) };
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
