import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../Components/Icon';
import { ListRow } from '../../Components/ListRow';
import { OptionSheet } from '../../Components/OptionSheet';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';
import { useStyles } from '../../context/ThemeContext';
import { useCitiesWithCounts, useCity } from '../../hooks/useCatalog';
import { useSettingsStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

export const CityPicker = memo(function CityPicker({ onCityChange }) {
  const { t, localize } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const cityId = useSettingsStore((settings) => settings.cityId);
  const updateSettings = useSettingsStore((settings) => settings.updateSettings);
  const selectedCity = useCity(cityId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const cityOptions = useCitiesWithCounts()
    .filter((city) => city.restaurantCount > 0 || city.id === cityId)
    .map((city) => ({
      value: city.id,
      label: localize(city.names),
      detail: t('home.restaurantCount', { count: city.restaurantCount }),
    }));

  function selectCity(newCityId) {
    updateSettings({ cityId: newCityId });
    onCityChange();
  }

  function openSavedCities() {
    setIsSheetOpen(false);
    navigation.navigate('SavedCities');
  }

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.shrinking}>
        <Text variant="bodySmall" color="onPrimary">
          {t('home.city.prompt')}
        </Text>
        <Row gap="xs">
          <Text variant="title" color="onPrimary" numberOfLines={1} style={styles.shrinking}>
            {selectedCity ? localize(selectedCity.names) : t('home.city.country')}
          </Text>
          <Icon name="chevron-down" color="onPrimary" />
        </Row>
      </Touchable>
      <OptionSheet
        title={t('home.city.choose')}
        options={[{ value: null, label: t('home.city.all') }, ...cityOptions]}
        value={cityId}
        onChange={selectCity}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <ListRow
          icon="download"
          tone="success"
          title={t('home.city.save')}
          subtitle={t('offline.savedCities.subtitle')}
          onPress={openSavedCities}
          style={styles.saveRow}
        />
      </OptionSheet>
    </>
  );
});

const createStyles = ({ spacing }) =>
  StyleSheet.create({ shrinking: { flexShrink: 1 }, saveRow: { marginTop: spacing.sm } });
