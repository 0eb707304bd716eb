import { useMutation } from '@tanstack/react-query';
import { useAdapters } from '../../context/RuntimeContext';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { buildFileName } from '../../utils/fileNames';
import { renderPrintSheet } from './printSheet';

/** `printCards(tables)` and `shareCards(tables)`. A call is ignored while another one runs. */
export function useCardPrinting(restaurantName) {
  const { t } = useTranslation();
  const { printer } = useAdapters();
  const { showError } = useToast();

  const { mutate, isPending, variables } = useMutation({
    async mutationFn({ output, tables }) {
      const html = await renderPrintSheet(restaurantName, tables);
      if (output === 'print') return printer.printHtml(html);

      const subject = tables.length === 1 ? tables[0].label : t('tables.title');
      return printer.sharePdf({
        html,
        fileName: buildFileName(`${subject} - ${restaurantName}`, 'pdf'),
      });
    },
    onError: (_error, { output }) => showError({ code: `${output}_failed` }),
  });

  function startOutput(output, tables) {
    if (!isPending) mutate({ output, tables });
  }

  return {
    printCards: (tables) => startOutput('print', tables),
    shareCards: (tables) => startOutput('share', tables),
    isPrinting: isPending && variables.output === 'print',
    isSharing: isPending && variables.output === 'share',
  };
}
