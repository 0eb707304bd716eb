import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * A sheet of commands. Falsy entries of `actions` are skipped.
 * @param {{actions: {title: string, subtitle?: string, icon: string, tone?: string, onPress: Function}[]}} props
 */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {actions.filter(Boolean).map(({ onPress, ...action }) => (
        <ListRow
          key={action.title}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...action}
        />
      ))}
    </Sheet>
  );
}
