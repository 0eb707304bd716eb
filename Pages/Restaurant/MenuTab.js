import { useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../Components/EmptyState';
import { IconButton } from '../../Components/IconButton';
import { OfflineBanner } from '../../Components/OfflineBanner';
import { Screen } from '../../Components/Screen';
import { SearchField } from '../../Components/SearchField';
import { TopBar } from '../../Components/TopBar';
import { useStyles } from '../../context/ThemeContext';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useTranslation } from '../../hooks/useTranslation';
import { createMenuFilter } from '../../utils/menuRows';
import { MenuList } from './MenuList';
import { MenuNotes } from './MenuNotes';
import { useOpenRestaurant } from './RestaurantContext';

export function MenuTab({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();
  const { restaurant, fetchedAt } = useOpenRestaurant();
  // `null` while the search field is closed.
  const [searchText, setSearchText] = useState(null);
  const isSearchOpen = searchText !== null;
  const closeSearch = useCallback(() => setSearchText(null), []);
  useAndroidBackButton(isSearchOpen && isFocused, closeSearch);

  const query = useDeferredValue(searchText);
  const filterMenu = useMemo(() => createMenuFilter(restaurant.menu), [restaurant.menu]);
  const sections = useMemo(() => filterMenu(query), [filterMenu, query]);
  const hasItems = restaurant.menu.some((section) => section.items.length > 0);

  return (
    <Screen background="surface">
      <TopBar
        title={restaurant.name}
        actions={
          hasItems && (
            <IconButton
              icon={isSearchOpen ? 'close' : 'magnify'}
              label={t(isSearchOpen ? 'restaurant.menu.closeSearch' : 'restaurant.menu.search')}
              onPress={() => setSearchText(isSearchOpen ? null : '')}
            />
          )
        }
      />
      <OfflineBanner fetchedAt={fetchedAt} />
      {isSearchOpen && (
        <SearchField
          autoFocus
          label={t('restaurant.menu.searchLabel')}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.searchField}
        />
      )}
      {sections.length > 0 && <MenuList sections={sections} query={query} />}
      {hasItems && sections.length === 0 && (
        <EmptyState
          title={t('restaurant.menu.noMatch.title')}
          message={t('restaurant.menu.noMatch.message')}
          actionLabel={t('restaurant.menu.noMatch.action')}
          onAction={closeSearch}
        />
      )}
      {!hasItems && (
        <>
          <MenuNotes />
          <EmptyState
            title={t('restaurant.menu.empty.title')}
            message={t('restaurant.menu.empty.message')}
            actionLabel={t('restaurant.menu.empty.action')}
            onAction={() => navigation.navigate('About')}
          />
        </>
      )}
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ searchField: { marginHorizontal: spacing.lg, marginTop: spacing.md } });
