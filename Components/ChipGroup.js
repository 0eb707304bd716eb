import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Chip } from './Chip';
import { Text } from './Text';

/**
 * A labelled single choice among chips that wrap.
 * @param {{options: {value: string, label: string, icon?: string, iconColor?: string}[]}} props
 */
export function ChipGroup({ label, isLabelHidden = false, options, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(({ value: optionValue, ...chipProps }) => (
          <Chip
            key={optionValue}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
            {...chipProps}
          />
        ))}
      </View>
    </View>
  );
}

/** A ChipGroup bound to react-hook-form. */
export function FormChipGroup({ control, name, rules, ...props }) {
  const { value, onChange } = useController({ control, name, rules }).field;
  return <ChipGroup value={value} onChange={onChange} {...props} />;
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    field: { gap: spacing.xs / 2 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  });
