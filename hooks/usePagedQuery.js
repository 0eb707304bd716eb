import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/**
 * Queries a paged list of the API for a `PagedList`. `items` is `undefined` until the first page
 * has arrived. Other options go to `useInfiniteQuery`.
 * @param {{queryKey: unknown[], fetchPage: (cursor: string | null) => Promise<object>}} options
 */
export function usePagedQuery({ fetchPage, ...options }) {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  return { query, items, totalCount: pages?.[0].totalCount };
}
