import type { Screens } from '../../navigation/types';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type AuthRoutes = {
  Welcome: undefined;
  ForgotPassword: { email: string };
  /** `notice` is the server's answer to a request for a code. */
  ResetPassword: { email: string; notice?: string };
};

export const authScreens: Screens<AuthRoutes> = {
  Welcome: WelcomeScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};
