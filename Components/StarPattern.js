import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';
import { STAR_TILE_PATH, STAR_TILE_SIZE } from '../constants/starPattern';
import { useTheme } from '../context/ThemeContext';

/** Fills its parent with the brand's pattern of eight-pointed stars. */
export const StarPattern = memo(function StarPattern() {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={STAR_TILE_SIZE}
            height={STAR_TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path d={STAR_TILE_PATH} fill="none" stroke={colors.onPrimaryPattern} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
