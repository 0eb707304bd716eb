import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { RecyclingList } from '../../Components/RecyclingList';
import { Screen } from '../../Components/Screen';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useCatalogStore } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { EmptyList } from './EmptyList';
import { FilterChips } from './FilterChips';
import { HomeHeader } from './HomeHeader';
import { ListNotices } from './ListNotices';
import { RestaurantCard } from './RestaurantCard';
import { useNearbyPosition } from './useNearbyPosition';
import { DEFAULT_CRITERIA, useRestaurantList } from './useRestaurantList';

/** FlashList would otherwise follow the first visible card to its index in the new order. */
const NO_SCROLL_ANCHORING = { disabled: true };

export function HomeScreen({ navigation }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { showError } = useToast();
  const syncCatalog = useCatalogStore((catalog) => catalog.syncCatalog);
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { position, isUnavailable } = useNearbyPosition(criteria.isNearestFirst);
  const list = useRestaurantList(criteria, position);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [criteria, list.cityId]);

  const updateCriteria = useCallback(
    (changes) => setCriteria((current) => ({ ...current, ...changes })),
    [],
  );
  const openRestaurant = useCallback(
    (params) => navigation.navigate('Restaurant', params),
    [navigation],
  );

  async function refreshCatalog() {
    setIsRefreshing(true);
    const error = await syncCatalog();
    setIsRefreshing(false);
    if (error) showError(error);
  }

  return (
    <Screen>
      <HomeHeader criteria={criteria} onChange={updateCriteria} />
      <RecyclingList
        ref={listRef}
        testID="restaurant-list"
        data={list.restaurants}
        keyExtractor={(restaurant) => restaurant.id}
        renderItem={({ item }) => (
          <RestaurantCard
            restaurant={item}
            matchedItems={list.matchedItemsById.get(item.id)}
            position={position}
            isCityShown={list.cityId === null}
            onOpen={openRestaurant}
          />
        )}
        ListHeaderComponent={
          <>
            <FilterChips
              categoryId={criteria.categoryId}
              minRating={criteria.minRating}
              isOpenNow={criteria.isOpenNow}
              isNearestFirst={criteria.isNearestFirst}
              onChange={updateCriteria}
            />
            <ListNotices
              isLocationUnavailable={isUnavailable}
              isLimitedToStoredMenus={list.isLimitedToStoredMenus}
              hasFavoritesHeading={criteria.isFavoritesOnly && list.restaurants.length > 0}
            />
          </>
        }
        ListEmptyComponent={
          <EmptyList
            criteria={criteria}
            cityId={list.cityId}
            isSearching={list.isSearching}
            onChange={updateCriteria}
          />
        }
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshCatalog}
            colors={[colors.primary]}
            tintColor={colors.primaryText}
          />
        }
        onEndReached={list.loadMore}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const createStyles = ({ radii }) => StyleSheet.create({ content: { paddingBottom: radii.tabBar } });
