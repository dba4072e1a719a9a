import { useMemo } from 'react';

import { useSavedQuery } from './useSavedQuery.js';

/**
 * Like `useSavedQuery`, for an infinite query whose pages are `{ items, nextCursor }`. `data` holds
 * the items of every loaded page; only the first page is kept on the phone.
 */
export function usePagedQuery(key, result, options) {
  const pages = result.currentData?.pages;
  const query = useSavedQuery(key, { ...result, currentData: pages?.[0].items }, options);
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  function loadMore() {
    if (result.hasNextPage && !result.isFetching) result.fetchNextPage();
  }

  return {
    ...query,
    data: items ?? query.data,
    hasMore: result.hasNextPage,
    isLoadingMore: result.isFetchingNextPage,
    loadMore,
  };
}
