import { Pressable } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** The base of every control: a Pressable with a role, a pressed state and a disabled state. */
export function Touchable({ role = 'button', disabled, style, ...props }) {
  const { opacity } = useTheme();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
      ]}
      {...props}
    />
  );
}
