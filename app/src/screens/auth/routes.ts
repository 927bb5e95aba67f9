import type { AuthRoutes, Screens } from '@/routes/types';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { WelcomeOrInvited } from './InvitedScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';

export const authScreens: Screens<AuthRoutes> = {
  Welcome: () => WelcomeOrInvited,
  ForgotPassword: () => ForgotPasswordScreen,
  ResetPassword: () => ResetPasswordScreen,
};
