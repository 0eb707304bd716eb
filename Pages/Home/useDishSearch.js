import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import { useConnectionStore } from '../../hooks/useStores';
import { fetchSearchPage } from '../../services/api/publicRestaurants';
import { searchStoredMenus } from '../../stores/storedDishSearch';

const TEXT_MIN_LENGTH = 2;

const getNextPageParam = (page) => page.nextCursor;

/**
 * Finds restaurants by their dishes: in the stored menus until the server answers, and when it
 * cannot. `needsAllPages` is for filters and orders that only the phone can apply.
 */
export function useDishSearch({ text, cityId, categoryId, minRating, needsAllPages }) {
  const runtime = useRuntime();
  const isOffline = useConnectionStore((connection) => connection.isOffline);
  const search = { text: useDebouncedText(text), cityId, categoryId, minRating };
  const hasText = text.length >= TEXT_MIN_LENGTH;
  const isEnabled = hasText && search.text.length >= TEXT_MIN_LENGTH;

  const serverQuery = useInfiniteQuery({
    queryKey: ['dishSearch', 'server', search],
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchSearchPage(runtime.client, search, { cursor, signal }),
    initialPageParam: null,
    getNextPageParam,
    enabled: isEnabled,
  });
  const hasServerResult = Boolean(serverQuery.data) && !serverQuery.isRefetchError;
  const storedQuery = useInfiniteQuery({
    queryKey: ['dishSearch', 'stored', search],
    queryFn: ({ pageParam: cursor }) => searchStoredMenus(runtime, search, cursor),
    initialPageParam: 0,
    getNextPageParam,
    enabled: isEnabled && !hasServerResult,
  });

  const { data, hasNextPage, isFetching, isError, fetchNextPage } = hasServerResult
    ? serverQuery
    : storedQuery;
  const pages = isEnabled ? data?.pages : undefined;
  const dishMatches = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const canLoadMore = isEnabled && hasNextPage && !isFetching;
  // A page without a matched dish adds no card, so scrolling would never ask for the next one.
  const hasDishOnLastPage = pages?.at(-1).items.some((match) => match.matchedItems.length > 0);
  const mustLoadMore = canLoadMore && !isError && (needsAllPages || !hasDishOnLastPage);

  useEffect(() => {
    if (mustLoadMore) fetchNextPage();
  }, [fetchNextPage, mustLoadMore, pages]);

  return {
    dishMatches,
    isSearching:
      hasText &&
      (text !== search.text || storedQuery.isFetching || (serverQuery.isFetching && !isOffline)),
    isLimitedToStoredMenus: isEnabled && !hasServerResult && (isOffline || serverQuery.isError),
    loadMore() {
      if (canLoadMore) fetchNextPage();
    },
  };
}
