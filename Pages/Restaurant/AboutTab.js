import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HoursTable } from '../../Components/HoursTable';
import { Icon } from '../../Components/Icon';
import { OfflineBanner } from '../../Components/OfflineBanner';
import { Row } from '../../Components/Row';
import { Screen } from '../../Components/Screen';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useStyles } from '../../context/ThemeContext';
import { useCategory, useCity } from '../../hooks/useCatalog';
import { useTranslation } from '../../hooks/useTranslation';
import { formatPhone, formatRating, joinDetails } from '../../utils/format';
import { AboutBar } from './AboutBar';
import { ActionTiles } from './ActionTiles';
import { Gallery } from './Gallery';
import { OpenStatusLine } from './OpenStatusLine';
import { useOpenRestaurant } from './RestaurantContext';

/** The scroll offset at which the gallery has passed under the bar. */
const SOLID_BAR_OFFSET = 130;

export function AboutTab({ navigation }) {
  const { t, localize } = useTranslation();
  const styles = useStyles(createStyles);
  const { restaurant, fetchedAt } = useOpenRestaurant();
  const category = useCategory(restaurant.categoryId);
  const city = useCity(restaurant.cityId);
  const [isBarSolid, setIsBarSolid] = useState(false);
  const { address, description, district, hours, phone, ratingAvg, ratingCount } = restaurant;
  const isRated = ratingAvg !== null;

  return (
    <Screen background="surface">
      <AboutBar restaurant={restaurant} isSolid={isBarSolid} />
      <ScrollView
        onScroll={(event) => setIsBarSolid(event.nativeEvent.contentOffset.y > SOLID_BAR_OFFSET)}
        scrollEventThrottle={16}
      >
        <Gallery photoIds={restaurant.photos} categoryIcon={category?.icon} />
        <View style={styles.sheet}>
          <OfflineBanner fetchedAt={fetchedAt} />
          <View style={styles.content}>
            <Text role="heading" variant="title">
              {restaurant.name}
            </Text>
            <Touchable onPress={() => navigation.navigate('Reviews')} style={styles.rating}>
              <Icon name="star" size={20} color={isRated ? 'star' : 'outline'} />
              {isRated && (
                <Text variant="label" weight="bold">
                  {formatRating(ratingAvg)}
                </Text>
              )}
              <Text variant="bodySmall" color="textSecondary" style={styles.detail}>
                {joinDetails(
                  isRated ? t('common.reviewCount', { count: ratingCount }) : t('common.notRated'),
                  localize(category?.names),
                )}
              </Text>
            </Touchable>
            <DetailRow
              icon="map-marker-outline"
              text={[address, district, localize(city?.names)].filter(Boolean).join(', ')}
            />
            {phone && <DetailRow icon="phone-outline" text={formatPhone(phone)} />}
            <ActionTiles restaurant={restaurant} />
            <View style={styles.hoursHeader}>
              <Text role="heading" variant="heading">
                {t('restaurant.hours.title')}
              </Text>
              <OpenStatusLine hours={hours} />
            </View>
            <HoursTable hours={hours} />
            {description ? (
              <>
                <Text role="heading" variant="heading" style={styles.descriptionHeading}>
                  {t('restaurant.descriptionTitle')}
                </Text>
                <Text color="textSecondary">{description}</Text>
              </>
            ) : null}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

function DetailRow({ icon, text }) {
  const styles = useStyles(createStyles);
  return (
    <Row gap="xs" style={styles.detailRow}>
      <Icon name={icon} size={20} color="textSecondary" />
      <Text selectable variant="bodySmall" style={styles.detail}>
        {text}
      </Text>
    </Row>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    sheet: {
      marginTop: -radii.xl,
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: radii.tabBar + spacing.xl },
    rating: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      marginVertical: -spacing.md,
      paddingVertical: spacing.md,
    },
    detailRow: { alignItems: 'flex-start' },
    detail: { flex: 1 },
    descriptionHeading: { marginTop: spacing.sm },
    hoursHeader: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
  });
