import { useEffect, useRef } from 'react';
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
        <Chip
          key={id}
          label={title}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
          onLayout={(event) => chipOffsetsRef.current.set(id, event.nativeEvent.layout.x)}
        />
      ))}
    </ChipRow>
  );
}

const createStyles = ({ spacing }) => StyleSheet.create({ strip: { marginTop: spacing.sm } });
