import { useController } from 'react-hook-form';
import { SelectBox } from '../../Components/SelectBox';
import { useCatalogStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { CatalogField } from './CatalogField';

export function CityField({ control }) {
  const { t, localize } = useTranslation();
  const cities = useCatalogStore((catalog) => catalog.cities);
  const { field, fieldState } = useController({ control, name: 'cityId' });
  const label = t('restaurantEditor.city');

  return (
    <CatalogField label={label} options={cities} errorMessage={fieldState.error?.message}>
      <SelectBox
        label={label}
        placeholder={t('restaurantEditor.chooseCity')}
        options={cities.map(({ id, names }) => ({ value: id, label: localize(names) }))}
        value={field.value}
        onChange={field.onChange}
        isInvalid={fieldState.invalid}
      />
    </CatalogField>
  );
}
