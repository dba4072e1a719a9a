// Fictional schools whose names are distributed like real ones: thousands of similar village
// names, and a few words such as "High School" that most of them share.
import { createRandom } from '../../dev/seed/random.js';

const SCHOOLS_PER_UPAZILA = 74;

const parsePairs = (text) => text.split(',').map((pair) => pair.trim().split(':'));

const SYLLABLES =
  parsePairs(`ka:কা, kha:খা, go:গো, cha:চা, ja:জা, ta:তা, da:দা, dha:ধা, na:না, pa:পা,
  ba:বা, bha:ভা, ma:মা, ra:রা, la:লা, sha:শা, so:সো, ha:হা, ki:কি, ti:তি, di:দি, ni:নি, bi:বি, mi:মি,
  ri:রি, li:লি, shi:শি, ku:কু, du:দু, mu:মু, ru:রু, su:সু, be:বে, de:দে, ke:কে, te:তে`);
const VILLAGE_SUFFIXES = parsePairs(`pur:পুর, ganj:গঞ্জ, nagar:নগর, para:পাড়া, kandi:কান্দি,
  bari:বাড়ি, hat:হাট, gram:গ্রাম, khali:খালী, danga:ডাঙ্গা`);
const QUALIFIERS = parsePairs(`:, :, :, :, Girls:বালিকা, Model:মডেল, Adarsha:আদর্শ, Pilot:পাইলট,
  Government:সরকারি, Union:ইউনিয়ন, Abdul Karim Memorial:আব্দুল করিম স্মৃতি, Islamia:ইসলামিয়া`);
const INSTITUTION_TYPES = parsePairs(`High School:উচ্চ বিদ্যালয়, High School:উচ্চ বিদ্যালয়,
  High School:উচ্চ বিদ্যালয়, High School:উচ্চ বিদ্যালয়, Secondary School:মাধ্যমিক বিদ্যালয়,
  Dakhil Madrasah:দাখিল মাদ্রাসা, Degree College:ডিগ্রি কলেজ, School and College:স্কুল অ্যান্ড কলেজ`);

export const GENERATED_DIVISION_ID = 'division';

/** Returns `schoolCount` schools of one division, the same ones on every call. */
export function generateSchools(schoolCount) {
  const { drawItem } = createRandom('schools');

  return Array.from({ length: schoolCount }, (_, index) => {
    const syllables = Array.from({ length: drawItem([2, 3]) }, () => drawItem(SYLLABLES));
    const village = [...syllables, drawItem(VILLAGE_SUFFIXES)];
    const words = [village, [drawItem(QUALIFIERS)], [drawItem(INSTITUTION_TYPES)]];
    const [name, nameBn] = [0, 1].map((languageIndex) =>
      words
        .map((parts) => parts.map((pair) => pair[languageIndex]).join(''))
        .filter(Boolean)
        .join(' '),
    );
    const areaId = `upazila-${Math.floor(index / SCHOOLS_PER_UPAZILA)}`;
    return {
      id: `school-${index}`,
      eiin: String(100000 + index),
      name,
      nameBn,
      level: 'secondary',
      mmcCount: drawItem([1, 2, 3, 4]),
      areaId,
      areaPath: [GENERATED_DIVISION_ID, 'district', areaId],
      lat: 23.8583,
      lng: 90.2667,
      lastVisitAtMs: null,
      closedAtMs: null,
    };
  });
}
