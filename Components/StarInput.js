import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../context/RuntimeContext';
import { useStyles } from '../context/ThemeContext';
import { useTranslation } from '../hooks/useTranslation';
import { Icon } from './Icon';
import { STAR_VALUES } from './Stars';
import { Touchable } from './Touchable';

/** A choice of 1 to 5 stars. `value` is `null` until chosen; `label` names the group. */
export function StarInput({ value, onChange, label, size = 44 }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const styles = useStyles(createStyles);

  function selectStars(starValue) {
    haptics.signalSelection();
    onChange(starValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {STAR_VALUES.map((starValue) => {
        const isFilled = starValue <= value;
        return (
          <Touchable
            key={starValue}
            role="radio"
            aria-label={t('common.starCount', { count: starValue })}
            aria-checked={starValue === value}
            onPress={() => selectStars(starValue)}
            style={styles.star}
          >
            <Icon
              name={isFilled ? 'star' : 'star-outline'}
              size={size}
              color={isFilled ? 'star' : 'outline'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    star: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs / 2,
    },
  });
