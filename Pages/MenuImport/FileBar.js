import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Button';
import { IconTile } from '../../Components/IconTile';
import { ProgressBar } from '../../Components/ProgressBar';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';

/** The picked file, with the progress of its upload or a button that replaces it. */
export function FileBar({ menuImport }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { file, progress, isChecking, isImporting, pickFile } = menuImport;
  const isSending = isChecking || isImporting;
  const progressLabel = t(isImporting ? 'menuImport.importing' : 'menuImport.checking');

  return (
    <View style={styles.bar}>
      <Row gap="md">
        <IconTile icon="file-excel-outline" tone="success" />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {isSending ? progressLabel : t('menuImport.notImported')}
          </Text>
        </View>
        {!isSending && <Button variant="text" label={t('menuImport.replace')} onPress={pickFile} />}
      </Row>
      {isSending && <ProgressBar label={progressLabel} fraction={progress} />}
    </View>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    bar: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    texts: { flex: 1 },
  });
