import { addDaysToDateKey, getDateKeyStartMs } from '@pathchitra/functions/domain';

/** The lists of schools that need a reviewer's attention, in display order. */
export const FOLLOW_UP_LISTS = ['last7Days', 'last30Days', 'never', 'equipment'];

/** Returns the filter of the stats service for one of `FOLLOW_UP_LISTS`. Today counts as a day. */
export function buildFollowUpFilter({ listName, areaFilter, level, todayKey }) {
  const getWindowStartMs = (dayCount) =>
    getDateKeyStartMs(addDaysToDateKey(todayKey, 1 - dayCount));
  const conditionsByList = {
    last7Days: { noReportSinceMs: getWindowStartMs(7) },
    last30Days: { noReportSinceMs: getWindowStartMs(30) },
    never: { noReportSinceMs: 0 },
    equipment: { equipmentStatus: 'not_working' },
  };
  return { ...areaFilter, level, ...conditionsByList[listName] };
}
