import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useConfirmation } from './useConfirmation';
import { useTranslation } from './useTranslation';

/** Returns `confirmDiscard()`, which resolves to whether the user gives up the unsaved input. */
export function useDiscardConfirmation() {
  const requestConfirmation = useConfirmation();
  const { t } = useTranslation();
  return useCallback(
    () =>
      requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
      }),
    [requestConfirmation, t],
  );
}

/**
 * Asks before the screen closes while `hasUnsavedChanges`, whether by button, gesture or Android's
 * back key. Returns `disableGuard`, to call just before leaving after a save.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isDisabledRef = useRef(false);

  useEffect(() => {
    if (!hasUnsavedChanges) return undefined;
    return navigation.addListener('beforeRemove', async (event) => {
      if (isDisabledRef.current) return;
      event.preventDefault();
      if (await confirmDiscard()) navigation.dispatch(event.data.action);
    });
  }, [confirmDiscard, hasUnsavedChanges, navigation]);

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
