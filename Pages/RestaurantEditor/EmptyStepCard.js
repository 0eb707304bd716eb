import { StyleSheet, View } from 'react-native';
import { Card } from '../../Components/Card';
import { IconTile } from '../../Components/IconTile';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';

/** Explains an optional step that has no data yet. `children` are its buttons. */
export function EmptyStepCard({ icon, title, message, children }) {
  const styles = useStyles(createStyles);
  return (
    <Card>
      <View style={styles.intro}>
        <IconTile icon={icon} size={56} />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ intro: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm } });
