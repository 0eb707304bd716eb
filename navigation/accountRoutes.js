import { MailedCodeScreen } from '../Pages/Account/MailedCodeScreen';
import { SignInScreen } from '../Pages/Account/SignInScreen';

export const accountRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'Register', component: MailedCodeScreen, initialParams: { purpose: 'register' } },
  { name: 'ResetPassword', component: MailedCodeScreen, initialParams: { purpose: 'reset' } },
];
