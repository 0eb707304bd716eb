import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getRestaurantKey } from '../../constants/queryKeys';
import { useRuntime } from '../../context/RuntimeContext';
import { useManagerRestaurant } from '../../hooks/useManagerRestaurant';
import { useManagerTables } from '../../hooks/useManagerTables';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQuestionnaireVersions } from '../../hooks/useQuestionnaireVersions';
import { useTranslation } from '../../hooks/useTranslation';
import { useWorkbookExport } from '../../hooks/useWorkbookExport';
import { exportReviews, getFeedback, listManagerReviews } from '../../services/api/feedback';

const DEFAULT_FILTER = { periodDays: 30, tableId: null };

/** The data of the Feedback Inbox. The period applies to everything, the table to the reviews. */
export function useInbox(restaurantId) {
  const { t } = useTranslation();
  const { client, queryClient } = useRuntime();
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const { periodDays } = filter;
  const restaurantKey = getRestaurantKey(restaurantId);
  const updateFilter = (changes) => setFilter({ ...filter, ...changes });

  const { data: restaurant } = useManagerRestaurant(restaurantId);
  const tablesQuery = useManagerTables(restaurantId);
  const versionsQuery = useQuestionnaireVersions(restaurantId);
  const summaryQuery = useQuery({
    queryKey: [...restaurantKey, 'feedback', periodDays],
    queryFn: () => getFeedback(client, restaurantId, { periodDays }),
  });
  const reviewList = usePagedQuery({
    queryKey: [...restaurantKey, 'reviews', filter],
    fetchPage: (cursor) => listManagerReviews(client, restaurantId, filter, cursor),
  });

  const tables = tablesQuery.data ?? [];
  const selectedTable = tables.find(({ id }) => id === filter.tableId);
  // The table was deleted on another phone.
  if (filter.tableId && !selectedTable) updateFilter({ tableId: null });

  const titleParts = [
    t('feedback.title'),
    t('feedback.period', { count: periodDays }),
    selectedTable?.label,
    restaurant?.name,
  ];
  const workbookExport = useWorkbookExport(
    titleParts.filter(Boolean).join(' - '),
    (_client, language) => exportReviews(client, restaurantId, filter, language),
  );

  return {
    ...workbookExport,
    filter,
    updateFilter,
    tables,
    selectedTable,
    versions: versionsQuery.data ?? [],
    summary: summaryQuery.data,
    reviewList,
    fetchedAt: summaryQuery.dataUpdatedAt,
    error: [summaryQuery, versionsQuery, tablesQuery].find((query) => query.isLoadingError)?.error,
    refreshKey: restaurantKey,
    refetchInbox: () => queryClient.invalidateQueries({ queryKey: restaurantKey }),
  };
}
