import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, useTheme } from '../context/ThemeContext';
import { BackButton } from './BackButton';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Row } from './Row';
import { Text } from './Text';

/** The header of an inner screen: a back button, a centred title and icon `actions`. */
export function TopBar({ title, isModal, actions }) {
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <FocusedStatusBar hasDarkBackground={isDark} />
      <Row gap="xs" style={styles.row}>
        <BackButton isModal={isModal} />
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </Row>
    </View>
  );
}

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    bar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    row: { minHeight: 56, paddingHorizontal: spacing.sm },
    title: { flex: 1 },
    actions: { minWidth: sizes.touchTarget, flexDirection: 'row' },
  });
