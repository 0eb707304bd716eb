import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../Components/Button';
import { CardListSkeleton } from '../../Components/CardListSkeleton';
import { EmptyState } from '../../Components/EmptyState';
import { ErrorState } from '../../Components/ErrorState';
import { IconButton } from '../../Components/IconButton';
import { OfflineBanner } from '../../Components/OfflineBanner';
import { Screen } from '../../Components/Screen';
import { SegmentedControl } from '../../Components/SegmentedControl';
import { TopBar } from '../../Components/TopBar';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { InboxList } from './InboxList';
import { useInbox } from './useInbox';

const PERIODS_IN_DAYS = [7, 30, 90];
const LONGEST_PERIOD_DAYS = PERIODS_IN_DAYS.at(-1);

export function FeedbackScreen({ route }) {
  const { restaurantId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const inbox = useInbox(restaurantId);

  return (
    <Screen>
      <TopBar title={t('feedback.title')} actions={<ExportButton inbox={inbox} />} />
      <OfflineBanner fetchedAt={inbox.fetchedAt} />
      <SegmentedControl
        options={PERIODS_IN_DAYS.map((count) => ({
          value: count,
          label: t('feedback.period', { count }),
        }))}
        value={inbox.filter.periodDays}
        onChange={(periodDays) => inbox.updateFilter({ periodDays })}
        style={styles.periods}
      />
      <PeriodResults inbox={inbox} restaurantId={restaurantId} />
    </Screen>
  );
}

function ExportButton({ inbox: { exportWorkbook, isExporting, reviewList } }) {
  const { t } = useTranslation();
  const { colors, sizes } = useTheme();

  if (isExporting) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primaryText}
        style={{ width: sizes.touchTarget }}
      />
    );
  }
  return (
    <IconButton
      icon="tray-arrow-down"
      label={t('feedback.export')}
      disabled={!reviewList.items?.length}
      onPress={exportWorkbook}
    />
  );
}

function PeriodResults({ inbox, restaurantId }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();

  if (inbox.error) return <ErrorState error={inbox.error} onRetry={inbox.refetchInbox} />;
  if (!inbox.summary) return <CardListSkeleton style={styles.skeleton} />;
  if (inbox.summary.ratingCount > 0) return <InboxList inbox={inbox} />;

  return (
    <EmptyState
      title={t('feedback.empty.title')}
      message={t('feedback.empty.message')}
      actionLabel={t('feedback.empty.openTables')}
      onAction={() => navigation.navigate('Tables', { restaurantId })}
    >
      {inbox.filter.periodDays < LONGEST_PERIOD_DAYS && (
        <Button
          variant="text"
          label={t('feedback.empty.showLongestPeriod')}
          onPress={() => inbox.updateFilter({ periodDays: LONGEST_PERIOD_DAYS })}
        />
      )}
    </EmptyState>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    periods: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.sm },
    skeleton: { paddingTop: spacing.xs },
  });
