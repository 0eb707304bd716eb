import { BottomBar } from '../../Components/BottomBar';
import { Button } from '../../Components/Button';
import { CardListSkeleton } from '../../Components/CardListSkeleton';
import { EmptyState } from '../../Components/EmptyState';
import { ErrorState } from '../../Components/ErrorState';
import { IconButton } from '../../Components/IconButton';
import { OfflineBanner } from '../../Components/OfflineBanner';
import { Screen } from '../../Components/Screen';
import { TopBar } from '../../Components/TopBar';
import { STARTER_QUESTIONS } from '../../constants/starterQuestions';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../utils/errorMessages';
import { areQuestionsEqual } from '../../utils/questionForm';
import { QuestionList } from './QuestionList';
import { useQuestionnaires } from './useQuestionnaires';

/**
 * Params: `restaurantId`, and `draftQuestions` once the active version has been edited. The draft
 * is a param so that the question screen can hand its result back.
 */
export function QuestionnaireEditorScreen({ navigation, route }) {
  const { restaurantId, draftQuestions } = route.params;
  const { t } = useTranslation();
  const { query, publication } = useQuestionnaires(restaurantId);
  const versions = query.data;
  const activeVersion = versions?.find((version) => version.active);
  const activeQuestions = activeVersion?.questions ?? [];
  const questions = draftQuestions ?? activeQuestions;
  const hasChanges = !areQuestionsEqual(questions, activeQuestions);
  useDiscardGuard(hasChanges);

  const setDraft = (newQuestions) => navigation.setParams({ draftQuestions: newQuestions });
  const openQuestion = (question) =>
    navigation.navigate('Question', { questions, questionId: question?.id });

  function openVersions() {
    // A published draft would otherwise hide the version that the manager activates there.
    if (!hasChanges) setDraft(null);
    navigation.navigate('QuestionnaireVersions', { restaurantId });
  }

  function renderContent() {
    if (!versions && query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (!versions) return <CardListSkeleton />;
    if (questions.length > 0) {
      return (
        <QuestionList
          questions={questions}
          publishedVersion={hasChanges ? null : activeVersion.version}
          onChange={setDraft}
          onOpenQuestion={openQuestion}
        />
      );
    }
    return (
      <EmptyState
        title={t('questionnaire.empty.title')}
        message={t('questionnaire.empty.message')}
        actionLabel={t('questionnaire.empty.useStarter')}
        onAction={() => setDraft(STARTER_QUESTIONS)}
      >
        <Button variant="text" icon="plus" label={t('questionnaire.add')} onPress={openQuestion} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <TopBar
        title={t('questionnaire.title')}
        actions={
          versions?.length > 0 && (
            <IconButton
              icon="history"
              label={t('questionnaire.versions.title')}
              onPress={openVersions}
            />
          )
        }
      />
      <OfflineBanner fetchedAt={query.dataUpdatedAt} />
      {renderContent()}
      {(questions.length > 0 || hasChanges) && (
        <BottomBar
          errorMessage={hasChanges && publication.error && describeError(t, publication.error)}
          secondaryButton={
            <Button
              variant="tonal"
              label={t('questionnaire.preview.title')}
              onPress={() => navigation.navigate('QuestionnairePreview', { questions })}
            />
          }
          primaryButton={
            <Button
              label={t('questionnaire.publish')}
              disabled={!hasChanges}
              isLoading={publication.isPending}
              onPress={() => publication.mutate(questions)}
            />
          }
        />
      )}
    </Screen>
  );
}
