import { FormTextField } from '../../Components/FormTextField';
import { useTranslation } from '../../hooks/useTranslation';
import { CityField } from './CityField';
import { PinField } from './PinField';

export function AddressStep({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <CityField control={form.control} />
      <FormTextField
        control={form.control}
        name="district"
        label={t('restaurantEditor.district')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <FormTextField
        control={form.control}
        name="address"
        label={t('restaurantEditor.address')}
        autoCorrect={false}
      />
      <PinField control={form.control} />
    </>
  );
}
