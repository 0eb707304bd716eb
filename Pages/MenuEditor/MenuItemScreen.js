import { useState } from 'react';
import { Button } from '../../Components/Button';
import { FormScreen } from '../../Components/FormScreen';
import { IconButton } from '../../Components/IconButton';
import { TopBar } from '../../Components/TopBar';
import { useTranslation } from '../../hooks/useTranslation';
import { ItemFields } from './ItemFields';
import { ItemPhotoField } from './ItemPhotoField';
import { useItemForm } from './useItemForm';

/** Params: `restaurantId`, `sectionId` and the `item` to edit, which is absent for a new one. */
export function MenuItemScreen({ route }) {
  const { restaurantId, sectionId, item } = route.params;
  const [currentForm, setCurrentForm] = useState({ key: 0, sectionId });

  return (
    <ItemForm
      key={currentForm.key}
      restaurantId={restaurantId}
      sectionId={currentForm.sectionId}
      item={item}
      onAddAnother={(savedSectionId) =>
        setCurrentForm({ key: currentForm.key + 1, sectionId: savedSectionId })
      }
    />
  );
}

function ItemForm(props) {
  const { restaurantId, item } = props;
  const { t } = useTranslation();
  const { form, photoUpload, runningStep, saveItem, deleteItem } = useItemForm(props);

  return (
    <FormScreen
      control={form.control}
      header={
        <TopBar
          title={t(item ? 'menuEditor.item.edit' : 'menuEditor.item.new')}
          actions={
            item && (
              <IconButton
                icon="trash-can-outline"
                label={t('menuEditor.item.delete')}
                onPress={deleteItem}
              />
            )
          }
        />
      }
      secondaryButton={
        !item && (
          <Button
            variant="tonal"
            label={t('menuEditor.item.saveAndAddAnother')}
            isLoading={runningStep === 'addAnother'}
            onPress={() => saveItem('addAnother')}
          />
        )
      }
      primaryButton={
        <Button
          label={t('common.save')}
          isLoading={runningStep === 'close'}
          onPress={() => saveItem('close')}
        />
      }
    >
      <ItemPhotoField control={form.control} photoUpload={photoUpload} />
      <ItemFields form={form} restaurantId={restaurantId} />
    </FormScreen>
  );
}
