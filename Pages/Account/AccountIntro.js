import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../Components/IconTile';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';

/** The icon, title and explanation above an account form. */
export function AccountIntro({ icon, title, message }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.intro}>
      <Row gap="md">
        <IconTile icon={icon} />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    intro: { gap: spacing.sm, marginVertical: spacing.xs },
    title: { flex: 1 },
  });
