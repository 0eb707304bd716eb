import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { fetchReviewPage } from '../services/api/publicRestaurants';
import { REVIEWS_QUERY_SCOPE } from '../stores/restaurantStore';

/** Returns the public reviews, newest first. The cached first page shows until the server's arrives. */
export function useReviews(restaurantId) {
  const { client, restaurantCache } = useRuntime();

  const cacheQuery = useQuery({
    queryKey: [REVIEWS_QUERY_SCOPE, restaurantId, 'cache'],
    queryFn: () => restaurantCache.readReviews(restaurantId),
  });
  const serverQuery = useInfiniteQuery({
    queryKey: [REVIEWS_QUERY_SCOPE, restaurantId, 'server'],
    queryFn: async ({ pageParam: cursor }) =>
      cursor
        ? (await fetchReviewPage(client, restaurantId, { cursor })).data
        : restaurantCache.revalidateReviews(restaurantId),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });

  const cachedPage = cacheQuery.data;
  const pages = serverQuery.data?.pages;
  const reviews = useMemo(
    () => pages?.flatMap((page) => page.items) ?? cachedPage?.items ?? null,
    [cachedPage, pages],
  );

  return {
    reviews,
    fetchedAt: (pages?.[0] ?? cachedPage)?.fetchedAt ?? null,
    error: cacheQuery.isPending ? null : serverQuery.error,
    hasMore: serverQuery.hasNextPage,
    isLoadingMore: serverQuery.isFetchingNextPage,
    loadMore() {
      if (serverQuery.hasNextPage && !serverQuery.isFetching) serverQuery.fetchNextPage();
    },
  };
}
