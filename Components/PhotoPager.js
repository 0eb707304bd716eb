import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Text } from './Text';

/** Full-width pages that swipe sideways, with a counter. `renderPhoto(photoId, index)` fills one. */
export function PhotoPager({ photoIds, initialIndex = 0, height, renderPhoto, counterStyle }) {
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(initialIndex);

  function updatePageIndex({ nativeEvent }) {
    const index = Math.round(nativeEvent.contentOffset.x / width);
    setPageIndex(Math.min(Math.max(index, 0), photoIds.length - 1));
  }

  return (
    <View style={{ height }}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photoIds}
        keyExtractor={(photoId) => photoId}
        renderItem={({ item, index }) => (
          <View style={{ width, height }}>{renderPhoto(item, index)}</View>
        )}
        getItemLayout={(_data, index) => ({ index, length: width, offset: index * width })}
        initialScrollIndex={initialIndex}
        // Downloads only the visible photo and its neighbours.
        initialNumToRender={1}
        windowSize={3}
        onScroll={updatePageIndex}
        scrollEventThrottle={50}
      />
      {photoIds.length > 1 && (
        <View style={[styles.counter, counterStyle]}>
          <Text variant="caption" weight="semiBold" color="onPrimary">
            {`${pageIndex + 1} / ${photoIds.length}`}
          </Text>
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    counter: {
      position: 'absolute',
      right: spacing.lg,
      paddingHorizontal: spacing.sm + 2,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.scrim,
      pointerEvents: 'none',
    },
  });
