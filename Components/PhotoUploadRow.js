import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { useTranslation } from '../hooks/useTranslation';
import { describeError } from '../utils/errorMessages';
import { Button } from './Button';
import { Card } from './Card';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** An `upload` of `usePhotoUpload`: its progress, or the cause of its failure and Retry. */
export function PhotoUploadRow({ upload, onRetry, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <Image source={{ uri: upload.uri }} style={styles.preview} />
      <View style={styles.status}>
        {upload.error ? (
          <>
            <FieldError message={describeError(t, upload.error)} />
            <Button
              variant="tonal"
              isCompact
              icon="refresh"
              label={t('common.retry')}
              onPress={() => onRetry(upload)}
            />
          </>
        ) : (
          <>
            <Text variant="label">{t('photos.uploading')}</Text>
            <ProgressBar label={t('photos.uploading')} fraction={upload.progress} />
          </>
        )}
      </View>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('photos.cancelUpload')}
        onPress={() => onRemove(upload)}
      />
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.md,
      paddingRight: spacing.xs,
    },
    preview: {
      width: 64,
      height: 64,
      borderRadius: radii.md,
      backgroundColor: colors.surfaceVariant,
    },
    status: { flex: 1, gap: spacing.sm },
  });
