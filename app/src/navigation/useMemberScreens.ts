import { memberScreens } from './member-screens';

/** The screens of a signed-in member. Only a browser has to wait for them. */
export const useMemberScreens = (_needed: boolean): typeof memberScreens | undefined => memberScreens;
