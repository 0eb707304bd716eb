import { useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Photo } from '../../Components/Photo';
import { PhotoCounter } from '../../Components/PhotoCounter';
import { PhotoViewer } from '../../Components/PhotoViewer';
import { RestaurantCover } from '../../Components/RestaurantCover';
import { Touchable } from '../../Components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';

const HEIGHT_BELOW_STATUS_BAR = 210;

/** Full-width photos that swipe sideways. A press opens the viewer. */
export function Gallery({ photoIds, categoryIcon }) {
  const { t } = useTranslation();
  const { radii, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState(null);
  const height = insets.top + HEIGHT_BELOW_STATUS_BAR;

  function updatePageIndex({ nativeEvent }) {
    const index = Math.round(nativeEvent.contentOffset.x / width);
    setPageIndex(Math.min(Math.max(index, 0), photoIds.length - 1));
  }

  if (photoIds.length === 0) return <RestaurantCover icon={categoryIcon} style={{ height }} />;
  return (
    <View style={{ height }}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photoIds}
        keyExtractor={(photoId) => photoId}
        renderItem={({ item: photoId, index }) => (
          <Touchable
            aria-label={t('restaurant.photoLabel', { number: index + 1, total: photoIds.length })}
            onPress={() => setViewerIndex(index)}
          >
            <Photo photoId={photoId} size="medium" style={{ width, height }} />
          </Touchable>
        )}
        getItemLayout={(_data, index) => ({ index, length: width, offset: index * width })}
        // Downloads only the visible photo and its neighbours.
        initialNumToRender={1}
        windowSize={3}
        onScroll={updatePageIndex}
        scrollEventThrottle={50}
      />
      <PhotoCounter
        index={pageIndex}
        photoCount={photoIds.length}
        style={{ bottom: radii.xl + spacing.md, pointerEvents: 'none' }}
      />
      {viewerIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}
