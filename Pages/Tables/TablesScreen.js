import { ErrorState } from '../../Components/ErrorState';
import { Screen } from '../../Components/Screen';
import { TopBar } from '../../Components/TopBar';
import { useManagerRestaurant } from '../../hooks/useManagerRestaurant';
import { useManagerTables } from '../../hooks/useManagerTables';
import { useTranslation } from '../../hooks/useTranslation';
import { TablesEditor } from './TablesEditor';
import { TablesSkeleton } from './TablesSkeleton';

export function TablesScreen({ route }) {
  const { restaurantId } = route.params;
  const { t } = useTranslation();
  const restaurantQuery = useManagerRestaurant(restaurantId);
  const tablesQuery = useManagerTables(restaurantId);
  const missingQuery = [tablesQuery, restaurantQuery].find((query) => !query.data);

  if (missingQuery) {
    const { error, refetch } = missingQuery;
    return (
      <Screen>
        <TopBar title={t('tables.title')} />
        {error ? <ErrorState error={error} onRetry={refetch} /> : <TablesSkeleton />}
      </Screen>
    );
  }

  return (
    <TablesEditor
      restaurant={restaurantQuery.data}
      tables={tablesQuery.data}
      fetchedAt={tablesQuery.dataUpdatedAt}
    />
  );
}
