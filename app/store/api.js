import { createApi } from '@reduxjs/toolkit/query/react';

// An endpoint's `query` returns a function of the services, which the store holds as `extra`.
async function callService(request, { extra: services }) {
  try {
    return { data: (await request(services)) ?? null };
  } catch ({ code = 'server_error', details = {} }) {
    return { error: { code, details } };
  }
}

/** The options of an infinite query whose pages are `{ items, nextCursor }`. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
};

/** The cache of server data. Each subject injects its endpoints. */
export const api = createApi({
  baseQuery: callService,
  tagTypes: ['Area', 'Audit', 'Report', 'School', 'Stats', 'User'],
  refetchOnFocus: true,
  refetchOnMountOrArgChange: 30,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
