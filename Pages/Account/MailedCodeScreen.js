import { useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../hooks/useTranslation';
import { requestCode } from '../../services/api/account';
import { CodeConfirmationForm } from './CodeConfirmationForm';
import { CodeRequestForm } from './CodeRequestForm';

/** Registration or password reset, by the param `purpose`: an e-mail, then a code and a password. */
export function MailedCodeScreen({ route }) {
  const { language } = useTranslation();
  const { client } = useRuntime();
  const { purpose } = route.params;
  const [email, setEmail] = useState(route.params.email);
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(recipient) {
    await requestCode(client, purpose, { email: recipient, language });
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (!isCodeSent) return <CodeRequestForm purpose={purpose} email={email} onSend={sendCode} />;
  return (
    <CodeConfirmationForm
      purpose={purpose}
      email={email}
      onResend={() => sendCode(email)}
      onChangeEmail={() => setIsCodeSent(false)}
    />
  );
}
