import type { Screens } from '../../navigation/types';

export type GroupsRoutes = {
  CreateGroup: undefined;
  JoinGroup: { code?: string } | undefined;
  GroupInfo: { groupId: string };
  GroupSettings: { groupId: string };
  Ranking: { groupId: string };
  Blocked: undefined;
};

export const groupsScreens: Screens<GroupsRoutes> = {};

export { Screen as GroupsTab } from '../../components/Screen';
