import { useConfirmation } from '../../hooks/useConfirmation';
import { useTranslation } from '../../hooks/useTranslation';

/** Returns `requestDeletion(onConfirmed)`, which asks before a question leaves the draft. */
export function useQuestionDeletion() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return function requestDeletion(onConfirmed) {
    requestConfirmation({
      title: t('questionnaire.deletion.title'),
      message: t('questionnaire.deletion.message'),
      confirmLabel: t('common.delete'),
    }).then((isConfirmed) => isConfirmed && onConfirmed());
  };
}
