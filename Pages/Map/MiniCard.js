import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../Components/Card';
import { Icon } from '../../Components/Icon';
import { OpenStatusBadge } from '../../Components/OpenStatusBadge';
import { RatingLabel } from '../../Components/RatingLabel';
import { RestaurantCover } from '../../Components/RestaurantCover';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useCategory } from '../../hooks/useCatalog';
import { useLocationStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { getDistanceMeters } from '../../utils/distance';
import { formatDistance, joinDetails } from '../../utils/format';

export function MiniCard({ restaurant }) {
  const navigation = useNavigation();
  const { t, localize } = useTranslation();
  const styles = useStyles(createStyles);
  const category = useCategory(restaurant.categoryId);
  const userPosition = useLocationStore((location) => location.position);
  const details = joinDetails(
    category && localize(category.names),
    restaurant.district,
    userPosition && formatDistance(t, getDistanceMeters(userPosition, restaurant)),
  );

  return (
    <Card
      testID="mini-card"
      onPress={() => navigation.navigate('Restaurant', { restaurantId: restaurant.id })}
      style={styles.card}
    >
      <RestaurantCover
        photoId={restaurant.coverPhoto}
        icon={category?.icon}
        size="small"
        style={styles.cover}
      />
      <View style={styles.summary}>
        <Text variant="rowTitle" numberOfLines={2}>
          {restaurant.name}
        </Text>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
          {details}
        </Text>
        <Row wrap style={styles.status}>
          <OpenStatusBadge hours={restaurant.hours} />
          <RatingLabel ratingAvg={restaurant.ratingAvg} ratingCount={restaurant.ratingCount} />
        </Row>
      </View>
      <Icon name="chevron-right" color="textSecondary" style={styles.chevron} />
    </Card>
  );
}

const createStyles = ({ radii, shadows, spacing }) =>
  StyleSheet.create({
    card: {
      ...shadows.floating,
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.md,
    },
    cover: { width: '27%', aspectRatio: 1, borderRadius: radii.md },
    summary: { flex: 1 },
    status: { marginTop: spacing.sm, rowGap: spacing.xs },
    chevron: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  });
