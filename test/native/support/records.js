// Fictional records that screen tests share.
import { EVALUATION_CRITERIA } from '@pathchitra/functions/domain';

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

// Overrides of DEFAULT_USER for the other roles.
export const OFFICER = { id: 'officer-1', role: 'officer', schoolId: null, areaIds: ['savar'] };
export const REVIEWER = { id: 'reviewer-1', role: 'reviewer', schoolId: null, areaIds: ['dhaka'] };
export const ADMIN = { id: 'admin-1', name: 'Farzana Haque', role: 'admin', schoolId: null };

/** Maps each criterion to the score at its index in `scoreList`, or to null. */
export function buildScores(scoreList) {
  return Object.fromEntries(
    EVALUATION_CRITERIA.map((criterion, index) => [criterion, scoreList[index] ?? null]),
  );
}
