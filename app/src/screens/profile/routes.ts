import type { Screens } from '../../navigation/types';

export type ProfileRoutes = {
  Support: undefined;
};

export const profileScreens: Screens<ProfileRoutes> = {};

export { Screen as ProfileTab } from '../../components/Screen';
