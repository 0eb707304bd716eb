import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../Components/Chip';
import { FormTextField } from '../../Components/FormTextField';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useCatalogStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { CatalogField } from './CatalogField';

export function AboutStep({ control }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('restaurantEditor.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CategoryField control={control} />
      <FormTextField
        control={control}
        name="description"
        label={t('restaurantEditor.description')}
        placeholder={t('restaurantEditor.descriptionPlaceholder')}
        isOptional
        multiline
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('restaurantEditor.phone')}
        hint={t('restaurantEditor.phoneHint')}
        isOptional
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="serviceChargePercent"
        label={t('restaurantEditor.serviceCharge')}
        hint={t('restaurantEditor.serviceChargeHint')}
        isOptional
        inputMode="numeric"
        trailing={
          <Text color="textSecondary" style={styles.percentSign}>
            %
          </Text>
        }
      />
    </>
  );
}

function CategoryField({ control }) {
  const { t, localize } = useTranslation();
  const styles = useStyles(createStyles);
  const categories = useCatalogStore((catalog) => catalog.categories);
  const { field, fieldState } = useController({ control, name: 'categoryId' });
  const label = t('restaurantEditor.category');

  return (
    <CatalogField label={label} options={categories} errorMessage={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {categories.map((category) => (
          <Chip
            key={category.id}
            label={localize(category.names)}
            icon={category.icon}
            isSelected={category.id === field.value}
            onPress={() => field.onChange(category.id)}
          />
        ))}
      </View>
    </CatalogField>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    percentSign: { marginRight: spacing.lg },
  });
