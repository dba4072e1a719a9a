// Fictional areas, schools and statistics for the tests of the reviewer's screens and reports.

function buildArea(areaPath, [name, nameBn], mmcCounts) {
  const registeredMmcCount = {
    primary: 0,
    secondary: 0,
    higher_secondary: 0,
    combined: 0,
    ...mmcCounts,
  };
  const schoolCounts = Object.entries(registeredMmcCount).map(([level, count]) => [
    level,
    count / 2,
  ]);
  return {
    id: areaPath.at(-1),
    parentId: areaPath.at(-2) ?? null,
    type: ['division', 'district', 'upazila'][areaPath.length - 1],
    areaPath,
    name,
    nameBn,
    registeredMmcCount,
    schoolCount: Object.fromEntries(schoolCounts),
  };
}

const DHAKA_PATH = ['dhaka-division', 'dhaka'];

export const SAMPLE_AREAS = [
  buildArea(['dhaka-division'], ['Dhaka', 'ঢাকা'], { primary: 10, secondary: 30 }),
  buildArea(DHAKA_PATH, ['Dhaka', 'ঢাকা'], { primary: 10, secondary: 30 }),
  buildArea([...DHAKA_PATH, 'savar'], ['Savar', 'সাভার'], { primary: 10, secondary: 20 }),
  buildArea([...DHAKA_PATH, 'dhamrai'], ['Dhamrai', 'ধামরাই'], { secondary: 4 }),
  buildArea([...DHAKA_PATH, 'dohar'], ['Dohar', 'দোহার'], { secondary: 6 }),
  buildArea(['khulna-division'], ['Khulna', 'খুলনা'], { secondary: 20_000 }),
  buildArea(['khulna-division', 'jashore'], ['Jashore', 'যশোর'], { secondary: 60 }),
];

/** Returns a statistics record whose `values` belong to secondary schools. */
export function buildStats(values, keys) {
  return { ...keys, levels: { secondary: values } };
}

/** Returns the daily records of `{ dateKey: activeMmc }`. */
export function buildDailyStats(countsByDateKey) {
  return Object.entries(countsByDateKey).map(([periodKey, activeMmc]) =>
    buildStats({ activeMmc }, { periodKey }),
  );
}

/** Returns an entry of `listSchoolStats` for a school in Savar that has never reported. */
export function buildSchoolStats(overrides) {
  return {
    id: 'school-1',
    eiin: '108472',
    name: 'Shapla Model High School',
    nameBn: 'শাপলা মডেল স্কুল',
    level: 'secondary',
    mmcCount: 3,
    upazilaId: 'savar',
    lastReportAtMs: null,
    equipmentStatus: null,
    isRegistered: true,
    levels: {},
    ...overrides,
  };
}
