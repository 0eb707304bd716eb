import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../Components/Card';
import { FavoriteButton } from '../../Components/FavoriteButton';
import { Icon } from '../../Components/Icon';
import { OpenStatusBadge } from '../../Components/OpenStatusBadge';
import { RatingLabel } from '../../Components/RatingLabel';
import { RestaurantCover } from '../../Components/RestaurantCover';
import { Row } from '../../Components/Row';
import { Skeleton, SkeletonBlock } from '../../Components/Skeleton';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useCategory, useCity } from '../../hooks/useCatalog';
import { useTranslation } from '../../hooks/useTranslation';
import { getDistanceMeters } from '../../utils/distance';
import { formatDistance, formatPrice, joinDetails } from '../../utils/format';

/** `onOpen` receives the parameters of the Restaurant route. `position` adds the distance. */
export const RestaurantCard = memo(function RestaurantCard({
  restaurant,
  matchedItems = [],
  position,
  isCityShown,
  onOpen,
}) {
  const { t, localize } = useTranslation();
  const styles = useStyles(createStyles);
  const category = useCategory(restaurant.categoryId);
  const city = useCity(restaurant.cityId);
  const hasMatchedItems = matchedItems.length > 0;

  return (
    <View style={styles.cell}>
      <Card
        onPress={() =>
          onOpen({ restaurantId: restaurant.id, initialTab: hasMatchedItems ? 'Menu' : 'About' })
        }
        style={styles.card}
      >
        <RestaurantCover
          photoId={restaurant.coverPhoto}
          icon={category?.icon}
          size="medium"
          style={styles.cover}
        />
        <View style={styles.body}>
          <Row>
            <Text variant="heading" numberOfLines={2} style={styles.name}>
              {restaurant.name}
            </Text>
            <RatingLabel ratingAvg={restaurant.ratingAvg} ratingCount={restaurant.ratingCount} />
          </Row>
          <Text variant="bodySmall" color="textSecondary">
            {joinDetails(
              localize(category?.names),
              restaurant.district,
              isCityShown && localize(city?.names),
              position && formatDistance(t, getDistanceMeters(position, restaurant)),
            )}
          </Text>
          {hasMatchedItems && <MatchedItems items={matchedItems} />}
        </View>
        <OpenStatusBadge hours={restaurant.hours} style={styles.badge} />
      </Card>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <FavoriteButton restaurantId={restaurant.id} style={styles.favorite} />
    </View>
  );
});

function MatchedItems({ items }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.items}>
      {items.map((item) => (
        <Row key={item.id}>
          <Icon name="silverware-variant" size={16} color="textSecondary" />
          <Text variant="bodySmall" weight="medium" numberOfLines={1} style={styles.name}>
            {item.name}
          </Text>
          <Text variant="label" weight="bold" color="primaryText">
            {formatPrice(t, item.priceUzs)}
          </Text>
        </Row>
      ))}
    </View>
  );
}

export function RestaurantListSkeleton() {
  const styles = useStyles(createStyles);
  return (
    <Skeleton>
      {['60%', '45%', '55%'].map((nameWidth) => (
        <View key={nameWidth} style={styles.cell}>
          <Card style={styles.card}>
            <View style={[styles.cover, styles.emptyCover]} />
            <View style={[styles.body, styles.emptyBody]}>
              <SkeletonBlock width={nameWidth} height={20} />
              <SkeletonBlock width="40%" height={14} />
            </View>
          </Card>
        </View>
      ))}
    </Skeleton>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    cell: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    card: { gap: 0, padding: 0 },
    cover: {
      width: '100%',
      aspectRatio: 2.15,
      borderTopLeftRadius: radii.lg,
      borderTopRightRadius: radii.lg,
    },
    body: { gap: spacing.xs / 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    name: { flex: 1 },
    badge: { position: 'absolute', top: spacing.md, left: spacing.md },
    favorite: { position: 'absolute', top: spacing.sm, right: spacing.lg + spacing.sm },
    items: {
      gap: spacing.xs,
      marginTop: spacing.sm,
      paddingTop: spacing.sm,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    emptyCover: { backgroundColor: colors.surfaceVariant },
    emptyBody: { gap: spacing.md },
  });
