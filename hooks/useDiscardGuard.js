import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useConfirmation } from './useConfirmation';
import { useTranslation } from './useTranslation';

/**
 * Asks before the screen closes while `hasUnsavedChanges`, whether by button, gesture or Android's
 * back key. Returns `disableGuard`, to call just before leaving after a save.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { t } = useTranslation();
  const isDisabledRef = useRef(false);

  useEffect(() => {
    if (!hasUnsavedChanges) return undefined;
    return navigation.addListener('beforeRemove', async (event) => {
      if (isDisabledRef.current) return;
      event.preventDefault();
      const isConfirmed = await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
      });
      if (isConfirmed) navigation.dispatch(event.data.action);
    });
  }, [hasUnsavedChanges, navigation, requestConfirmation, t]);

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
