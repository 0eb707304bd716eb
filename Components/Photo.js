import { Image } from 'expo-image';
import { durations } from '../constants/animations';
import { useRuntime } from '../context/RuntimeContext';
import { useTheme } from '../context/ThemeContext';
import { getPhotoUrl } from '../services/api/photos';

/** An uploaded photo, cached on disk. `size` is `small` in rows and `medium` on cards. */
export function Photo({ photoId, size, style, ...props }) {
  const { serverUrl } = useRuntime();
  const { colors } = useTheme();
  return (
    <Image
      source={{ uri: getPhotoUrl(serverUrl, photoId, size) }}
      recyclingKey={photoId}
      cachePolicy="memory-disk"
      transition={durations.short}
      style={[{ backgroundColor: colors.surfaceVariant }, style]}
      {...props}
    />
  );
}
