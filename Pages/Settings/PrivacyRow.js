import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../Components/ListRow';
import { useTranslation } from '../../hooks/useTranslation';

export function PrivacyRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="shield-check-outline"
      tone="success"
      title={t('privacy.title')}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
