import type { Day } from '@mens-social/core/days';
import type { ReportTarget } from '@mens-social/core/moderation/schemas';
import type { Excerpt } from '@mens-social/core/scripture/schemas';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

export type AuthRoutes = {
  Welcome: { mode?: 'in' | 'up' } | undefined;
  ForgotPassword: { email: string };
  /** `notice` is the server's answer to a request for a code. */
  ResetPassword: { email: string; notice?: string };
};

export type ReadingRoutes = {
  History: undefined;
  /** `reference` opens that passage, whatever the day has been given since. */
  ReadingDay: { date: Day; reference?: string };
  Chapter: { reference: string };
  /** A group's reading for one day. */
  Portion: { groupId: string; date: Day };
  ChapterPicker: { book?: string } | undefined;
  ReadingPlan: { groupId: string };
  Translation: { date?: Day; reference?: string } | undefined;
  /** `shown` is the wording that he was looking at. No address holds it. */
  ShareVerse: { reference: string; date?: Day; shown?: Excerpt };
  KeptVerses: undefined;
  ByHeart: { reference: string };
};

export type NotebookRoutes = {
  NoteEditor: { noteId?: string; verseDate?: Day; verseReference?: string } | undefined;
  NoteAnswer: { noteId: string };
  NotebookBook: undefined;
  NotebookLock: undefined;
  Tags: undefined;
  TagEditor: { tagKey: string; name: string };
};

export type HabitsRoutes = {
  HabitDetail: { habitId: string };
  HabitForm: { habitId?: string } | undefined;
};

export type GroupsRoutes = {
  CreateGroup: undefined;
  /** `accepted`: he agreed to join before he signed up. No address can say so. */
  JoinGroup: { code?: string; accepted?: boolean } | undefined;
  GroupInfo: { groupId: string };
  GroupSettings: { groupId: string };
  GroupDetails: { groupId: string };
  GroupHabit: { groupId: string; habitId?: string };
  SuggestHabit: { groupId: string };
  HandOver: { groupId: string };
  Ranking: { groupId: string; show?: 'whole' | 'week' | 'quiet' };
  Member: { groupId: string; userId: string };
  GoAgain: { groupId: string };
  Report: { type: ReportTarget; id: string; authorName: string };
  Blocked: undefined;
};

export type FeedRoutes = {
  GroupFeed: { groupId: string };
  /** `commentId` opens the thread at that comment. */
  Thread: { checkInId: string; commentId?: string };
  Notice: { groupId: string };
  NoticeForm: { groupId: string };
  Prayers: { groupId: string };
  PrayerAnswer: { checkInId: string };
  /** With no group, the sheet covers every one that waits for him. */
  CheckIn: { groupId?: string; date?: Day; tick?: string } | undefined;
};

export type ActivityRoutes = { Activity: undefined };

export type ProfileRoutes = {
  ChangeName: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  Support: undefined;
  DeleteAccount: undefined;
};

export type TabRoutes = Record<'Today' | 'Notebook' | 'Habits' | 'Groups' | 'Profile', undefined>;

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined; NotFound: undefined } & AuthRoutes &
  ReadingRoutes &
  NotebookRoutes &
  HabitsRoutes &
  GroupsRoutes &
  FeedRoutes &
  ActivityRoutes &
  ProfileRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;

/** An area's screens, by route name. Each is behind a function, so that its module runs only when it is first shown. */
export type Screens<Routes> = { [Name in keyof Routes & keyof RootRoutes]: () => ComponentType<ScreenProps<Name>> };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merging is how `useNavigation` gets its types
    interface RootParamList extends RootRoutes {}
  }
}
