import { getReportCursor } from '../services/firebase/report-queries.js';
import { api } from './api.js';

const PREVIOUS_REPORT_COUNT = 6;

// The queue is read again for each step, so that it skips what other reviewers have decided.
async function fetchNextReport({ reports }, { filter, report }) {
  const cursor = getReportCursor(report, filter);
  const olderPage = await reports.fetchPage(filter, { cursor, pageSize: 1 });
  if (olderPage.items.length > 0) return olderPage.items[0];

  const firstPage = await reports.fetchPage(filter, { pageSize: 1 });
  return firstPage.items[0];
}

export const {
  useAdoptVisitLocationMutation,
  useFindNextReportMutation,
  useGetEvaluationQuery,
  useListPreviousReportsQuery,
  useReviewReportsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    adoptVisitLocation: build.mutation({
      query: (reportId) => (services) => services.reviews.adoptVisitLocation(reportId),
      invalidatesTags: ['School'],
    }),
    findNextReport: build.mutation({
      query: (position) => (services) => fetchNextReport(services, position),
    }),
    getEvaluation: build.query({
      query: (reportId) => (services) => services.reports.fetchEvaluation(reportId),
    }),
    listPreviousReports: build.query({
      query: (filter) => async (services) =>
        (await services.reports.fetchPage(filter, { pageSize: PREVIOUS_REPORT_COUNT })).items,
    }),
    reviewReports: build.mutation({
      query: (decision) => (services) => services.reviews.reviewReports(decision),
    }),
  }),
});
