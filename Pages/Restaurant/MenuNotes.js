import { StyleSheet, View } from 'react-native';
import { Badge } from '../../Components/Badge';
import { Button } from '../../Components/Button';
import { useStyles } from '../../context/ThemeContext';
import { useTableToken } from '../../hooks/useTableToken';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDecimal } from '../../utils/format';
import { useOpenRestaurant } from './RestaurantContext';
import { useOpenRateScreen } from './useOpenRateScreen';

/** The attached table, the service charge and the way to the Rate screen. */
export function MenuNotes() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { id, serviceChargePercent } = useOpenRestaurant().restaurant;
  const tableToken = useTableToken(id);
  const openRateScreen = useOpenRateScreen();

  return (
    <View style={styles.row}>
      <View style={styles.badges}>
        {tableToken && <Badge tone="primary" label={t('rate.tableAttached')} />}
        {serviceChargePercent === 0 && <Badge label={t('restaurant.menu.noServiceCharge')} />}
        {serviceChargePercent > 0 && (
          <Badge
            label={t('restaurant.menu.serviceCharge', {
              percent: formatDecimal(t, serviceChargePercent),
            })}
          />
        )}
      </View>
      <Button variant="text" icon="star-outline" label={t('rate.title')} onPress={openRateScreen} />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingLeft: spacing.lg,
      paddingRight: spacing.md,
    },
    badges: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.xs + 2,
      paddingVertical: spacing.sm,
    },
  });
