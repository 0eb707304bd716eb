import { useTranslation } from '../hooks/useTranslation';
import { ActionSheet } from './ActionSheet';

/**
 * The alternative to dragging: the moves open to the entry at `index` of `entryCount`, followed by
 * `actions`. A move calls `onMove(toIndex)`.
 */
export function MoveSheet({ index, entryCount, onMove, actions = [], ...sheetProps }) {
  const { t } = useTranslation();
  const lastIndex = entryCount - 1;

  const defineMove = (direction, icon, toIndex) => ({
    title: t(`common.move.${direction}`),
    icon,
    tone: 'neutral',
    onPress: () => onMove(toIndex),
  });

  return (
    <ActionSheet
      actions={[
        index > 1 && defineMove('top', 'arrow-collapse-up', 0),
        index > 0 && defineMove('up', 'arrow-up', index - 1),
        index < lastIndex && defineMove('down', 'arrow-down', index + 1),
        index < lastIndex - 1 && defineMove('bottom', 'arrow-collapse-down', lastIndex),
        ...actions,
      ]}
      {...sheetProps}
    />
  );
}
