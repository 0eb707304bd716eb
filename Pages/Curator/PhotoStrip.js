import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChipRow } from '../../Components/ChipRow';
import { Photo } from '../../Components/Photo';
import { PhotoViewer } from '../../Components/PhotoViewer';
import { Touchable } from '../../Components/Touchable';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';

/** Every photo in a row that scrolls sideways. A press shows the photo uncropped. */
export function PhotoStrip({ photoIds }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [openIndex, setOpenIndex] = useState(null);

  return (
    <>
      <ChipRow style={styles.row}>
        {photoIds.map((photoId, index) => (
          <Touchable
            key={photoId}
            aria-label={t('restaurant.photoLabel', { number: index + 1, total: photoIds.length })}
            onPress={() => setOpenIndex(index)}
          >
            <Photo photoId={photoId} size="medium" style={styles.photo} />
          </Touchable>
        ))}
      </ChipRow>
      {openIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    row: { marginHorizontal: -spacing.lg },
    photo: { width: 240, height: 160, borderRadius: radii.lg },
  });
