import { formatDateKey, getPeriodKey } from '@pathchitra/functions/domain';

import { useOutbox } from '../outbox/useOutbox.js';
import { useCurrentUser } from '../useCurrentUser.js';
import { useTodayKey } from '../useTodayKey.js';
import { useMonthlyReportCount } from './useMonthlyReportCount.js';

/** Returns a query of the officer's visits this month: those received and those still queued. */
export function useMonthVisitCount() {
  const monthKey = getPeriodKey('month', useTodayKey());
  const query = useMonthlyReportCount({ kind: 'visit', officerId: useCurrentUser().id });
  const queuedCount = useOutbox().items.filter(
    ({ kind, status, capture }) =>
      kind === 'visit' &&
      status !== 'draft' &&
      formatDateKey(capture.capturedAtMs).startsWith(monthKey),
  ).length;
  return query.data === undefined ? query : { ...query, data: query.data + queuedCount };
}
