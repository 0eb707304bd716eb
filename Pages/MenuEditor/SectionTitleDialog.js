import { TextPromptDialog } from '../../Components/TextPromptDialog';
import limits from '../../constants/limits.json';
import { useTranslation } from '../../hooks/useTranslation';
import { checkLength } from '../../utils/fieldRules';

export function SectionTitleDialog(props) {
  const { t } = useTranslation();
  return (
    <TextPromptDialog
      label={t('menuEditor.section.title')}
      placeholder={t('menuEditor.section.titlePlaceholder')}
      rule={checkLength(1, limits.sectionTitleMaxLength)}
      {...props}
    />
  );
}
