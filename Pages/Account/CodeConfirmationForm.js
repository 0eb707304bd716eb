import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Button } from '../../Components/Button';
import { FormScreen } from '../../Components/FormScreen';
import { FormTextField } from '../../Components/FormTextField';
import { Row } from '../../Components/Row';
import { TopBar } from '../../Components/TopBar';
import { useRuntime } from '../../context/RuntimeContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSessionStore } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { useTranslation } from '../../hooks/useTranslation';
import { confirmCode } from '../../services/api/account';
import { checkCode, normalizeCode } from '../../utils/credentials';
import { AccountIntro } from './AccountIntro';
import { PasswordField } from './PasswordField';

export function CodeConfirmationForm({ purpose, email, onResend, onChangeEmail }) {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { showToast, showError } = useToast();
  const startSession = useSessionStore((session) => session.startSession);

  const form = useForm({ defaultValues: { code: '', password: '' } });
  const submitForm = useFormSubmit(form, async ({ code, password }) => {
    const confirmation = { email, code: normalizeCode(code), password };
    try {
      await startSession(await confirmCode(client, purpose, confirmation));
    } catch (error) {
      if (!error.fieldErrors?.some(({ field }) => field === 'code')) throw error;
      form.setError('code', { message: t('account.code.rejected') });
    }
  });

  const resend = useMutation({
    mutationFn: onResend,
    onSuccess() {
      form.resetField('code');
      showToast(t('account.code.resent'));
    },
    onError: showError,
  });

  return (
    <FormScreen
      control={form.control}
      header={<TopBar title={t(`account.${purpose}.title`)} />}
      primaryButton={
        <Button
          label={t(`account.${purpose}.confirm`)}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <AccountIntro
        icon="email-check-outline"
        title={t('account.code.sentTitle')}
        message={t(`account.${purpose}.sentMessage`, { email })}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={t('account.code.label')}
        hint={t('account.code.hint')}
        rule={checkCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} isNew onSubmitEditing={submitForm} />
      <Row justify="space-between" wrap>
        <Button
          variant="text"
          label={t('account.code.resend')}
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
        <Button variant="text" label={t('account.code.changeEmail')} onPress={onChangeEmail} />
      </Row>
    </FormScreen>
  );
}
