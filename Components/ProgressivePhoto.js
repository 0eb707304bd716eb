import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Photo } from './Photo';

/** Draws `size` over the cached `previewSize`, which shows during the download and offline. */
export function ProgressivePhoto({ photoId, previewSize, size, label, style, ...photoProps }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="img" aria-label={label} style={style}>
      <Photo photoId={photoId} size={previewSize} style={styles.layer} {...photoProps} />
      <Photo
        photoId={photoId}
        size={size}
        hasPlaceholder={false}
        style={styles.layer}
        {...photoProps}
      />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    layer: { position: 'absolute', inset: 0, backgroundColor: colors.transparent },
  });
