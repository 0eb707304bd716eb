import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '../../Components/Button';
import { MoveSheet } from '../../Components/MoveSheet';
import { Notice } from '../../Components/Notice';
import { Row } from '../../Components/Row';
import { SortableList } from '../../Components/SortableList';
import { Text } from '../../Components/Text';
import limits from '../../constants/limits.json';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { useTranslation } from '../../hooks/useTranslation';
import { findEntryIndex, moveEntry, removeEntry } from '../../utils/listEditing';
import { QuestionSummary } from './QuestionSummary';
import { useQuestionDeletion } from './useQuestionDeletion';

/** `publishedVersion` is the number of the active version, or `null` while `questions` differ. */
export function QuestionList({ questions, publishedVersion, onChange, onOpenQuestion }) {
  const { t, localize } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const scrollRef = useAnimatedRef();
  const requestDeletion = useQuestionDeletion();
  const { target, openSheet, sheetProps } = useSheetTarget();
  const limit = limits.questionMaxCount;

  const moveQuestion = (question, toIndex) => onChange(moveEntry(questions, question, toIndex));

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      {publishedVersion ? (
        <Notice
          tone="success"
          icon="check-circle-outline"
          message={t('questionnaire.published', { version: publishedVersion })}
        />
      ) : (
        <Notice tone="warning" icon="pencil-outline" message={t('questionnaire.unpublished')} />
      )}
      <SortableList
        entries={questions}
        rowGap={spacing.md}
        // Cards differ in height, and a tall one must be able to pass a short one at either end.
        overDrag="vertical"
        scrollableRef={scrollRef}
        getEntryName={({ prompt }) => localize(prompt)}
        onMove={moveQuestion}
        onHandlePress={openSheet}
        renderEntry={(question, handle) => (
          <QuestionSummary
            question={question}
            handle={handle}
            onPress={() => onOpenQuestion(question)}
          />
        )}
      />
      <Row justify="space-between">
        <Button
          variant="text"
          icon="plus"
          label={t('questionnaire.add')}
          disabled={questions.length >= limit}
          onPress={onOpenQuestion}
        />
        <Text variant="bodySmall" color="textSecondary">
          {t('questionnaire.usage', { questionCount: questions.length, limit })}
        </Text>
      </Row>
      {target && (
        <MoveSheet
          title={localize(target.prompt)}
          index={findEntryIndex(questions, target.id)}
          entryCount={questions.length}
          onMove={(toIndex) => moveQuestion(target, toIndex)}
          actions={[
            {
              title: t('questionnaire.deletion.action'),
              icon: 'trash-can-outline',
              onPress: () => requestDeletion(() => onChange(removeEntry(questions, target.id))),
            },
          ]}
          {...sheetProps}
        />
      )}
    </Animated.ScrollView>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ content: { gap: spacing.md, padding: spacing.lg } });
