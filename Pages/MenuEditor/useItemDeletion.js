import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';

/** Returns `requestDeletion(item, onConfirmed)`, which asks first and reports a failure. */
export function useItemDeletion(menuActions) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const requestConfirmation = useConfirmation();

  return async function requestDeletion(item, onConfirmed) {
    const isConfirmed = await requestConfirmation({
      title: t('menuEditor.deletionTitle', { name: item.name }),
      message: t('menuEditor.item.deletionMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    menuActions.deleteItem(item.id).catch(showError);
    onConfirmed?.();
  };
}
