import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Icon } from '../../Components/Icon';
import { OptionSheet } from '../../Components/OptionSheet';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useStyles } from '../../context/ThemeContext';
import { useCity } from '../../hooks/useCatalog';
import { useCatalogStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { CatalogField } from './CatalogField';

export function CityField({ control }) {
  const { t, localize } = useTranslation();
  const styles = useStyles(createStyles);
  const cities = useCatalogStore((catalog) => catalog.cities);
  const { field, fieldState } = useController({ control, name: 'cityId' });
  const city = useCity(field.value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('restaurantEditor.city');
  const valueLabel = city ? localize(city.names) : t('restaurantEditor.chooseCity');

  return (
    <CatalogField label={label} options={cities} errorMessage={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.box, fieldState.error && styles.invalid]}
      >
        <Text color={city ? 'textPrimary' : 'textSecondary'} style={styles.value}>
          {valueLabel}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      <OptionSheet
        title={label}
        options={cities.map(({ id, names }) => ({ value: id, label: localize(names) }))}
        value={field.value}
        onChange={field.onChange}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </CatalogField>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    box: {
      minHeight: sizes.field,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.md,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.primaryText },
    value: { flex: 1 },
  });
