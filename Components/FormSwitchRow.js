import { useController } from 'react-hook-form';
import { ListRow } from './ListRow';
import { Switch } from './Switch';

/** A ListRow with a switch that is bound to react-hook-form. */
export function FormSwitchRow({ control, name, title, ...rowProps }) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <ListRow
      title={title}
      trailing={<Switch label={title} value={value} onValueChange={onChange} />}
      {...rowProps}
    />
  );
}
