import { BottomBar } from '../../Components/BottomBar';
import { Button } from '../../Components/Button';
import { CardListSkeleton } from '../../Components/CardListSkeleton';
import { EmptyState } from '../../Components/EmptyState';
import { Screen } from '../../Components/Screen';
import { TopBar } from '../../Components/TopBar';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { describeFileError, summarizeImport } from '../../utils/importPreview';
import { FileBar } from './FileBar';
import { ImportGuide } from './ImportGuide';
import { ImportPreview } from './ImportPreview';
import { useMenuImport } from './useMenuImport';

/** The server's answers for a file that would fail again. */
const REJECTED_FILE_STATUSES = [413, 422];

/** Params: `restaurantId`. */
export function MenuImportScreen({ navigation, route }) {
  const { restaurantId } = route.params;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const menuImport = useMenuImport(restaurantId, (result) => {
    showToast(t('menuImport.done', summarizeImport(result)));
    navigation.goBack();
  });

  return (
    <Screen>
      <TopBar title={t('menuImport.title')} />
      {menuImport.file && <FileBar menuImport={menuImport} />}
      <ImportContent restaurantId={restaurantId} menuImport={menuImport} />
      <BottomBar
        errorMessage={menuImport.importError && describeFileError(t, menuImport.importError)}
        primaryButton={<NextStepButton menuImport={menuImport} />}
      />
    </Screen>
  );
}

function ImportContent({ restaurantId, menuImport }) {
  const { t } = useTranslation();
  const { file, preview, checkError, retryCheck } = menuImport;

  if (!file) return <ImportGuide restaurantId={restaurantId} />;
  if (preview) return <ImportPreview preview={preview} />;
  if (!checkError) return <CardListSkeleton />;
  return (
    <EmptyState
      icon={checkError.code === 'offline' ? 'cloud-off-outline' : 'file-alert-outline'}
      title={t('menuImport.checkFailed')}
      message={describeFileError(t, checkError)}
    >
      {!REJECTED_FILE_STATUSES.includes(checkError.status) && (
        <Button variant="text" icon="refresh" label={t('common.retry')} onPress={retryCheck} />
      )}
    </EmptyState>
  );
}

function NextStepButton({ menuImport }) {
  const { t } = useTranslation();
  const { file, preview, isChecking, isImporting, pickFile, confirmImport } = menuImport;
  const counts = preview && summarizeImport(preview);

  if (!counts || counts.add + counts.update === 0) {
    return (
      <Button
        icon="file-upload-outline"
        label={t(file ? 'menuImport.chooseAnother' : 'menuImport.choose')}
        disabled={isChecking}
        onPress={pickFile}
      />
    );
  }
  return (
    <Button
      label={
        counts.invalid > 0
          ? t('menuImport.skipAndConfirm', { count: counts.invalid })
          : t('menuImport.confirm')
      }
      isLoading={isImporting}
      onPress={confirmImport}
    />
  );
}
