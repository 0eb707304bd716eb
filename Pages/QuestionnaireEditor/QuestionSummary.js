import { StyleSheet, View } from 'react-native';
import { Badge } from '../../Components/Badge';
import { Card } from '../../Components/Card';
import { Icon } from '../../Components/Icon';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { LANGUAGES } from '../../constants/languages';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/format';
import { getOptionLabel } from '../../utils/questions';
import { QUESTION_TYPES } from './questionTypes';

export function QuestionSummary({ question, handle, onPress }) {
  const { t, language, localize } = useTranslation();
  const styles = useStyles(createStyles);
  const { type, prompt, options, required, displayCondition } = question;
  const languageCount = Object.keys(prompt).length;

  return (
    <Card style={styles.card}>
      {handle}
      <Touchable onPress={onPress} style={styles.summary}>
        <View style={styles.texts}>
          <View>
            <Text variant="rowTitle" numberOfLines={3}>
              {localize(prompt)}
            </Text>
            {options && (
              <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
                {joinDetails(
                  ...options.map((option) => getOptionLabel(question, option, language)),
                )}
              </Text>
            )}
          </View>
          <Row gap="xs" wrap>
            <Badge label={t(`questionnaire.types.${type}`)} {...QUESTION_TYPES[type]} />
            {required && <Badge tone="primary" label={t('questionnaire.question.required')} />}
            {displayCondition !== 'always' && (
              <Badge label={t(`questionnaire.conditions.${displayCondition}`)} />
            )}
            {languageCount < LANGUAGES.length && (
              <Badge
                icon="translate"
                label={t('questionnaire.languageCount', { languageCount, total: LANGUAGES.length })}
              />
            )}
          </Row>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
    summary: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: spacing.md,
      paddingRight: spacing.sm,
    },
    texts: { flex: 1, gap: spacing.sm },
  });
