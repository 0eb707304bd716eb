import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../Components/EmptyState';
import { RecyclingList } from '../../Components/RecyclingList';
import { Text } from '../../Components/Text';
import { tones } from '../../constants/theme';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { formatInteger } from '../../utils/format';
import { buildPreviewRows, summarizeImport } from '../../utils/importPreview';
import { renderPreviewRow } from './PreviewRows';

const TONES_BY_OUTCOME = {
  add: 'success',
  update: 'info',
  unchanged: 'neutral',
  invalid: 'primary',
};

/** What importing the file would change. `preview` is the API's `MenuImport`. */
export const ImportPreview = memo(function ImportPreview({ preview }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const rows = buildPreviewRows(preview);
  const counts = summarizeImport(preview);

  if (rows.length === 0) {
    const reason = counts.unchanged > 0 ? 'upToDate' : 'noItems';
    return (
      <EmptyState
        title={t(`menuImport.${reason}.title`)}
        message={t(`menuImport.${reason}.message`)}
      />
    );
  }
  return (
    <RecyclingList
      data={rows}
      getItemType={(row) => row.type}
      renderItem={renderPreviewRow}
      ListHeaderComponent={
        <View style={styles.tiles}>
          {Object.keys(TONES_BY_OUTCOME).map((outcome) => (
            <CountTile key={outcome} outcome={outcome} count={counts[outcome]} />
          ))}
        </View>
      }
      contentContainerStyle={styles.list}
    />
  );
});

function CountTile({ outcome, count }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { foreground, background } = tones[count > 0 ? TONES_BY_OUTCOME[outcome] : 'neutral'];
  const label = t(`menuImport.counts.${outcome}`);

  return (
    <View
      accessible
      aria-label={`${label}: ${count}`}
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <Text variant="title" color={foreground}>
        {formatInteger(count)}
      </Text>
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    list: { padding: spacing.lg },
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      flexGrow: 1,
      flexBasis: '40%',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
    },
  });
