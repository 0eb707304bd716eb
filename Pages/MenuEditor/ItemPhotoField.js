import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { FieldError } from '../../Components/FieldError';
import { ListRow } from '../../Components/ListRow';
import { Photo } from '../../Components/Photo';
import { PhotoUploadRow } from '../../Components/PhotoUploadRow';
import { useStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../hooks/useTranslation';

export function ItemPhotoField({ control, photoUpload }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { field, fieldState } = useController({ control, name: 'photo' });
  const { value: photoId, onChange: setPhotoId } = field;
  const { uploads, pickPhotos, retryUpload, removeUpload } = photoUpload;
  const pickPhoto = () => pickPhotos(1);

  if (uploads.length > 0) {
    return <PhotoUploadRow upload={uploads[0]} onRetry={retryUpload} onRemove={removeUpload} />;
  }
  if (!photoId) {
    return (
      <ListRow
        icon="camera-plus-outline"
        title={t('menuEditor.photo.add')}
        subtitle={t('menuEditor.photo.hint')}
        onPress={pickPhoto}
      />
    );
  }
  return (
    <>
      <Card style={styles.card}>
        <Photo photoId={photoId} size="small" style={styles.photo} />
        <View style={styles.buttons}>
          <Button
            variant="tonal"
            isCompact
            label={t('menuEditor.photo.replace')}
            onPress={pickPhoto}
          />
          <Button
            variant="neutral"
            isCompact
            label={t('photos.remove')}
            onPress={() => setPhotoId(null)}
          />
        </View>
      </Card>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

const createStyles = ({ radii, spacing }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
    photo: { width: 104, height: 96, borderRadius: radii.md },
    buttons: { flex: 1, gap: spacing.sm },
  });
