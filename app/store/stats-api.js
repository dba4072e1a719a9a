import { api, CURSOR_PAGING } from './api.js';

export const { useCountFollowUpsQuery, useListFollowUpsInfiniteQuery, useListRankingStatsQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listRankingStats: build.query({
        query:
          ({ filter, period, rankedType }) =>
          ({ stats }) =>
            rankedType === 'school'
              ? stats.fetchSchoolStats(filter, period)
              : stats.fetchSubAreaStats(filter, period),
        providesTags: ['Stats'],
      }),
      countFollowUps: build.query({
        query: (filter) => (services) => services.stats.countFollowUps(filter),
        providesTags: ['Stats'],
      }),
      listFollowUps: build.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGING,
        query:
          ({ queryArg, pageParam }) =>
          (services) =>
            services.stats.fetchFollowUpPage(queryArg, { cursor: pageParam }),
        providesTags: ['Stats'],
      }),
    }),
  });
