import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSessionStore } from '../hooks/useStores';
import { useToast } from '../hooks/useToast';
import { useTranslation } from '../hooks/useTranslation';
import { ActionSheet } from './ActionSheet';
import { IconButton } from './IconButton';

/** An action of BrandHeader: sign-out and, for a manager, account deletion. */
export function AccountButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();
  const { user, signOut } = useSessionStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="account-circle-outline"
        size={28}
        color="onPrimary"
        label={t('account.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        title={user?.email}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {
            title: t('account.signOut'),
            icon: 'logout',
            tone: 'neutral',
            onPress: () => signOut().catch(showError),
          },
          user?.role === 'manager' && {
            title: t('account.deletion.title'),
            icon: 'account-remove-outline',
            onPress: () => navigation.navigate('DeleteAccount'),
          },
        ]}
      />
    </>
  );
}
