import { TextPromptDialog } from '../../Components/TextPromptDialog';
import { useTranslation } from '../../hooks/useTranslation';
import { checkTableLabel, suggestRangeStart } from '../../utils/tableLabels';

export function AddTableDialog({ usedLabels, onAdd, onClose }) {
  const { t } = useTranslation();
  const { prefix, first } = suggestRangeStart(usedLabels);

  return (
    <LabelDialog
      title={t('tables.addOne')}
      hint={t('tables.labelHint')}
      initialText={prefix + first}
      submitLabel={t('common.add')}
      onSubmit={(label) => onAdd([label])}
      onClose={onClose}
    />
  );
}

export function RenameTableDialog({ table, onRename, onClose }) {
  const { t } = useTranslation();

  return (
    <LabelDialog
      title={t('tables.rename.title')}
      hint={t('tables.rename.hint')}
      initialText={table.label}
      submitLabel={t('common.save')}
      onSubmit={(label) => onRename(table, label)}
      onClose={onClose}
    />
  );
}

function LabelDialog(props) {
  const { t } = useTranslation();
  return (
    <TextPromptDialog
      label={t('tables.label')}
      rule={checkTableLabel}
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
