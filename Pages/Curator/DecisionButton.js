import { Button } from '../../Components/Button';
import { useTranslation } from '../../hooks/useTranslation';

const APPEARANCE_BY_ACTION = {
  approve: { icon: 'check', variant: 'primary' },
  reject: { icon: 'close', variant: 'tonal' },
  hide: { icon: 'eye-off-outline', variant: 'tonal' },
  keep: { icon: 'check', variant: 'neutral' },
  restore: { icon: 'eye-outline', variant: 'neutral' },
};

export function DecisionButton({ action, ...props }) {
  const { t } = useTranslation();
  return (
    <Button label={t(`curator.actions.${action}`)} {...APPEARANCE_BY_ACTION[action]} {...props} />
  );
}
