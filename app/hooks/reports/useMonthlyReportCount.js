import { useCountReportsQuery } from '../../store/reports-api.js';
import { getPresetRanges, toTimeBounds } from '../../utils/date-ranges.js';
import { useSavedQuery } from '../queries/useSavedQuery.js';
import { useTodayKey } from '../useTodayKey.js';

/** Returns the query of how many received reports of this month match `filter`. */
export function useMonthlyReportCount(filter) {
  const monthFilter = { ...filter, ...toTimeBounds(getPresetRanges(useTodayKey()).thisMonth) };
  return useSavedQuery(['reportCount', monthFilter], useCountReportsQuery(monthFilter));
}
