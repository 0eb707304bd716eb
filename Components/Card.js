import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Touchable } from './Touchable';

/** A padded surface. With `onPress`, the whole card is a button. */
export function Card({ style, ...props }) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    card: {
      ...shadows.card,
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.lg,
      backgroundColor: colors.surface,
    },
  });
