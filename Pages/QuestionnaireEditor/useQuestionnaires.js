import { useMutation } from '@tanstack/react-query';
import { getVersionsKey } from '../../constants/queryKeys';
import { useRuntime } from '../../context/RuntimeContext';
import { useQuestionnaireVersions } from '../../hooks/useQuestionnaireVersions';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import {
  activateQuestionnaire,
  createQuestionnaire,
  listQuestionnaires,
} from '../../services/api/questionnaires';
import { upsertEntry } from '../../utils/listEditing';
import { areQuestionsEqual, reuseStoredQuestions } from '../../utils/questionForm';

function markActive(versions, activeVersion) {
  const inactiveVersions = versions.map((stored) => ({ ...stored, active: false }));
  return upsertEntry(inactiveVersions, activeVersion).sort(
    (first, second) => second.version - first.version,
  );
}

/**
 * Returns the `query` of a restaurant's versions, newest first, and two mutations: `activation`
 * takes a stored version, and `publication` takes the questions that diners are to answer.
 */
export function useQuestionnaires(restaurantId) {
  const { t } = useTranslation();
  const { client, queryClient } = useRuntime();
  const { showToast } = useToast();
  const queryKey = getVersionsKey(restaurantId);
  const query = useQuestionnaireVersions(restaurantId);

  /** Reusing an equal version keeps a repeated attempt from storing a copy. */
  async function findOrCreateVersion(questions) {
    const versions = await listQuestionnaires(client, restaurantId);
    const equalVersion = versions.find((stored) => areQuestionsEqual(stored.questions, questions));
    if (equalVersion) return equalVersion;

    const storedQuestions = versions.flatMap((stored) => stored.questions);
    const newQuestions = reuseStoredQuestions(questions, storedQuestions);
    return createQuestionnaire(client, restaurantId, newQuestions);
  }

  const activateVersion = ({ id }) => activateQuestionnaire(client, id);

  const callbacks = {
    onSuccess(activeVersion) {
      queryClient.setQueryData(queryKey, (cached) => cached && markActive(cached, activeVersion));
      showToast(t('questionnaire.activated', { version: activeVersion.version }));
    },
    // Replaces an older list request, and finds a version whose response was lost.
    onSettled() {
      queryClient.invalidateQueries({ queryKey });
    },
  };

  const activation = useMutation({ mutationFn: activateVersion, ...callbacks });
  const publication = useMutation({
    mutationFn: async (questions) => activateVersion(await findOrCreateVersion(questions)),
    ...callbacks,
  });

  return { query, activation, publication };
}
