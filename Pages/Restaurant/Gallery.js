import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Photo } from '../../Components/Photo';
import { PhotoPager } from '../../Components/PhotoPager';
import { PhotoViewer } from '../../Components/PhotoViewer';
import { RestaurantCover } from '../../Components/RestaurantCover';
import { Touchable } from '../../Components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';

const HEIGHT_BELOW_STATUS_BAR = 210;

export function Gallery({ photoIds, categoryIcon }) {
  const { t } = useTranslation();
  const { radii, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const [viewerIndex, setViewerIndex] = useState(null);
  const height = insets.top + HEIGHT_BELOW_STATUS_BAR;

  if (photoIds.length === 0) return <RestaurantCover icon={categoryIcon} style={{ height }} />;
  return (
    <>
      <PhotoPager
        photoIds={photoIds}
        height={height}
        counterStyle={{ bottom: radii.xl + spacing.md }}
        renderPhoto={(photoId, index) => (
          <Touchable
            aria-label={t('restaurant.photoLabel', { number: index + 1, total: photoIds.length })}
            onPress={() => setViewerIndex(index)}
          >
            <Photo photoId={photoId} size="medium" style={{ height }} />
          </Touchable>
        )}
      />
      {viewerIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}
