import { memberScreens } from './member-screens';

/** Only a browser has anything to load. */
export const loadMemberScreens = async (): Promise<unknown> => undefined;

/** The screens of a signed-in member. */
export const useMemberScreens = (_needed: boolean): typeof memberScreens | undefined => memberScreens;
