import { useState } from 'react';
import { FormTextField } from '../../Components/FormTextField';
import { IconButton } from '../../Components/IconButton';
import limits from '../../constants/limits.json';
import { useTranslation } from '../../hooks/useTranslation';
import { checkCurrentPassword, checkNewPassword } from '../../utils/credentials';
import { describeViolation } from '../../utils/errorMessages';

/** With `isNew`, the field checks the length and invites the password manager to suggest one. */
export function PasswordField({ isNew = false, ...props }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      name="password"
      label={t(isNew ? 'account.newPassword' : 'account.password')}
      hint={isNew && describeViolation(t, { code: 'too_short', limit: limits.passwordMinLength })}
      rule={isNew ? checkNewPassword : checkCurrentPassword}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="textSecondary"
          label={t(isRevealed ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
