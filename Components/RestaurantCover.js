import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { StarPattern } from './StarPattern';

/** A restaurant's photo or, without one, its category's `icon` on the star pattern. */
export function RestaurantCover({ photoId, icon = 'silverware-fork-knife', size, style }) {
  const styles = useStyles(createStyles);
  if (photoId) return <Photo photoId={photoId} size={size} style={style} />;
  return (
    <View style={[styles.pattern, style]}>
      <StarPattern />
      <Icon name={icon} size={size === 'small' ? 28 : 56} color="onPrimary" />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    pattern: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primary,
      overflow: 'hidden',
    },
  });
