import { FormTextField } from '../../Components/FormTextField';
import { useTranslation } from '../../hooks/useTranslation';
import { checkEmail } from '../../utils/credentials';

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('account.email')}
      rule={checkEmail}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      {...props}
    />
  );
}
