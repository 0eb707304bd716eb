import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Button';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatRelativeDate } from '../../utils/format';

const COLLAPSED_COUNT = 3;

/** The newest answers to a text question. The review list has all of them. */
export function TextAnswers({ result: { answerCount, texts } }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownTexts = isExpanded ? texts : texts.slice(0, COLLAPSED_COUNT);

  return (
    <>
      {shownTexts.map(({ text, createdAt }, index) => (
        <View key={index} style={styles.answer}>
          <Text variant="bodySmall">{text}</Text>
          <Text variant="caption" color="textSecondary">
            {formatRelativeDate(t, createdAt, now)}
          </Text>
        </View>
      ))}
      {isExpanded && answerCount > texts.length && (
        <Text variant="caption" color="textSecondary">
          {t('feedback.olderAnswers')}
        </Text>
      )}
      {texts.length > COLLAPSED_COUNT && (
        <Button
          variant="text"
          label={t(isExpanded ? 'feedback.showFewer' : 'common.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    answer: {
      gap: spacing.xs,
      padding: spacing.md,
      borderRadius: radii.md,
      backgroundColor: colors.background,
    },
    toggle: { marginVertical: -spacing.sm },
  });
