import { useMemo, useState } from 'react';

import { useListPropertiesInfiniteQuery } from '../../api/properties';
import { flattenPages } from '../../lib/search';

/** Each query has its own cache entry, so a slow response cannot replace that of a newer query. */
export function useListingFeed(query) {
  const result = useListPropertiesInfiniteQuery(query);
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = result;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listings = useMemo(() => flattenPages(currentData?.pages ?? []), [currentData]);

  return {
    listings,
    firstPage: currentData?.pages[0],
    error: isFetching ? undefined : error,
    isNextPageError: result.isFetchNextPageError,
    hasNextPage,
    isRefreshing,
    retry: () => (result.isFetchNextPageError ? fetchNextPage() : refetch()),
    loadNextPage() {
      if (hasNextPage && !isFetching && !result.isFetchNextPageError) fetchNextPage();
    },
    async refresh() {
      setIsRefreshing(true);
      await refetch();
      setIsRefreshing(false);
    },
  };
}
