import { getDateKeyStartMs, listPeriodDateKeys } from '@pathchitra/functions/domain';

import { useCountReportsQuery } from '../store/reports-api.js';
import { useCurrentUser } from './useCurrentUser.js';
import { useOutbox } from './useOutbox.js';
import { useSavedQuery } from './useSavedQuery.js';
import { useTodayKey } from './useTodayKey.js';

/** Returns a query of the officer's visits this month: those received and those still queued. */
export function useMonthVisitCount() {
  const [firstDateKey] = listPeriodDateKeys('month', useTodayKey());
  const filter = {
    kind: 'visit',
    officerId: useCurrentUser().id,
    fromMs: getDateKeyStartMs(firstDateKey),
  };
  const query = useSavedQuery(['visitCount', filter], useCountReportsQuery(filter), {
    isPinned: true,
  });
  const queuedCount = useOutbox().items.filter(
    ({ status, capture }) => status !== 'draft' && capture.capturedAtMs >= filter.fromMs,
  ).length;
  return query.data === undefined ? query : { ...query, data: query.data + queuedCount };
}
