import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { ActionSheet } from '../../Components/ActionSheet';
import { Badge } from '../../Components/Badge';
import { Photo } from '../../Components/Photo';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';

/** The uploaded photos, cover first. They are reordered by dragging or from each photo's sheet. */
export function PhotoGrid({ photoIds, onChange }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDragRef = useRef(false);
  const otherIds = photoIds.filter((_photoId, index) => index !== selectedIndex);

  function setIsDrag(isDrag) {
    isDragRef.current = isDrag;
  }

  function selectPhoto(index) {
    // Dropping a dragged photo also ends a press on it.
    if (isDragRef.current) return;
    setSelectedIndex(index);
    setIsSheetOpen(true);
  }

  const defineMoveAction = (titleKey, icon, targetIndex) => ({
    title: t(titleKey),
    icon,
    tone: 'neutral',
    onPress: () =>
      onChange([
        ...otherIds.slice(0, targetIndex),
        photoIds[selectedIndex],
        ...otherIds.slice(targetIndex),
      ]),
  });

  return (
    <>
      <Sortable.Grid
        columns={3}
        rowGap={spacing.sm}
        columnGap={spacing.sm}
        data={photoIds}
        onDragStart={() => setIsDrag(true)}
        onDragEnd={({ data }) => onChange(data)}
        renderItem={({ item: photoId, index }) => (
          <Touchable
            aria-label={t('photos.photo', { number: index + 1 })}
            onPressIn={() => setIsDrag(false)}
            onPress={() => selectPhoto(index)}
          >
            <Photo photoId={photoId} size="medium" style={styles.photo} />
            {index === 0 && <Badge tone="primary" label={t('photos.cover')} style={styles.badge} />}
          </Touchable>
        )}
      />
      <Text variant="caption" color="textSecondary">
        {t('photos.reorderHint')}
      </Text>
      <ActionSheet
        title={t('photos.photo', { number: selectedIndex + 1 })}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          selectedIndex > 0 && defineMoveAction('photos.makeCover', 'star-outline', 0),
          selectedIndex > 1 &&
            defineMoveAction('photos.moveEarlier', 'arrow-left', selectedIndex - 1),
          selectedIndex < photoIds.length - 1 &&
            defineMoveAction('photos.moveLater', 'arrow-right', selectedIndex + 1),
          {
            title: t('photos.remove'),
            icon: 'trash-can-outline',
            onPress: () => onChange(otherIds),
          },
        ]}
      />
    </>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    photo: { aspectRatio: 1, borderRadius: radii.md, pointerEvents: 'none' },
    badge: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
  });
