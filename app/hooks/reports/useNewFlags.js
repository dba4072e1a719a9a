import { addDaysToDateKey, getDateKeyStartMs } from '@pathchitra/functions/domain';

import { getFlagId } from '../../services/teacher-storage.js';
import { useListSeenFlagIdsQuery } from '../../store/teacher-api.js';
import { useCurrentUser } from '../useCurrentUser.js';
import { useTodayKey } from '../useTodayKey.js';
import { useLatestReports } from './useLatestReports.js';

// Without a limit, a new phone would show every flag that the teacher ever had as new.
const MAX_FLAG_AGE_DAYS = 30;

/** Returns the teacher's recently flagged reports that have not been opened on this phone. */
export function useNewFlags() {
  const teacherId = useCurrentUser().id;
  const flaggedReports = useLatestReports({ teacherId, status: 'flagged' }).data;
  const { currentData: seenFlagIds = [], isLoading } = useListSeenFlagIdsQuery(teacherId);
  const earliestMs = getDateKeyStartMs(addDaysToDateKey(useTodayKey(), -MAX_FLAG_AGE_DAYS));

  if (!flaggedReports || isLoading) return [];
  return flaggedReports.filter(
    (report) => report.reviewedAtMs >= earliestMs && !seenFlagIds.includes(getFlagId(report)),
  );
}
