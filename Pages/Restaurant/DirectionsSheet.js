import { Platform } from 'react-native';
import { ActionSheet } from '../../Components/ActionSheet';
import { Icon } from '../../Components/Icon';
import { useAdapters } from '../../context/RuntimeContext';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { listDirectionLinks } from '../../utils/directions';

const PROVIDER_TILES = {
  yandex: { icon: 'map-marker', tone: 'primary' },
  google: { icon: 'google-maps', tone: 'info' },
};

export function DirectionsSheet({ destination, isOpen, onClose }) {
  const { t } = useTranslation();
  const { linkOpener } = useAdapters();
  const { showError } = useToast();

  // A rejection is the only reliable sign that the map app is not installed.
  const openRoute = ({ appUrl, webUrl }) =>
    linkOpener
      .openUrl(appUrl)
      .catch(() => linkOpener.openUrl(webUrl))
      .catch(() => showError({ code: 'no_app' }));

  return (
    <ActionSheet
      title={t('restaurant.directions.title')}
      isOpen={isOpen}
      onClose={onClose}
      actions={listDirectionLinks(destination, Platform.OS).map((link) => ({
        ...PROVIDER_TILES[link.provider],
        title: t(`restaurant.directions.${link.provider}`),
        trailing: <Icon name="open-in-new" size={20} color="textSecondary" />,
        onPress: () => openRoute(link),
      }))}
    />
  );
}
