import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../hooks/useToast';
import { useTranslation } from '../hooks/useTranslation';
import { reportReview } from '../services/api/reviewSubmission';
import { ActionSheet } from './ActionSheet';

/** Open while `reviewId` is set. */
export function ReportSheet({ reviewId, onReported, onClose }) {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { showError, showToast } = useToast();

  function confirmReport() {
    showToast(t('reviews.report.sent'));
    onReported?.();
  }

  const sendReport = () => reportReview(client, reviewId).then(confirmReport, showError);

  return (
    <ActionSheet
      title={t('reviews.report.title')}
      isOpen={reviewId !== null}
      onClose={onClose}
      actions={[
        {
          icon: 'flag-outline',
          title: t('reviews.report.action'),
          subtitle: t('reviews.report.hint'),
          onPress: sendReport,
        },
      ]}
    />
  );
}
