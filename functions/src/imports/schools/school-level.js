import { buildNameKey } from '../name-key.js';

// The first match wins. A madrasa named for Alim or above also teaches the Dakhil grades.
const LEVEL_PATTERNS = [
  [
    'combined',
    /combined|school(?:and)?college|alim|fa[zj]il|kamil|(?:স্কুল|(?<!মহা|বিশ্ব)বিদ্যাল).*কলেজ|সমন্বিত|সম্মিলিত|আলিম|ফা[জয]িল|কামিল/,
  ],
  [
    'higher_secondary',
    /highersecondary|^hsc|intermediate|^(?:(?:non)?gov(?:t|ernment)|private)?(?:degree)?college$|উচ্চমাধ্যমিক|এইচএসসি|^(?:(?:বে)?সরকার[িী])?(?:ডিগ্র[িী])?কলেজ$|মহাবিদ্যাল/,
  ],
  ['secondary', /secondary|^ssc|dakhil|highschool|juniorschool|মাধ্যমিক|এসএসসি|দাখিল|উচ্চবিদ্যাল/],
  ['primary', /primary|[ei]bt[ei]da|প্রাথমিক|[ইএ]বতেদা/],
];

/** Returns the level that a list's `type` and `level` cells imply, or null. */
export function deriveSchoolLevel({ type = '', level = '' }) {
  const [typeLevel, statedLevel] = [type, level].map((text) => {
    const key = buildNameKey(text);
    return LEVEL_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
  });
  // Lists give a "School & College" the level of its highest grade.
  return typeLevel === 'combined' ? typeLevel : (statedLevel ?? typeLevel ?? null);
}
