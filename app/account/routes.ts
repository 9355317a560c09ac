import type { StackRoute } from '../navigation/stackRoute';
import { CreateAccountScreen } from './CreateAccountScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const SIGNED_OUT_ROUTES: StackRoute[] = [
  { name: 'Welcome', getComponent: () => WelcomeScreen },
  { name: 'CreateAccount', getComponent: () => CreateAccountScreen },
  { name: 'ForgotPassword', getComponent: () => ForgotPasswordScreen },
  { name: 'ResetPassword', getComponent: () => ResetPasswordScreen },
];
