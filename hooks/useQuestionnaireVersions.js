import { useQuery } from '@tanstack/react-query';
import { getVersionsKey } from '../constants/queryKeys';
import { useRuntime } from '../context/RuntimeContext';
import { listQuestionnaires } from '../services/api/questionnaires';

/** Queries every version of a restaurant's questionnaire, newest first. */
export function useQuestionnaireVersions(restaurantId) {
  const { client } = useRuntime();
  return useQuery({
    queryKey: getVersionsKey(restaurantId),
    queryFn: () => listQuestionnaires(client, restaurantId),
  });
}
