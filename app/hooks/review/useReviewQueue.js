import { useCountReportsQuery } from '../../store/reports-api.js';
import { useRefetchOnFocus } from '../queries/useRefetchOnFocus.js';
import { useReportPages } from '../reports/useReportPages.js';
import { useCurrentUser } from '../useCurrentUser.js';

/** Returns the unreviewed reports of the user's areas that have `badge`, and how many there are. */
export function useReviewQueue(badge) {
  const filter = { ownAreaIds: useCurrentUser().areaIds, status: 'sent', badge };
  const query = useReportPages(filter);
  const { currentData: reportCount, refetch: refetchCount } = useCountReportsQuery(filter);

  useRefetchOnFocus(refetchCount);

  const refetch = () => Promise.all([query.refetch(), refetchCount()]);
  return { filter, reportCount, query: { ...query, refetch } };
}
