import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../Components/Button';
import { CardListSkeleton } from '../../Components/CardListSkeleton';
import { ListRow } from '../../Components/ListRow';
import { Notice } from '../../Components/Notice';
import { Sheet } from '../../Components/Sheet';
import { Switch } from '../../Components/Switch';
import { useRuntime } from '../../context/RuntimeContext';
import { useStyles } from '../../context/ThemeContext';
import { useSavedCityStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { fetchCityPage } from '../../services/api/publicRestaurants';
import { describeError } from '../../utils/errorMessages';
import { formatByteCount, joinDetails } from '../../utils/format';

/** Shows a city's size, with and without photos, and starts its download. */
export function DownloadSheet({ city, isOpen, onClose }) {
  const { t, localize } = useTranslation();
  return (
    <Sheet
      title={t('offline.download.title', { name: localize(city.names) })}
      isOpen={isOpen}
      onClose={onClose}
    >
      <DownloadOptions key={city.id} city={city} onStart={onClose} />
    </Sheet>
  );
}

function DownloadOptions({ city, onStart }) {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const styles = useStyles(createStyles);
  const saveCity = useSavedCityStore((state) => state.saveCity);
  const [hasPhotos, setHasPhotos] = useState(city.savedCity?.hasPhotos ?? true);
  // Every page carries the totals of the whole city.
  const {
    data: totals,
    error,
    refetch,
  } = useQuery({
    queryKey: ['cityTotals', city.id],
    queryFn: ({ signal }) => fetchCityPage(client, city.id, { limit: 1, signal }),
  });

  function startDownload() {
    onStart();
    saveCity(city.id, { hasPhotos });
  }

  if (error) {
    return (
      <>
        <Notice tone="warning" icon="alert-circle-outline" message={describeError(t, error)} />
        <Button label={t('common.retry')} onPress={refetch} style={styles.action} />
      </>
    );
  }
  if (!totals) return <CardListSkeleton cardCount={2} hasThumbnail style={styles.skeleton} />;

  const byteCount = totals.estimatedBytes + (hasPhotos ? totals.estimatedPhotoBytes : 0);
  return (
    <>
      <ListRow
        icon="book-open-variant"
        title={t('offline.download.menus')}
        subtitle={joinDetails(
          t('home.restaurantCount', { count: totals.totalCount }),
          formatByteCount(t, totals.estimatedBytes),
        )}
        trailing={null}
      />
      {totals.photoCount > 0 && (
        <ListRow
          icon="image-multiple"
          tone="info"
          title={t('offline.download.photos')}
          subtitle={joinDetails(
            t('offline.download.photoCount', { count: totals.photoCount }),
            formatByteCount(t, totals.estimatedPhotoBytes),
          )}
          trailing={
            <Switch
              label={t('offline.download.photos')}
              value={hasPhotos}
              onValueChange={setHasPhotos}
            />
          }
        />
      )}
      <Button
        icon="download"
        label={t('offline.download.start', { size: formatByteCount(t, byteCount) })}
        onPress={startDownload}
        style={styles.action}
      />
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({ action: { marginTop: spacing.sm }, skeleton: { padding: 0 } });
