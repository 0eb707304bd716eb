import { StyleSheet } from 'react-native';
import { tones } from '../constants/theme';
import { useStyles, useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A tinted paragraph: a failure, a warning or a hint. */
export function Notice({ message, icon, tone = 'primary', style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = tones[tone];
  return (
    <Row
      accessible
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="bodySmall" weight="medium" color={foreground} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    notice: { padding: spacing.md, borderRadius: radii.md },
    message: { flex: 1 },
  });
