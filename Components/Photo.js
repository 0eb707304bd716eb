import { Image } from 'expo-image';
import { useState } from 'react';
import { durations } from '../constants/animations';
import { useRuntime } from '../context/RuntimeContext';
import { useTheme } from '../context/ThemeContext';
import { useSavedPhotoUri } from '../hooks/useSavedPhotoUri';
import { useConnectionStore } from '../hooks/useStores';
import { getPhotoUrl } from '../services/api/photos';

/**
 * An uploaded photo, cached on disk. `size` is `small` in rows and `medium` on cards. A saved city's
 * small file shows until a larger size loads. A failed load is repeated after a reconnect.
 */
export function Photo({ photoId, size, contentFit = 'cover', style, ...props }) {
  const { serverUrl } = useRuntime();
  const { colors } = useTheme();
  const savedUri = useSavedPhotoUri(photoId);
  const reconnectCount = useConnectionStore((connection) => connection.reconnectCount);
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);

  const url = getPhotoUrl(serverUrl, photoId, size);
  const attemptKey = `${url}#${reconnectCount}`;
  const savedSource = savedUri && { uri: savedUri };
  const isRemote = failedAttemptKey !== attemptKey && !(savedSource && size === 'small');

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
      style={[{ backgroundColor: colors.surfaceVariant }, style]}
      {...props}
    />
  );
}
