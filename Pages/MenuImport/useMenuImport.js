import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import limits from '../../constants/limits.json';
import { getMenuKey } from '../../constants/queryKeys';
import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../hooks/useToast';
import { importMenu } from '../../services/api/menus';

function checkFileSize({ size }) {
  if (size > limits.menuFileMaxBytes) {
    const error = new Error(`The file has ${size} bytes, more than menuFileMaxBytes`);
    throw Object.assign(error, { code: 'payload_too_large', status: 413 });
  }
}

/** Picks a file, previews it with a dry run and imports it. `onImported` gets the `MenuImport`. */
export function useMenuImport(restaurantId, onImported) {
  const { adapters, client, queryClient } = useRuntime();
  const { showError } = useToast();
  const [progress, setProgress] = useState(0);

  async function sendFile(file, options) {
    checkFileSize(file);
    setProgress(0);
    const fileBytes = await adapters.documentPicker.readBytes(file.uri);
    return importMenu(client, restaurantId, fileBytes, { ...options, onProgress: setProgress });
  }

  const dryRun = useMutation({ mutationFn: (file) => sendFile(file, { dryRun: true }) });
  const file = dryRun.variables;

  const realRun = useMutation({
    mutationFn: (options) => sendFile(file, options),
    // Also after a failure: the file may have been imported although the response was lost.
    onSettled: () => queryClient.invalidateQueries({ queryKey: getMenuKey(restaurantId) }),
  });

  // A real run that finds new invalid rows changes nothing, and its result is the newer preview.
  const preview = realRun.data ?? dryRun.data;

  async function pickFile() {
    const pickedFile = await adapters.documentPicker.pickDocument().catch(showError);
    if (!pickedFile) return;
    realRun.reset();
    dryRun.mutate(pickedFile);
  }

  function confirmImport() {
    realRun.mutate(
      { skipInvalidRows: preview.errors.length > 0 },
      { onSuccess: (result) => result.applied && onImported(result) },
    );
  }

  return {
    file,
    preview,
    progress,
    isChecking: dryRun.isPending,
    isImporting: realRun.isPending,
    checkError: dryRun.error,
    importError: realRun.error,
    pickFile,
    retryCheck: () => dryRun.mutate(file),
    confirmImport,
  };
}
