import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../Components/Chip';
import { ChipRow } from '../../Components/ChipRow';
import { EmptyState } from '../../Components/EmptyState';
import { OfflineBanner } from '../../Components/OfflineBanner';
import { PagedList } from '../../Components/PagedList';
import { RatingLabel } from '../../Components/RatingLabel';
import { RestaurantStatusBadge } from '../../Components/RestaurantStatusBadge';
import { SearchField } from '../../Components/SearchField';
import { CURATOR_KEY } from '../../constants/queryKeys';
import { useStyles } from '../../context/ThemeContext';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import { useTranslation } from '../../hooks/useTranslation';
import { CuratorRestaurantCard } from './CuratorRestaurantCard';
import { useCuratorRestaurants } from './curatorQueries';

const STATUS_FILTERS = [null, 'approved', 'hidden', 'rejected', 'draft'];

/** Finds a restaurant of any status. */
export function RestaurantSearch() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [text, setText] = useState('');
  const [status, setStatus] = useState(null);
  const searchText = useDebouncedText(text.trim());
  const list = useCuratorRestaurants({ status, q: searchText || null });

  function clearFilters() {
    setText('');
    setStatus(null);
  }

  return (
    <>
      <SearchField
        label={t('curator.search.label')}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <ChipRow role="radiogroup" style={styles.chips}>
        {STATUS_FILTERS.map((value) => (
          <Chip
            key={String(value)}
            label={t(value ? `dashboard.status.${value}` : 'curator.search.anyStatus')}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipRow>
      <OfflineBanner fetchedAt={list.query.dataUpdatedAt} />
      <PagedList
        // A new search starts at the top.
        key={`${status}:${searchText}`}
        list={list}
        hasThumbnails
        refreshKey={CURATOR_KEY}
        renderCard={renderCard}
        emptyState={
          <EmptyState
            icon="magnify"
            title={t('curator.search.noMatch')}
            actionLabel={t('curator.search.clear')}
            onAction={clearFilters}
          />
        }
      />
    </>
  );
}

function renderCard(restaurant) {
  const badges = (
    <>
      <RestaurantStatusBadge status={restaurant.status} />
      {restaurant.ratingCount > 0 && <RatingLabel {...restaurant} />}
    </>
  );
  return <CuratorRestaurantCard restaurant={restaurant} badges={badges} />;
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    field: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
    chips: { marginVertical: spacing.xs },
  });
