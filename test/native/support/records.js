// Fictional records that screen tests share.

/** 10:05 on Sunday 10 January 2027 in Bangladesh. */
export const NOW_MS = Date.parse('2027-01-10T10:05:00+06:00');

const AREA_PATH = ['dhaka-division', 'dhaka', 'savar'];
const LEVEL_COUNTS = { primary: 0, secondary: 0, higher_secondary: 0, combined: 0 };

export const AREAS = [
  { type: 'division', name: 'Dhaka', nameBn: 'ঢাকা' },
  { type: 'district', name: 'Dhaka', nameBn: 'ঢাকা' },
  { type: 'upazila', name: 'Savar', nameBn: 'সাভার' },
].map((area, index) => ({
  ...area,
  id: AREA_PATH[index],
  parentId: AREA_PATH[index - 1] ?? null,
  areaPath: AREA_PATH.slice(0, index + 1),
  aliases: [],
  schoolCount: { ...LEVEL_COUNTS, secondary: 1 },
  registeredMmcCount: { ...LEVEL_COUNTS, secondary: 2 },
}));

export const DEFAULT_USER = {
  id: 'user-1',
  name: 'Rahima Khatun',
  username: 'rahima',
  phone: '+8801712345678',
  role: 'teacher',
  schoolId: 'school-1',
  areaIds: [],
  active: true,
  claimsVersion: 1,
};
