import { Screen } from '../../components/Screen';
import type { Screens } from '../../navigation/types';

export type AuthRoutes = {
  Welcome: undefined;
};

export const authScreens: Screens<AuthRoutes> = { Welcome: () => Screen({}) };
