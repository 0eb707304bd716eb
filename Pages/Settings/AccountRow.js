import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../Components/ListRow';
import { HOME_ROUTE_BY_ROLE } from '../../constants/routes';
import { useSessionStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';

/** Opens sign-in or, with a valid session, the area of the user's role. */
export function AccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSessionStore((session) => (session.isExpired ? null : session.user));

  return (
    <ListRow
      icon="storefront-outline"
      title={t(`account.entry.${user?.role ?? 'signedOut'}`)}
      subtitle={user?.email ?? t('account.entry.hint')}
      onPress={() => navigation.navigate(user ? HOME_ROUTE_BY_ROLE[user.role] : 'SignIn')}
    />
  );
}
