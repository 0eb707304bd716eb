import { useState } from 'react';
import { useTranslation } from '../hooks/useTranslation';
import { Button } from './Button';
import { Dialog } from './Dialog';

/**
 * Frames a time control that has no dialog of its own. `TimeInput` takes `{label, value, onChange}`
 * with `HH:mm` values, and may report an empty value while it is incomplete.
 */
export function TimePickerDialog({ TimeInput, title, value, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const [time, setTime] = useState(value);
  return (
    <Dialog title={title} isOpen onClose={onCancel}>
      <TimeInput label={t('restaurantEditor.hours.time')} value={time} onChange={setTime} />
      <Button label={t('common.done')} disabled={time === ''} onPress={() => onConfirm(time)} />
    </Dialog>
  );
}
