import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../Components/EmptyState';
import { PagedList } from '../../Components/PagedList';
import { RatingSummary } from '../../Components/RatingSummary';
import { ReportSheet } from '../../Components/ReportSheet';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { isQuestionRetired } from '../../utils/feedback';
import { InboxReviewCard } from './InboxReviewCard';
import { QuestionResultCard } from './QuestionResultCard';
import { TableFilter } from './TableFilter';

/** The period's rating and question results, then its reviews. `inbox` is from `useInbox`. */
export function InboxList({ inbox }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [reportedId, setReportedId] = useState(null);
  const { summary, tables, selectedTable, versions } = inbox;
  const selectTable = (tableId) => inbox.updateFilter({ tableId });

  const header = (
    <View style={styles.header}>
      <View style={styles.cards}>
        <RatingSummary {...summary} />
        {summary.questions.map((result) => (
          <QuestionResultCard
            // An edited question keeps its id.
            key={`${result.question.id}:${result.versions[0]}`}
            result={result}
            isRetired={isQuestionRetired(result, versions)}
          />
        ))}
      </View>
      {tables.length > 0 && (
        <TableFilter tables={tables} selectedId={inbox.filter.tableId} onSelect={selectTable} />
      )}
    </View>
  );

  return (
    <>
      <PagedList
        list={inbox.reviewList}
        refreshKey={inbox.refreshKey}
        header={header}
        renderCard={(review) => (
          <InboxReviewCard
            review={review}
            versions={versions}
            onOpenActions={() => setReportedId(review.id)}
          />
        )}
        emptyState={
          selectedTable && (
            <EmptyState
              title={t('feedback.noTableReviews', { label: selectedTable.label })}
              actionLabel={t('feedback.showAllTables')}
              onAction={() => selectTable(null)}
            />
          )
        }
      />
      <ReportSheet
        reviewId={reportedId}
        onReported={inbox.refetchInbox}
        onClose={() => setReportedId(null)}
      />
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    header: { paddingVertical: spacing.xs },
    cards: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  });
