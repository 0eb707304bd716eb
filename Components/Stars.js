import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../hooks/useTranslation';
import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5];

/** Five stars, of which `value`, rounded, are filled. */
export function Stars({ value, size = 16 }) {
  const { t } = useTranslation();
  const filledCount = Math.round(value);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.starCount', { count: filledCount })}
      style={styles.row}
    >
      {STAR_VALUES.map((starValue) => (
        <Icon
          key={starValue}
          name="star"
          size={size}
          color={starValue <= filledCount ? 'star' : 'border'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
