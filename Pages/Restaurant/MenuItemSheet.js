import { StyleSheet } from 'react-native';
import { MenuItemPrice } from '../../Components/MenuItemPrice';
import { ProgressivePhoto } from '../../Components/ProgressivePhoto';
import { Sheet } from '../../Components/Sheet';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';

/** A dish's large photo and its whole description. */
export function MenuItemSheet({ item, isOpen, onClose }) {
  const styles = useStyles(createStyles);
  return (
    <Sheet title={item.name} isOpen={isOpen} onClose={onClose}>
      {item.photo && (
        <ProgressivePhoto
          photoId={item.photo}
          previewSize="small"
          size="large"
          label={item.name}
          style={styles.photo}
        />
      )}
      <MenuItemPrice item={item} variant="title" />
      {item.description ? <Text color="textSecondary">{item.description}</Text> : null}
    </Sheet>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    photo: {
      aspectRatio: 1,
      marginBottom: spacing.sm,
      borderRadius: radii.lg,
      backgroundColor: colors.surfaceVariant,
      overflow: 'hidden',
    },
  });
