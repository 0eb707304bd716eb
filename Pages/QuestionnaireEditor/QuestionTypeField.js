import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../Components/Card';
import { IconTile } from '../../Components/IconTile';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { QUESTION_TYPES } from './questionTypes';

export function QuestionTypeField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { value, onChange } = useController({ control, name: 'type' }).field;
  const label = t('questionnaire.question.type');

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {Object.entries(QUESTION_TYPES).map(([type, { icon, tone }]) => (
          <Card
            key={type}
            role="radio"
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={[styles.tile, type === value && styles.selected]}
          >
            <IconTile icon={icon} tone={tone} size={36} />
            <Text variant="label" style={styles.label}>
              {t(`questionnaire.types.${type}`)}
            </Text>
          </Card>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    field: { gap: spacing.xs + 2 },
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      flexGrow: 1,
      flexBasis: '40%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.sm - 2,
      borderRadius: radii.md,
      borderWidth: 2,
      borderColor: colors.surface,
    },
    selected: { borderColor: colors.primaryText },
    label: { flex: 1 },
  });
