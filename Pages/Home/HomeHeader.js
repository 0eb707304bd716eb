import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { BrandHeader } from '../../Components/BrandHeader';
import { IconButton } from '../../Components/IconButton';
import { OfflineBanner } from '../../Components/OfflineBanner';
import { Row } from '../../Components/Row';
import { SearchField } from '../../Components/SearchField';
import { useStyles } from '../../context/ThemeContext';
import { useCatalogStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { CityPicker } from './CityPicker';

export const HomeHeader = memo(function HomeHeader({ criteria, onChange }) {
  const { text, isFavoritesOnly } = criteria;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const lastSyncAt = useCatalogStore((catalog) => catalog.lastSyncAt);
  const closeFavorites = useCallback(() => onChange({ isFavoritesOnly: false }), [onChange]);

  return (
    <>
      <BrandHeader>
        <Row justify="space-between" style={styles.titleRow}>
          <CityPicker onCityChange={closeFavorites} />
          <IconButton
            role="checkbox"
            aria-checked={isFavoritesOnly}
            label={t('home.favorites.title')}
            icon={isFavoritesOnly ? 'heart' : 'heart-outline'}
            color={isFavoritesOnly ? 'primary' : 'onPrimary'}
            background={isFavoritesOnly ? 'onPrimary' : 'onPrimaryOverlay'}
            onPress={() => onChange({ isFavoritesOnly: !isFavoritesOnly })}
          />
        </Row>
        <SearchField
          label={t('home.search')}
          value={text}
          onChangeText={(newText) => onChange({ text: newText })}
        />
      </BrandHeader>
      <OfflineBanner fetchedAt={lastSyncAt} isBelowBrandHeader />
    </>
  );
});

const createStyles = ({ spacing }) => StyleSheet.create({ titleRow: { marginBottom: spacing.md } });
