import { ListRow } from '../../Components/ListRow';
import { useRuntime } from '../../context/RuntimeContext';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { clearCachedData } from '../../stores/cachedData';

export function ClearCacheRow() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast, showError } = useToast();
  const requestConfirmation = useConfirmation();

  async function confirmClearing() {
    const isConfirmed = await requestConfirmation({
      title: t('offline.clearCache.question'),
      message: t('offline.clearCache.message'),
      confirmLabel: t('offline.clearCache.confirm'),
    });
    if (!isConfirmed) return;
    await clearCachedData(runtime).then(() => showToast(t('offline.clearCache.done')), showError);
  }

  return (
    <ListRow
      icon="broom"
      tone="neutral"
      title={t('offline.clearCache.title')}
      subtitle={t('offline.clearCache.subtitle')}
      trailing={null}
      onPress={confirmClearing}
    />
  );
}
