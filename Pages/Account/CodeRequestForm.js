import { useForm } from 'react-hook-form';
import { Button } from '../../Components/Button';
import { FormScreen } from '../../Components/FormScreen';
import { TopBar } from '../../Components/TopBar';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useTranslation } from '../../hooks/useTranslation';
import { AccountIntro } from './AccountIntro';
import { EmailField } from './EmailField';

const ICON_BY_PURPOSE = { register: 'account-plus-outline', reset: 'lock-reset' };

export function CodeRequestForm({ purpose, email, onSend }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email } });
  const submitForm = useFormSubmit(form, (values) => onSend(values.email.trim()));

  return (
    <FormScreen
      control={form.control}
      header={<TopBar title={t(`account.${purpose}.title`)} />}
      primaryButton={
        <Button
          label={t('account.code.send')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <AccountIntro
        icon={ICON_BY_PURPOSE[purpose]}
        title={t('account.code.requestTitle')}
        message={t(`account.${purpose}.requestMessage`)}
      />
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={submitForm} />
    </FormScreen>
  );
}
