import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useConfirmationStore } from '../hooks/useStores';
import { useTranslation } from '../hooks/useTranslation';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

/** Shows the question that `useConfirmation` asked. */
export function ConfirmationDialog() {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const { request, submitAnswer } = useConfirmationStore();

  useEffect(() => {
    if (request) Keyboard.dismiss();
  }, [request]);

  // Mounted only when needed, so that it lies above any dialog that is already open.
  if (!request) return null;
  return (
    <Dialog title={request.title} isOpen onClose={() => submitAnswer(false)}>
      {request.message ? (
        <Text color="textSecondary" style={{ marginBottom: spacing.sm }}>
          {request.message}
        </Text>
      ) : null}
      <Button label={request.confirmLabel} onPress={() => submitAnswer(true)} />
      <Button
        variant="neutral"
        label={request.cancelLabel ?? t('common.cancel')}
        onPress={() => submitAnswer(false)}
      />
    </Dialog>
  );
}
