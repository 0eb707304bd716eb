import { useForm } from 'react-hook-form';
import { Button } from '../../Components/Button';
import { FormScreen } from '../../Components/FormScreen';
import { TopBar } from '../../Components/TopBar';
import { useRuntime } from '../../context/RuntimeContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSessionStore } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { deleteAccount } from '../../services/api/account';
import { AccountIntro } from './AccountIntro';
import { PasswordField } from './PasswordField';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { catalogStore, client } = useRuntime();
  const { showToast } = useToast();
  const { user, endSession } = useSessionStore();

  const form = useForm({ defaultValues: { password: '' } });
  const submitForm = useFormSubmit(form, async ({ password }) => {
    await deleteAccount(client, password);
    catalogStore.getState().syncCatalog();
    showToast(t('account.deletion.done'));
    await endSession();
  });

  return (
    <FormScreen
      control={form.control}
      header={<TopBar title={t('account.deletion.title')} />}
      primaryButton={
        <Button
          icon="trash-can-outline"
          label={t('account.deletion.confirm')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <AccountIntro
        icon="alert-outline"
        title={t('account.deletion.warningTitle')}
        message={t('account.deletion.warning', { email: user?.email ?? '' })}
      />
      <PasswordField control={form.control} />
    </FormScreen>
  );
}
