import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../context/RuntimeContext';
import { useStyles } from '../../context/ThemeContext';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { Touchable } from '../Touchable';

/** The linked logo that the tile provider's terms require over every map. */
export function MapAttribution({ style }) {
  const { linkOpener, tileSource } = useAdapters();
  const { t } = useTranslation();
  const { showError } = useToast();
  const styles = useStyles(createStyles);
  if (!tileSource) return null;

  return (
    <Touchable
      role="link"
      aria-label={t('map.attribution')}
      onPress={() => linkOpener.openUrl(tileSource.websiteUrl).catch(showError)}
      style={[styles.link, style]}
    >
      <Image
        source={{ uri: tileSource.logoUri }}
        contentFit="contain"
        contentPosition="left"
        style={styles.logo}
      />
    </Touchable>
  );
}

const createStyles = ({ sizes }) =>
  StyleSheet.create({
    link: { height: sizes.touchTarget, justifyContent: 'flex-end' },
    logo: { width: 88, height: 28 },
  });
