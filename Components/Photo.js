import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { durations } from '../constants/animations';
import { useRuntime } from '../context/RuntimeContext';
import { useStyles } from '../context/ThemeContext';
import { useSavedPhotoUri } from '../hooks/useSavedPhotoUri';
import { useConnectionStore } from '../hooks/useStores';
import { getPhotoUrl } from '../services/api/photos';
import { Logo } from './Logo';

/**
 * An uploaded photo, cached on disk. `size` is `small` in rows and `medium` on cards. A saved city's
 * small file shows until a larger size loads. A failed load shows the mark if `hasPlaceholder`, and
 * is repeated after a reconnect.
 */
export function Photo({
  photoId,
  size,
  contentFit = 'cover',
  hasPlaceholder = true,
  style,
  ...props
}) {
  const { serverUrl } = useRuntime();
  const styles = useStyles(createStyles);
  const savedUri = useSavedPhotoUri(photoId);
  const reconnectCount = useConnectionStore((connection) => connection.reconnectCount);
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);

  const url = getPhotoUrl(serverUrl, photoId, size);
  const attemptKey = `${url}#${reconnectCount}`;
  const savedSource = savedUri && { uri: savedUri };
  const isRemote = failedAttemptKey !== attemptKey && !(savedSource && size === 'small');

  if (!isRemote && !savedSource) {
    if (!hasPlaceholder) return null;
    return (
      <View style={[styles.placeholder, style]}>
        <Logo size={size === 'small' ? 32 : 64} color="outline" />
      </View>
    );
  }
  return (
    <Image
      source={isRemote ? { uri: url } : savedSource}
      placeholder={savedSource}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      recyclingKey={photoId}
      cachePolicy="memory-disk"
      transition={durations.short}
      onError={() => setFailedAttemptKey(attemptKey)}
      style={[styles.image, style]}
      {...props}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    image: { backgroundColor: colors.surfaceVariant },
    placeholder: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.surfaceVariant,
    },
  });
