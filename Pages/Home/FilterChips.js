import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../Components/Chip';
import { ChipRow } from '../../Components/ChipRow';
import { OptionSheet } from '../../Components/OptionSheet';
import { SkeletonBlock } from '../../Components/Skeleton';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useCatalogStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

const MIN_RATINGS = [null, 3, 4, 4.5];
const SKELETON_WIDTHS = [
  [44, 88, 112, 80],
  [136, 96, 104],
];

/** Receives the criteria one by one, so that a change of the search text does not render it. */
export const FilterChips = memo(function FilterChips({
  categoryId,
  minRating,
  isOpenNow,
  isNearestFirst,
  onChange,
}) {
  const { t, localize } = useTranslation();
  const styles = useStyles(createStyles);
  const categories = useCatalogStore((catalog) => catalog.categories);
  const [isRatingSheetOpen, setIsRatingSheetOpen] = useState(false);
  const getRatingLabel = (rating) => (rating ? `${rating}+` : t('home.filters.anyRating'));

  if (categories.length === 0) return <ChipSkeletons />;
  return (
    <View style={styles.rows}>
      <ChipRow>
        <Chip
          label={t('home.filters.allCategories')}
          isSelected={categoryId === null}
          onPress={() => onChange({ categoryId: null })}
        />
        {categories.map(({ id, names, icon }) => (
          <Chip
            key={id}
            label={localize(names)}
            icon={icon}
            isSelected={id === categoryId}
            onPress={() => onChange({ categoryId: id === categoryId ? null : id })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        <Chip
          role="button"
          label={getRatingLabel(minRating)}
          icon="star"
          iconColor="star"
          trailingIcon="chevron-down"
          isSelected={minRating !== null}
          onPress={() => setIsRatingSheetOpen(true)}
        />
        <Chip
          role="checkbox"
          label={t('home.filters.openNow')}
          isSelected={isOpenNow}
          onPress={() => onChange({ isOpenNow: !isOpenNow })}
        />
        <Chip
          role="checkbox"
          label={t('home.filters.nearest')}
          icon="near-me"
          isSelected={isNearestFirst}
          onPress={() => onChange({ isNearestFirst: !isNearestFirst })}
        />
      </ChipRow>
      <OptionSheet
        title={t('home.filters.minRating')}
        options={MIN_RATINGS.map((value) => ({
          value,
          label: getRatingLabel(value),
          icon: value ? 'star' : 'star-outline',
          iconColor: 'star',
        }))}
        value={minRating}
        onChange={(value) => onChange({ minRating: value })}
        isOpen={isRatingSheetOpen}
        onClose={() => setIsRatingSheetOpen(false)}
      />
    </View>
  );
});

function ChipSkeletons() {
  const { sizes } = useTheme();
  const styles = useStyles(createStyles);
  const hasFailed = useCatalogStore((catalog) => catalog.error !== null);
  if (hasFailed) return <View style={styles.spacer} />;
  return (
    <View style={styles.rows}>
      {SKELETON_WIDTHS.map((widths) => (
        <ChipRow key={widths[0]} scrollEnabled={false} style={styles.skeletonRow}>
          {widths.map((width) => (
            <SkeletonBlock key={width} width={width} height={sizes.chip} radius="pill" />
          ))}
        </ChipRow>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    rows: { paddingVertical: spacing.sm },
    spacer: { height: 2 * spacing.xxl },
    skeletonRow: { paddingVertical: spacing.xs },
  });
