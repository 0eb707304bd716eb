import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Button';
import { FieldError } from '../../Components/FieldError';
import { Skeleton, SkeletonBlock } from '../../Components/Skeleton';
import { Text } from '../../Components/Text';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useCatalogStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../utils/errorMessages';

/** A labelled choice among the catalog's `options`, which are empty until its first sync. */
export function CatalogField({ label, options, errorMessage, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {options.length > 0 ? children : <CatalogStatus />}
      <FieldError message={errorMessage} />
    </View>
  );
}

function CatalogStatus() {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const { error, syncCatalog } = useCatalogStore();

  if (!error) {
    return (
      <Skeleton>
        <SkeletonBlock height={sizes.field} radius="md" />
      </Skeleton>
    );
  }
  return (
    <>
      <FieldError message={describeError(t, error)} />
      <Button variant="tonal" isCompact label={t('common.retry')} onPress={syncCatalog} />
    </>
  );
}

const createStyles = ({ spacing }) => StyleSheet.create({ field: { gap: spacing.xs + 2 } });
