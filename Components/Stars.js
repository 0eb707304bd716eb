import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../hooks/useTranslation';
import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5];

/** Five stars, filled up to `value` rounded to the nearest half. */
export function Stars({ value, size = 16 }) {
  const { t } = useTranslation();
  const filledCount = Math.round(value * 2) / 2;
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.starCount', { count: Math.round(value) })}
      style={styles.row}
    >
      {STAR_VALUES.map((starValue) => (
        <View key={starValue}>
          <Icon name="star" size={size} color={starValue <= filledCount ? 'star' : 'border'} />
          {starValue - 0.5 === filledCount && (
            <Icon name="star-half" size={size} color="star" style={styles.half} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  half: { position: 'absolute' },
});
