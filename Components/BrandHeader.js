import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, useTheme } from '../context/ThemeContext';
import { BackButton } from './BackButton';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Row } from './Row';
import { StarPattern } from './StarPattern';
import { Text } from './Text';

/** The crimson header of a top-level screen. `actions` share a row with the back button. */
export function BrandHeader({ title, hasBackButton = false, actions, children }) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <FocusedStatusBar hasDarkBackground />
      <StarPattern />
      {hasBackButton && (
        <Row justify="space-between" style={styles.buttons}>
          <BackButton color="onPrimary" />
          <Row gap="xs">{actions}</Row>
        </Row>
      )}
      {title && (
        <Text
          role="heading"
          variant="title"
          color="onPrimary"
          style={!hasBackButton && styles.loneTitle}
        >
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    header: {
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.lg,
      borderBottomLeftRadius: radii.xl,
      borderBottomRightRadius: radii.xl,
      backgroundColor: colors.primary,
      overflow: 'hidden',
    },
    buttons: { marginHorizontal: -spacing.md, marginTop: -spacing.xs },
    loneTitle: { marginTop: spacing.md, marginBottom: spacing.xs },
  });
