import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MenuItemPrice } from '../../Components/MenuItemPrice';
import { PhotoViewer } from '../../Components/PhotoViewer';
import { ProgressivePhoto } from '../../Components/ProgressivePhoto';
import { Sheet } from '../../Components/Sheet';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';

/** A dish's large photo and its whole description. A press on the photo opens the viewer. */
export function MenuItemSheet({ item, isOpen, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Sheet title={item.name} isOpen={isOpen} onClose={onClose}>
        {item.photo && (
          <Touchable
            aria-label={t('restaurant.menu.enlargePhoto')}
            onPress={() => setIsViewerOpen(true)}
          >
            <ProgressivePhoto
              photoId={item.photo}
              previewSize="small"
              size="large"
              label={item.name}
              style={styles.photo}
            />
          </Touchable>
        )}
        <MenuItemPrice item={item} variant="title" />
        {item.description ? <Text color="textSecondary">{item.description}</Text> : null}
      </Sheet>
      {isViewerOpen && item.photo && (
        <PhotoViewer photoIds={[item.photo]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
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
