import { useState } from 'react';
import { AccountButton } from '../../Components/AccountButton';
import { BrandHeader } from '../../Components/BrandHeader';
import { EmptyState } from '../../Components/EmptyState';
import { Screen } from '../../Components/Screen';
import { useTranslation } from '../../hooks/useTranslation';
import { CountedTabs } from './CountedTabs';
import { ModeratedReviewList } from './ModeratedReviewList';
import { PendingList } from './PendingList';
import { RestaurantSearch } from './RestaurantSearch';
import { useCuratorRestaurants, useCuratorReviews } from './curatorQueries';

export function CuratorQueueScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('pending');
  const pendingList = useCuratorRestaurants({ status: 'pending' });
  const reportList = useCuratorReviews({ status: 'reported' });

  return (
    <Screen>
      <BrandHeader title={t('curator.title')} hasBackButton actions={<AccountButton />} />
      <CountedTabs
        countsByTab={{ pending: pendingList.totalCount, reports: reportList.totalCount, all: null }}
        value={tab}
        onChange={setTab}
      />
      {tab === 'pending' && <PendingList list={pendingList} />}
      {tab === 'reports' && (
        <ModeratedReviewList
          list={reportList}
          isReportQueue
          emptyState={
            <EmptyState
              title={t('curator.noReports.title')}
              message={t('curator.noReports.message')}
            />
          }
        />
      )}
      {tab === 'all' && <RestaurantSearch />}
    </Screen>
  );
}
