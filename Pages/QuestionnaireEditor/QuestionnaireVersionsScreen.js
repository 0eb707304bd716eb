import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../Components/OfflineBanner';
import { RecyclingList } from '../../Components/RecyclingList';
import { Screen } from '../../Components/Screen';
import { TopBar } from '../../Components/TopBar';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { VersionCard } from './VersionCard';
import { useQuestionnaires } from './useQuestionnaires';

/** Params: `restaurantId`. The editor opens it only once the versions have loaded. */
export function QuestionnaireVersionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const { showError } = useToast();
  const insets = useSafeAreaInsets();
  const { query, activation } = useQuestionnaires(route.params.restaurantId);

  function activateVersion(questionnaire) {
    if (!activation.isPending) activation.mutate(questionnaire, { onError: showError });
  }

  return (
    <Screen>
      <TopBar title={t('questionnaire.versions.title')} />
      <OfflineBanner fetchedAt={query.dataUpdatedAt} />
      <RecyclingList
        data={query.data}
        keyExtractor={(questionnaire) => questionnaire.id}
        renderItem={({ item: questionnaire }) => (
          <VersionCard
            questionnaire={questionnaire}
            isActivating={activation.isPending && activation.variables.id === questionnaire.id}
            onActivate={() => activateVersion(questionnaire)}
            onPreview={() =>
              navigation.navigate('QuestionnairePreview', { questions: questionnaire.questions })
            }
          />
        )}
        contentContainerStyle={{ padding: spacing.lg, paddingBottom: spacing.lg + insets.bottom }}
      />
    </Screen>
  );
}
