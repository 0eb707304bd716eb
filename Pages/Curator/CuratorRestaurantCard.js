import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../Components/Card';
import { Icon } from '../../Components/Icon';
import { RestaurantCover } from '../../Components/RestaurantCover';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useStyles } from '../../context/ThemeContext';
import { useCategory, useCity } from '../../hooks/useCatalog';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/format';

/** A restaurant in a curator's list. Its upper part opens the preview; `children` follow it. */
export function CuratorRestaurantCard({ restaurant, badges, children }) {
  const { localize } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const category = useCategory(restaurant.categoryId);
  const city = useCity(restaurant.cityId);

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('CuratorRestaurant', { restaurantId: restaurant.id })}
      >
        <Row gap="md">
          <RestaurantCover
            photoId={restaurant.coverPhoto}
            icon={category?.icon}
            size="small"
            style={styles.cover}
          />
          <View style={styles.texts}>
            <Text variant="rowTitle" numberOfLines={4}>
              {restaurant.name}
            </Text>
            <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
              {joinDetails(localize(category?.names), localize(city?.names), restaurant.address)}
            </Text>
            {badges && <Row wrap>{badges}</Row>}
          </View>
          <Icon name="chevron-right" color="textSecondary" />
        </Row>
      </Touchable>
      {children}
    </Card>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    cover: { width: 64, height: 64, borderRadius: radii.md, alignSelf: 'flex-start' },
    texts: { flex: 1, gap: spacing.xs },
  });
