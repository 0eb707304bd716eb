import { useMutation } from '@tanstack/react-query';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Button';
import { FieldError } from '../../Components/FieldError';
import { Notice } from '../../Components/Notice';
import { Text } from '../../Components/Text';
import { PinMap } from '../../Components/map/PinMap';
import { useAdapters } from '../../context/RuntimeContext';
import { useStyles } from '../../context/ThemeContext';
import { useCity } from '../../hooks/useCatalog';
import { useLocationStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

export function PinField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { linkOpener } = useAdapters();
  const updatePosition = useLocationStore((location) => location.updatePosition);
  const city = useCity(useWatch({ control, name: 'cityId' }));
  const { field: latField, fieldState } = useController({ control, name: 'lat' });
  const { field: lngField } = useController({ control, name: 'lng' });
  const position = latField.value === null ? null : { lat: latField.value, lng: lngField.value };

  function placePin({ lat, lng }) {
    lngField.onChange(lng);
    latField.onChange(lat);
  }

  const lookup = useMutation({
    mutationFn: () => updatePosition(),
    onSuccess(result) {
      if (result.position) placePin(result.position);
    },
  });
  const lookupStatus = lookup.data?.status;

  return (
    <View style={styles.field}>
      <View>
        <Text variant="label">{t('restaurantEditor.pin.label')}</Text>
        <Text variant="caption" color="textSecondary">
          {t(position ? 'restaurantEditor.pin.moveHint' : 'restaurantEditor.pin.placeHint')}
        </Text>
        <FieldError message={fieldState.error?.message} />
      </View>
      <Button
        variant="tonal"
        isCompact
        icon="crosshairs-gps"
        label={t('restaurantEditor.pin.useCurrent')}
        isLoading={lookup.isPending}
        onPress={lookup.mutate}
      />
      {(lookupStatus === 'denied' || lookupStatus === 'unavailable') && (
        <Notice
          tone="warning"
          icon="map-marker-off-outline"
          message={t(`restaurantEditor.pin.${lookupStatus}`)}
        />
      )}
      {lookupStatus === 'denied' && (
        <Button
          variant="neutral"
          isCompact
          label={t('restaurantEditor.pin.openSettings')}
          onPress={linkOpener.openSystemSettings}
        />
      )}
      <PinMap
        position={position}
        fallbackCenter={city}
        onPositionChange={placePin}
        style={[styles.map, fieldState.error && styles.invalid]}
      />
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    map: { height: 220, borderWidth: 1, borderColor: colors.border },
    invalid: { borderColor: colors.primaryText },
  });
