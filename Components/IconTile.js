import { StyleSheet, View } from 'react-native';
import { tones } from '../constants/theme';
import { useStyles, useTheme } from '../context/ThemeContext';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'primary', size = 44 }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const createStyles = ({ radii }) =>
  StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  });
