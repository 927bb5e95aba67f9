import type { GroupsRoutes, Screens } from '@/routes/types';
import { BlockedScreen } from './BlockedScreen';
import { GroupDetailsScreen } from './GroupDetailsScreen';
import { CreateGroupScreen, GoAgainScreen } from './GroupForms';
import { GroupInfoScreen } from './GroupInfoScreen';
import { GroupSettingsScreen } from './GroupSettingsScreen';
import { GroupHabitScreen, SuggestHabitScreen } from './HabitForms';
import { HandOverScreen } from './HandOverScreen';
import { JoinGroupScreen } from './JoinGroupScreen';
import { MemberScreen } from './ranking/MemberScreen';
import { RankingScreen } from './ranking/RankingScreen';
import { ReportScreen } from './ReportScreen';

export const groupsScreens: Screens<GroupsRoutes> = {
  CreateGroup: () => CreateGroupScreen,
  JoinGroup: () => JoinGroupScreen,
  GroupInfo: () => GroupInfoScreen,
  GroupSettings: () => GroupSettingsScreen,
  GroupDetails: () => GroupDetailsScreen,
  GroupHabit: () => GroupHabitScreen,
  SuggestHabit: () => SuggestHabitScreen,
  HandOver: () => HandOverScreen,
  Ranking: () => RankingScreen,
  Member: () => MemberScreen,
  GoAgain: () => GoAgainScreen,
  Report: () => ReportScreen,
  Blocked: () => BlockedScreen,
};

export { GroupsScreen as GroupsTab } from './GroupsScreen';
