import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useAdapters } from '../context/RuntimeContext';
import { useStyles } from '../context/ThemeContext';
import { useTranslation } from '../hooks/useTranslation';
import { Icon } from './Icon';

/**
 * A column of `entries` that are reordered by their handles. It mounts every entry, so callers
 * bound their number. `renderEntry(entry, handle)` places the handle. A drop calls
 * `onMove(entry, toIndex)`. A tap on the handle, also through a screen reader, calls
 * `onHandlePress(entry)`, which must offer the same moves without dragging.
 */
export function SortableList({
  entries,
  getEntryName,
  renderEntry,
  onMove,
  onHandlePress,
  ...gridProps
}) {
  const { haptics } = useAdapters();
  const hasMovedRef = useRef(false);

  function handleOrderChange() {
    hasMovedRef.current = true;
    haptics.signalSelection();
  }

  // A drag starts on contact, so a tap arrives as a drag that moved nothing.
  function handleDragEnd({ fromIndex, toIndex }) {
    if (fromIndex !== toIndex) onMove(entries[fromIndex], toIndex);
    else if (!hasMovedRef.current) onHandlePress(entries[fromIndex]);
    hasMovedRef.current = false;
  }

  return (
    <Sortable.Grid
      data={entries}
      customHandle
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      overDrag="none"
      onOrderChange={handleOrderChange}
      onDragEnd={handleDragEnd}
      renderItem={({ item: entry }) =>
        renderEntry(
          entry,
          <DragHandle name={getEntryName(entry)} onActivate={() => onHandlePress(entry)} />,
        )
      }
      {...gridProps}
    />
  );
}

function DragHandle({ name, onActivate }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const label = t('common.move.handle', { name });
  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate', label }]}
        onAccessibilityAction={onActivate}
        // VoiceOver's double tap arrives here, TalkBack's as the `activate` action.
        onAccessibilityTap={onActivate}
        style={styles.handle}
      >
        <Icon name="drag-vertical" color="outline" />
      </View>
    </Sortable.Handle>
  );
}

const createStyles = ({ sizes }) =>
  StyleSheet.create({
    handle: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
