import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../Components/IconTile';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';

/** The icon, title and explanation above an account form. */
export function AccountIntro({ icon, title, message }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} size={56} />
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    intro: { gap: spacing.xs, marginVertical: spacing.sm },
    title: { marginTop: spacing.sm },
  });
