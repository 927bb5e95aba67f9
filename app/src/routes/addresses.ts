import type { RootRoutes, TabRoutes } from './types';

type Routes = Omit<RootRoutes, 'Tabs'> & TabRoutes;

export type ScreenName = keyof Routes;

type Needed<Params> = { [Key in keyof Params]-?: undefined extends Params[Key] ? never : Key }[keyof Params] & string;

/** Any path that has `:name` for each of the names. */
type Naming<Names> = (Names extends string ? (path: `${string}:${Names}${string}`) => void : never) extends (
  path: infer All,
) => void
  ? All & string
  : never;

/** For a screen that needs something no address may hold. A reload opens the screen beneath it. */
interface Passing {
  passing: string;
}

/**
 * Every screen's address under `/app/`. `:name` is a parameter that it needs, and `?one&two` lists optional ones; no
 * other reaches the address. Browsers keep and sync their history, so name ids, days and passages, never a man's words.
 * Each shorter address within an address is a screen beneath it, which Back leads to after a reload.
 */
export const ADDRESSES: { [Name in ScreenName]: Naming<Needed<NonNullable<Routes[Name]>>> | Passing } = {
  Welcome: 'welcome',
  ForgotPassword: { passing: 'welcome/forgot-password' },
  ResetPassword: { passing: 'welcome/reset-password' },

  NotFound: 'today/not-found',

  Today: 'today',
  History: 'today/history',
  ReadingDay: 'today/history/:date?reference',
  Chapter: 'today/chapter/:reference',
  ChapterPicker: 'today/bible?book',
  Translation: 'today/translation?date&reference',
  ShareVerse: 'today/share/:reference?date',
  KeptVerses: 'today/kept',
  ByHeart: 'today/kept/:reference',

  Notebook: 'notebook',
  NoteEditor: 'notebook/entry?noteId&verseDate&verseReference',
  NoteAnswer: 'notebook/answer/:noteId',
  NotebookBook: 'notebook/book',
  NotebookLock: 'notebook/lock',
  Tags: 'notebook/tags',
  TagEditor: { passing: 'notebook/tags/edit' },

  Habits: 'habits',
  HabitDetail: 'habits/:habitId',
  HabitForm: 'habits/edit?habitId',

  Groups: 'groups',
  Activity: 'groups/activity',
  CreateGroup: 'groups/new',
  JoinGroup: 'groups/join?code',
  Thread: 'groups/check-ins/:checkInId?commentId',
  PrayerAnswer: 'groups/check-ins/:checkInId/answer',
  CheckIn: 'today/check-in?groupId&date',
  Report: { passing: 'groups/report' },
  GroupFeed: 'groups/:groupId',
  Notice: 'groups/:groupId/notice',
  NoticeForm: 'groups/:groupId/write-notice',
  Prayers: 'groups/:groupId/prayer',
  Ranking: 'groups/:groupId/ranking?show',
  Member: 'groups/:groupId/members/:userId',
  ReadingPlan: 'groups/:groupId/reading',
  Portion: 'groups/:groupId/reading/:date',
  GoAgain: 'groups/:groupId/go-again',
  GroupInfo: 'groups/:groupId/info',
  SuggestHabit: 'groups/:groupId/info/suggest',
  HandOver: 'groups/:groupId/hand-over',
  GroupSettings: 'groups/:groupId/settings',
  GroupDetails: 'groups/:groupId/settings/details',
  GroupHabit: 'groups/:groupId/settings/habit?habitId',

  Profile: 'profile',
  ChangeName: 'profile/name',
  ChangeEmail: 'profile/email',
  ChangePassword: 'profile/password',
  Blocked: 'profile/blocked',
  Support: 'profile/support',
  DeleteAccount: 'profile/delete',
};
