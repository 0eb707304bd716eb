import { useController } from 'react-hook-form';
import { Button } from '../../Components/Button';
import { FieldError } from '../../Components/FieldError';
import { PhotoUploadRow } from '../../Components/PhotoUploadRow';
import { Row } from '../../Components/Row';
import { Text } from '../../Components/Text';
import limits from '../../constants/limits.json';
import { useTranslation } from '../../hooks/useTranslation';
import { EmptyStepCard } from './EmptyStepCard';
import { PhotoGrid } from './PhotoGrid';

export function PhotosStep({ control, photoUpload }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'photos' });
  const { uploads, pickPhotos, retryUpload, removeUpload } = photoUpload;
  const limit = limits.photoMaxCount;
  const photoCount = field.value.length + uploads.length;
  // The server reports an upload that it has since deleted as an error of `photos[index]`.
  const rejectedIndex = field.value.findIndex((_photoId, index) => fieldState.error?.[index]);

  const addButton = (
    <Button
      variant="tonal"
      icon="image-plus"
      label={t('photos.add')}
      onPress={() => pickPhotos(limit - photoCount)}
    />
  );

  if (photoCount === 0) {
    return (
      <EmptyStepCard
        icon="image-multiple-outline"
        title={t('photos.emptyTitle')}
        message={t('photos.emptyMessage', { limit })}
      >
        {addButton}
      </EmptyStepCard>
    );
  }
  return (
    <>
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          {t('restaurantEditor.steps.photos')}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('photos.count', { photoCount, limit })}
        </Text>
      </Row>
      {field.value.length > 0 && <PhotoGrid photoIds={field.value} onChange={field.onChange} />}
      {rejectedIndex >= 0 && (
        <FieldError message={t('photos.rejected', { number: rejectedIndex + 1 })} />
      )}
      {uploads.map((upload) => (
        <PhotoUploadRow
          key={upload.id}
          upload={upload}
          onRetry={retryUpload}
          onRemove={removeUpload}
        />
      ))}
      {photoCount < limit && addButton}
    </>
  );
}
