import type { ProfileRoutes, Screens } from '@/routes/types';
import { ChangeEmailScreen } from './ChangeEmailScreen';
import { ChangeNameScreen } from './ChangeNameScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SupportScreen } from './SupportScreen';

export const profileScreens: Screens<ProfileRoutes> = {
  ChangeName: () => ChangeNameScreen,
  ChangeEmail: () => ChangeEmailScreen,
  ChangePassword: () => ChangePasswordScreen,
  Support: () => SupportScreen,
  DeleteAccount: () => DeleteAccountScreen,
};

export { ProfileScreen as ProfileTab } from './ProfileScreen';
