import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Text } from '../../Components/Text';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';

const MAX_FONT_SCALE = 1.3;

/** Returns the SVG path of a rounded square centred on the origin. */
function buildSquarePath(size, radius) {
  const side = size - 2 * radius;
  const buildCorner = (x, y) => `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  return [
    `M${-side / 2} ${-size / 2}`,
    `h${side}${buildCorner(1, 1)}`,
    `v${side}${buildCorner(-1, 1)}`,
    `h${-side}${buildCorner(-1, -1)}`,
    `v${-side}${buildCorner(1, -1)}z`,
  ].join('');
}

/** Dims the camera's picture around a central frame. `children` are laid out below the frame. */
export function Viewfinder({ children }) {
  const { t } = useTranslation();
  const { colors, radii } = useTheme();
  const styles = useStyles(createStyles);
  const { width, height } = useWindowDimensions();
  const frameSize = Math.min(0.68 * width, 0.31 * height);
  const framePath = buildSquarePath(frameSize, radii.xl);
  const scrimPath = buildSquarePath(width + height, radii.xl) + framePath;

  return (
    <View style={styles.overlay}>
      <View aria-hidden style={styles.mask}>
        <Svg
          width={width}
          height={height}
          viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
          style={styles.maskImage}
        >
          <Path d={scrimPath} fill={colors.scrim} fillRule="evenodd" />
          <Path d={framePath} fill="none" stroke={colors.onPrimary} strokeWidth={3} />
        </Svg>
      </View>
      <View style={styles.instructions}>
        <Text
          role="heading"
          variant="title"
          color="onPrimary"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('scanner.heading')}
        </Text>
        <Text color="onPrimary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('scanner.hint')}
        </Text>
      </View>
      <View style={[styles.lowerHalf, { marginTop: frameSize }]}>
        <View style={styles.controls}>{children}</View>
      </View>
    </View>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    overlay: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
    mask: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
    maskImage: { flexShrink: 0 },
    instructions: {
      flex: 1,
      top: -spacing.xxl,
      justifyContent: 'flex-end',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      pointerEvents: 'none',
    },
    lowerHalf: { flex: 1, pointerEvents: 'box-none' },
    controls: {
      flex: 1,
      justifyContent: 'space-between',
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xl,
      paddingBottom: radii.tabBar + spacing.lg,
      pointerEvents: 'box-none',
    },
  });
