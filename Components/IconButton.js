import { StyleSheet } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. `label` is what screen readers say; `color` and `background` are theme colours. */
export function IconButton({
  icon,
  label,
  size,
  color,
  background = 'transparent',
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const createStyles = ({ radii, sizes }) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
  });
