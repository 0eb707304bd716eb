import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { IconButton } from '../../Components/IconButton';
import { IconTile } from '../../Components/IconTile';
import { Notice } from '../../Components/Notice';
import { ProgressBar } from '../../Components/ProgressBar';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useNow } from '../../hooks/useNow';
import { useSavedCityStore } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../utils/errorMessages';
import { formatByteCount, formatDateTime, joinDetails } from '../../utils/format';

/** `city` has its `restaurantCount` and, once saved, its `savedCity`. */
export function CityCard({ city, onDownload }) {
  const { t, localize } = useTranslation();
  const now = useNow();
  const download = useSavedCityStore((state) => state.downloads[city.id]);
  const { savedCity } = city;
  const name = localize(city.names);
  const isDownloading = download !== undefined && !download.error;

  return (
    <Card>
      <Row gap="md">
        <IconTile
          icon={savedCity ? 'check-circle' : 'city-variant-outline'}
          tone={savedCity ? 'success' : 'info'}
        />
        <View style={styles.flexible}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {joinDetails(
              t('home.restaurantCount', {
                count: savedCity?.restaurantIds.length ?? city.restaurantCount,
              }),
              savedCity && formatByteCount(t, savedCity.byteCount),
            )}
          </Text>
          {savedCity && (
            <Text variant="caption" weight="medium" color="success">
              {t('offline.savedCities.savedAt', {
                time: formatDateTime(t, savedCity.savedAt, now),
              })}
            </Text>
          )}
        </View>
        {!savedCity && !isDownloading && (
          <IconButton
            icon="download"
            color="primaryText"
            background="primaryContainer"
            label={t('offline.download.title', { name })}
            onPress={onDownload}
          />
        )}
      </Row>
      {isDownloading && <DownloadProgress cityId={city.id} fraction={download.fraction} />}
      {download?.error && <DownloadFailure cityId={city.id} {...download} />}
      {savedCity && !isDownloading && (
        <SavedCityActions cityId={city.id} name={name} onUpdate={onDownload} />
      )}
    </Card>
  );
}

function DownloadProgress({ cityId, fraction }) {
  const { t } = useTranslation();
  const cancelDownload = useSavedCityStore((state) => state.cancelDownload);
  return (
    <Row gap="md">
      <ProgressBar
        fraction={fraction}
        label={t('offline.download.progress')}
        style={styles.flexible}
      />
      <Text variant="label">{`${Math.round(fraction * 100)}%`}</Text>
      <Button variant="text" label={t('common.cancel')} onPress={() => cancelDownload(cityId)} />
    </Row>
  );
}

function DownloadFailure({ cityId, error, hasPhotos }) {
  const { t } = useTranslation();
  const saveCity = useSavedCityStore((state) => state.saveCity);
  return (
    <>
      <Notice tone="warning" icon="alert-circle-outline" message={describeError(t, error)} />
      <Button isCompact label={t('common.retry')} onPress={() => saveCity(cityId, { hasPhotos })} />
    </>
  );
}

function SavedCityActions({ cityId, name, onUpdate }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const requestConfirmation = useConfirmation();
  const deleteCity = useSavedCityStore((state) => state.deleteCity);

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('offline.deleteCity.title', { name }),
      message: t('offline.deleteCity.message'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await deleteCity(cityId).catch(showError);
  }

  return (
    <Row>
      <Button
        isCompact
        variant="tonal"
        icon="refresh"
        label={t('offline.savedCities.update')}
        onPress={onUpdate}
        style={styles.flexible}
      />
      <Button
        isCompact
        variant="neutral"
        icon="delete-outline"
        label={t('common.delete')}
        onPress={confirmDeletion}
        style={styles.flexible}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
