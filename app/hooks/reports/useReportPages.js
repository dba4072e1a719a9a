import { REPORT_PAGE_SIZE } from '../../services/firebase/reports.js';
import { useListReportsInfiniteQuery } from '../../store/reports-api.js';
import { usePagedQuery } from '../queries/usePagedQuery.js';
import { useRefetchOnFocus } from '../queries/useRefetchOnFocus.js';

/**
 * Returns the paged query of the reports that match `filter`. It is fetched again whenever its
 * screen regains the focus, because a reviewer may have decided a report since.
 */
export function useReportPages(filter) {
  const result = useListReportsInfiniteQuery(filter);
  useRefetchOnFocus(result.refetch);

  return usePagedQuery(['reports', filter, REPORT_PAGE_SIZE], result);
}
