import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { formatPrice } from '../../utils/format';
import { buildItemFormValues, buildItemRequest } from '../../utils/menuItemForm';
import { isPriceImplausible } from '../../utils/typedAmounts';
import { useItemDeletion } from './useItemDeletion';
import { useMenuActions } from './useMenuActions';

/**
 * The form of `item`, or of a new item when that is absent. `saveItem('close')` leaves the screen
 * after a save, and `saveItem('addAnother')` calls `onAddAnother(sectionId)` instead.
 */
export function useItemForm({ restaurantId, sectionId, item, onAddAnother }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const requestConfirmation = useConfirmation();
  const menuActions = useMenuActions(restaurantId);
  const requestDeletion = useItemDeletion(menuActions);
  const [submittedStep, setSubmittedStep] = useState(null);

  const form = useForm({ defaultValues: buildItemFormValues(sectionId, item) });
  const { isDirty, isSubmitting } = form.formState;
  const setPhoto = (photoId) => form.setValue('photo', photoId, { shouldDirty: true });
  const photoUpload = usePhotoUpload(setPhoto);
  const hasUnfinishedUpload = photoUpload.uploads.length > 0;
  const disableGuard = useDiscardGuard(isDirty || hasUnfinishedUpload);

  function closeForm() {
    disableGuard();
    // The manager may have left while the request was running.
    if (navigation.isFocused()) navigation.goBack();
  }

  function confirmPrice(priceUzs) {
    if (!isPriceImplausible(priceUzs) || priceUzs === item?.priceUzs) return true;
    const price = formatPrice(t, priceUzs);
    return requestConfirmation({
      title: t('menuEditor.lowPrice.title', { price }),
      message: t('menuEditor.lowPrice.message', { price: formatPrice(t, priceUzs * 1000) }),
      confirmLabel: t('menuEditor.lowPrice.confirm', { price }),
      cancelLabel: t('menuEditor.lowPrice.cancel'),
    });
  }

  async function saveValues(values, onSaved) {
    if (hasUnfinishedUpload) {
      form.setError('root', { message: t('menuEditor.photo.unfinished') });
      return;
    }
    const fields = buildItemRequest(values);
    if (!(await confirmPrice(fields.priceUzs))) return;

    if (item) {
      await menuActions.updateItem(item.id, fields);
      if (values.sectionId !== sectionId) menuActions.moveItem(item.id, values.sectionId);
    } else {
      await menuActions.createItem(values.sectionId, fields);
    }
    showToast(t('menuEditor.item.saved', { name: fields.name }));
    onSaved(values.sectionId);
  }

  const submittersByStep = {
    close: useFormSubmit(form, (values) => saveValues(values, closeForm)),
    addAnother: useFormSubmit(form, (values) => saveValues(values, onAddAnother)),
  };

  return {
    form,
    photoUpload,
    runningStep: isSubmitting ? submittedStep : null,
    saveItem(nextStep) {
      if (isSubmitting) return;
      setSubmittedStep(nextStep);
      submittersByStep[nextStep]();
    },
    deleteItem() {
      requestDeletion(item, closeForm);
    },
  };
}
