import { StyleSheet, View } from 'react-native';
import { Badge } from '../../Components/Badge';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { Icon } from '../../Components/Icon';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useClockStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { formatRelativeDate, joinDetails } from '../../utils/format';
import { QUESTION_TYPES } from './questionTypes';

export function VersionCard({ questionnaire, isActivating, onActivate, onPreview }) {
  const { version, active, questions, createdAt } = questionnaire;
  const { t, localize } = useTranslation();
  const styles = useStyles(createStyles);
  const date = useClockStore(({ now }) => formatRelativeDate(t, createdAt, now));
  const title = t('questionnaire.versions.name', { version });

  return (
    <Card style={styles.card}>
      <View>
        <Row>
          <Text role="heading" variant="heading" style={styles.flexible}>
            {title}
          </Text>
          {active && (
            <Badge tone="success" icon="check" label={t('questionnaire.versions.active')} />
          )}
        </Row>
        <Text variant="bodySmall" color="textSecondary">
          {joinDetails(date, t('questionnaire.questionCount', { count: questions.length }))}
        </Text>
      </View>
      {questions.map(({ id, type, prompt }) => (
        <Row key={id} style={styles.question}>
          <Icon name={QUESTION_TYPES[type].icon} size={18} color="textSecondary" />
          <Text variant="bodySmall" numberOfLines={1} style={styles.flexible}>
            {localize(prompt)}
          </Text>
        </Row>
      ))}
      <Row>
        <Button
          variant="neutral"
          isCompact
          label={t('questionnaire.preview.title')}
          aria-label={`${t('questionnaire.preview.title')}: ${title}`}
          onPress={onPreview}
          style={styles.flexible}
        />
        {!active && (
          <Button
            variant="tonal"
            isCompact
            label={t('questionnaire.versions.activate')}
            aria-label={`${t('questionnaire.versions.activate')}: ${title}`}
            isLoading={isActivating}
            onPress={onActivate}
            style={styles.flexible}
          />
        )}
      </Row>
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { marginBottom: spacing.md },
    question: { marginVertical: -spacing.xs / 2 },
    flexible: { flex: 1 },
  });
