import { StyleSheet, View } from 'react-native';
import { Icon } from '../../Components/Icon';
import { Row } from '../../Components/Row';
import { StarPattern } from '../../Components/StarPattern';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';

/** The crimson card above an account form, with an icon, a title and an explanation. */
export function AccountIntro({ icon, title, message }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.intro}>
      <StarPattern />
      <Row gap="md">
        <View style={styles.tile}>
          <Icon name={icon} color="onPrimary" />
        </View>
        <Text role="heading" variant="heading" color="onPrimary" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text variant="bodySmall" color="onPrimary">
        {message}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    intro: {
      gap: spacing.md,
      marginBottom: spacing.xs,
      padding: spacing.lg,
      borderRadius: radii.lg,
      backgroundColor: colors.primary,
      overflow: 'hidden',
    },
    tile: {
      padding: spacing.sm + 2,
      borderRadius: radii.md,
      backgroundColor: colors.onPrimaryOverlay,
    },
    title: { flex: 1 },
  });
