import type { Screens } from '../../navigation/types';
import { ChangeEmailScreen } from './ChangeEmailScreen';
import { ChangeNameScreen } from './ChangeNameScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SupportScreen } from './SupportScreen';

export type ProfileRoutes = {
  ChangeName: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  Support: undefined;
  DeleteAccount: undefined;
};

export const profileScreens: Screens<ProfileRoutes> = {
  ChangeName: ChangeNameScreen,
  ChangeEmail: ChangeEmailScreen,
  ChangePassword: ChangePasswordScreen,
  Support: SupportScreen,
  DeleteAccount: DeleteAccountScreen,
};

export { ProfileScreen as ProfileTab } from './ProfileScreen';
