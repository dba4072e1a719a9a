import { isConnectionError } from '@pathchitra/functions/domain';

import { useLiveQuery } from '../queries/useLiveQuery.js';

/** Returns the live query of one report. The list's copy, `report`, shows until it answers. */
export function useReport({ kind, reportId, report }) {
  const query = useLiveQuery(['report', kind, reportId], (services, onData, onError) =>
    services.reports.subscribeToReport({ kind, reportId }, onData, onError),
  );

  const isConfirmed = query.data !== undefined && query.savedAtMs === null;
  const isDenied = query.error && !isConnectionError(query.error.code);
  if (!report || isConfirmed || isDenied) return query;

  // Only a review changes a report, so the copy with the longer history is the newer one.
  const isSavedCopyCurrent = query.data?.reviewHistory.length >= report.reviewHistory.length;
  return isSavedCopyCurrent ? query : { ...query, data: report, savedAtMs: null };
}
