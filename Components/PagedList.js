import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../context/RuntimeContext';
import { useStyles, useTheme } from '../context/ThemeContext';
import { useRefresh } from '../hooks/useRefresh';
import { useToast } from '../hooks/useToast';
import { useTranslation } from '../hooks/useTranslation';
import { describeError } from '../utils/errorMessages';
import { Button } from './Button';
import { CardListSkeleton } from './CardListSkeleton';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { RecyclingList } from './RecyclingList';

/**
 * The cards of a `usePagedQuery` result, with its loading, error and empty states. Pulling down
 * refetches every query under `refreshKey`.
 */
export function PagedList({
  list: { items, query },
  refreshKey,
  renderCard,
  header,
  emptyState,
  hasThumbnails = false,
}) {
  const { queryClient } = useRuntime();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { showError } = useToast();
  const { isRefreshing, startRefresh } = useRefresh(() =>
    queryClient
      .invalidateQueries({ queryKey: refreshKey }, { throwOnError: true })
      .catch(showError),
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  function renderPlaceholder() {
    if (items) return emptyState;
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return <CardListSkeleton hasThumbnail={hasThumbnails} style={styles.skeleton} />;
  }

  return (
    <RecyclingList
      data={items ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.row}>{renderCard(item)}</View>}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        query.hasNextPage ? <NextPageButton query={query} onPress={loadNextPage} /> : null
      }
      onEndReached={loadNextPage}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise an entry that arrives live is inserted above the viewport, unseen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + spacing.lg }}
    />
  );
}

function NextPageButton({ query, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hasFailed = query.isFetchNextPageError;

  return (
    <View style={styles.row}>
      {hasFailed && <Notice icon="alert-circle-outline" message={describeError(t, query.error)} />}
      <Button
        variant="text"
        label={t(hasFailed ? 'common.retry' : 'common.showMore')}
        isLoading={query.isFetching}
        onPress={onPress}
      />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
    skeleton: { paddingTop: spacing.xs },
  });
