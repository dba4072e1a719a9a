import { api, CURSOR_PAGING } from './api.js';

export const { useCountReportsQuery, useListReportsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listReports: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query:
        ({ queryArg: filter, pageParam: cursor }) =>
        (services) =>
          services.reports.fetchPage(filter, { cursor }),
      providesTags: ['Report'],
    }),
    countReports: build.query({
      query: (filter) => (services) => services.reports.countReports(filter),
      providesTags: ['Report'],
    }),
  }),
});
