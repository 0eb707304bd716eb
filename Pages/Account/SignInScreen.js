import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../Components/Button';
import { FormScreen } from '../../Components/FormScreen';
import { ListRow } from '../../Components/ListRow';
import { TopBar } from '../../Components/TopBar';
import { useRuntime } from '../../context/RuntimeContext';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSessionStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { createSession } from '../../services/api/account';
import { AccountIntro } from './AccountIntro';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { useSignInExit } from './useSignInExit';

/** The param `isInterruption` marks a sign-in that a 401 opened above another screen. */
export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { user, startSession } = useSessionStore();
  const isInterruption = route.params?.isInterruption ?? false;
  const introKey = isInterruption ? 'account.expired' : 'account.welcome';

  useSignInExit();
  // A dialog that waits below this screen would otherwise take the back key.
  useAndroidBackButton(isInterruption, navigation.goBack);

  const form = useForm({ defaultValues: { email: user?.email ?? '', password: '' } });
  const submitForm = useFormSubmit(form, async ({ email, password }) => {
    await startSession(await createSession(client, { email: email.trim(), password }));
  });

  function openCodeScreen(routeName) {
    navigation.navigate(routeName, { email: form.getValues('email') });
  }

  return (
    <FormScreen
      control={form.control}
      header={<TopBar title={t('account.entry.signedOut')} isModal={isInterruption} />}
      primaryButton={
        <Button
          label={t('account.signIn')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <AccountIntro
        icon={isInterruption ? 'lock-clock' : 'storefront-outline'}
        title={t(`${introKey}.title`)}
        message={t(`${introKey}.message`)}
      />
      <EmailField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} onSubmitEditing={submitForm} />
      <Button
        variant="text"
        label={t('account.forgotPassword')}
        onPress={() => openCodeScreen('ResetPassword')}
        style={styles.resetLink}
      />
      {!isInterruption && (
        <ListRow
          icon="account-plus-outline"
          tone="success"
          title={t('account.register.title')}
          subtitle={t('account.register.invitation')}
          onPress={() => openCodeScreen('Register')}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ resetLink: { alignSelf: 'flex-end' } });
