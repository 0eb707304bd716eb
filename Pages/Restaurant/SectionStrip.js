import { memo, useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from '../../Components/Chip';
import { ChipRow } from '../../Components/ChipRow';
import { useStyles } from '../../context/ThemeContext';

/** Leaves part of the previous chip in view. */
const SELECTED_CHIP_OFFSET = 72;

export function SectionStrip({ sections, selectedId, onSelect }) {
  const styles = useStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const chipOffsetsRef = useRef(new Map());
  const saveChipOffset = useCallback((id, offset) => chipOffsetsRef.current.set(id, offset), []);

  useEffect(() => {
    const chipOffset = chipOffsetsRef.current.get(selectedId) ?? 0;
    scrollRef.current.scrollTo({
      x: Math.max(chipOffset - SELECTED_CHIP_OFFSET, 0),
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, selectedId]);

  return (
    <ChipRow ref={scrollRef} role="radiogroup" style={styles.strip}>
      {sections.map(({ id, title }) => (
        <SectionChip
          key={id}
          id={id}
          title={title}
          isSelected={id === selectedId}
          onSelect={onSelect}
          onOffsetChange={saveChipOffset}
        />
      ))}
    </ChipRow>
  );
}

/** Memoized, so that scrolling into another section renders two chips instead of all. */
const SectionChip = memo(function SectionChip({ id, title, isSelected, onSelect, onOffsetChange }) {
  return (
    <Chip
      label={title}
      isSelected={isSelected}
      onPress={() => onSelect(id)}
      onLayout={(event) => onOffsetChange(id, event.nativeEvent.layout.x)}
    />
  );
});

const createStyles = ({ spacing }) => StyleSheet.create({ strip: { marginTop: spacing.sm } });
