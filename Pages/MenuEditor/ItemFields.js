import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormChipGroup } from '../../Components/ChipGroup';
import { FormSwitchRow } from '../../Components/FormSwitchRow';
import { FormTextField } from '../../Components/FormTextField';
import { SelectBox } from '../../Components/SelectBox';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useManagerMenu } from '../../hooks/useManagerMenu';
import { useTranslation } from '../../hooks/useTranslation';
import { formatPrice } from '../../utils/format';
import { ITEM_RULES } from '../../utils/menuItemForm';
import { ENTRY_UNITS, parsePrice } from '../../utils/typedAmounts';

export function ItemFields({ form, restaurantId }) {
  const { control } = form;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        rule={ITEM_RULES.name}
        label={t('menuEditor.fields.name')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('priceUzs')}
      />
      <PriceField control={control} />
      <View style={styles.field}>
        <FormTextField
          control={control}
          name="weight"
          rule={ITEM_RULES.weight}
          label={t('menuEditor.item.portion')}
          isOptional
          inputMode="decimal"
        />
        <FormChipGroup
          control={control}
          name="unit"
          rules={{ deps: 'weight' }}
          label={t('menuEditor.fields.unit')}
          isLabelHidden
          options={Object.keys(ENTRY_UNITS).map((unit) => ({
            value: unit,
            label: t(`format.units.${unit}`),
            style: styles.unitChip,
          }))}
        />
      </View>
      <FormTextField
        control={control}
        name="description"
        rule={ITEM_RULES.description}
        label={t('menuEditor.fields.description')}
        placeholder={t('menuEditor.item.descriptionPlaceholder')}
        isOptional
        multiline
      />
      <SectionField control={control} restaurantId={restaurantId} />
      <FormSwitchRow
        control={control}
        name="available"
        icon="room-service-outline"
        tone="success"
        title={t('menuEditor.item.available')}
        subtitle={t('menuEditor.item.availableHint')}
      />
    </>
  );
}

function PriceField({ control }) {
  const { t } = useTranslation();
  const { priceUzs } = parsePrice(useWatch({ control, name: 'priceUzs' }));
  return (
    <FormTextField
      control={control}
      name="priceUzs"
      rule={ITEM_RULES.priceUzs}
      label={t('menuEditor.fields.price')}
      hint={
        priceUzs === undefined
          ? t('menuEditor.item.priceHint')
          : t('menuEditor.item.pricePreview', { price: formatPrice(t, priceUzs) })
      }
      inputMode="decimal"
    />
  );
}

function SectionField({ control, restaurantId }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { menu = [] } = useManagerMenu(restaurantId);
  const { value, onChange } = useController({ control, name: 'sectionId' }).field;
  const label = t('menuEditor.fields.section');

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <SelectBox
        label={label}
        placeholder={t('menuEditor.item.chooseSection')}
        options={menu.map(({ id, title }) => ({ value: id, label: title }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ field: { gap: spacing.xs + 2 }, unitChip: { flexGrow: 1 } });
