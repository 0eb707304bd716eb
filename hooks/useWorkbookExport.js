import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../context/RuntimeContext';
import { buildFileName } from '../utils/fileNames';
import { useToast } from './useToast';
import { useTranslation } from './useTranslation';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/**
 * `exportWorkbook()` downloads an XLSX file and opens the share sheet. A failure shows as a toast.
 * @param {string} title The file's name, without an extension.
 * @param {(client: object, language: string) => Promise<Uint8Array>} fetchWorkbook
 */
export function useWorkbookExport(title, fetchWorkbook) {
  const { adapters, client } = useRuntime();
  const { language } = useTranslation();
  const { showError } = useToast();

  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      adapters.fileSharer.shareBytes({
        fileName: buildFileName(title, 'xlsx'),
        mimeType: XLSX_MIME_TYPE,
        bytes: await fetchWorkbook(client, language),
      }),
    onError: showError,
  });

  function exportWorkbook() {
    if (!isPending) mutate();
  }

  return { exportWorkbook, isExporting: isPending };
}
