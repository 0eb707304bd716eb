import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ChipGroup } from '../../Components/ChipGroup';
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
  const categories = useCatalogStore((catalog) => catalog.categories);
  const { field, fieldState } = useController({ control, name: 'categoryId' });
  const label = t('restaurantEditor.category');

  return (
    <CatalogField label={label} options={categories} errorMessage={fieldState.error?.message}>
      <ChipGroup
        label={label}
        isLabelHidden
        options={categories.map(({ id, names, icon }) => ({
          value: id,
          label: localize(names),
          icon,
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </CatalogField>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    percentSign: { marginRight: spacing.lg },
  });
