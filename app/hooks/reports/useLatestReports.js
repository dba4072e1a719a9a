import { REPORT_PAGE_SIZE } from '../../services/firebase/reports.js';
import { useLiveQuery } from '../queries/useLiveQuery.js';

/**
 * Returns the live query of the newest `count` reports that match `filter`; a null `filter` skips
 * it. With the default `count`, its saved result is also the offline first page of `useReportPages`.
 */
export function useLatestReports(filter, count = REPORT_PAGE_SIZE) {
  return useLiveQuery(filter && ['reports', filter, count], (services, onData, onError) =>
    services.reports.subscribeToLatest(filter, count, onData, onError),
  );
}
