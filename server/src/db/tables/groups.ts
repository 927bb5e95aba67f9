import type { Day } from '@mens-social/core/days';
import type { ScheduledHabit } from '@mens-social/core/groups/schedule';
import type { Policy, Role, Suggestion } from '@mens-social/core/groups/schemas';
import type { Generated } from 'kysely';

export interface GroupRow {
  id: string;
  name: string;
  description: string;
  creatorId: string | null;
  startDate: Day;
  endDate: Day | null;
  policy: Policy;
  inviteCode: string | null;
  /** `StoredHabit[]` as JSON: few, always read with their group, and changed under its lock. */
  habits: string;
  createdAt: number;
  /** Set where the ranking was final before a member changed timezone, after which the clock alone cannot tell. */
  frozenAt: number | null;
  /** Set once the final result has been told and counted. */
  closedAt: number | null;
  /** The group that "Go again" started from this one. */
  rematchId: string | null;
  /** A deleted group has no members or code, and its row goes once its check-ins have been purged. */
  deletedAt: number | null;
}

export interface StoredHabit {
  id: string;
  name: string;
  points: number;
  retiredAt?: number;
  weekdays?: number[];
  perWeek?: number;
  earlier?: ScheduledHabit['earlier'];
  /** As the leader typed it. */
  reading?: string;
  /** New whenever the reading becomes another one, which then starts from its beginning. */
  readingId?: string;
}

export interface MembershipRow {
  groupId: string;
  userId: string;
  role: Role;
  state: 'pending' | 'active' | 'left' | 'removed';
  /** 1 from his removal until an admin lets him back in. */
  barred: number;
  /** 1 while he is active, and for good if he leaves on the end date or later. */
  ranked: number;
  /** Totals of his check-ins within the challenge, kept in the transaction that changes them. */
  points: number;
  days: number;
  lastCheckInDate: Day | null;
  joinedAt: number;
  /** When an admin last turned down his request. */
  declinedAt: number | null;
  toldOfEndAt: number | null;
}

export interface NoticeRow {
  id: string;
  groupId: string;
  authorId: string;
  text: string;
  createdAt: number;
}

export interface GroupTables {
  groups: GroupRow & { revision: Generated<number>; previousRevision: Generated<number> };
  memberships: MembershipRow;
  /** At most one for each group. */
  notices: NoticeRow;
  /** Men asked into a group by "Go again", who need no approval. */
  invitations: { groupId: string; userId: string };
  /** What a deleted account leaves in a result. `joinedAt` only keeps its side of a tie. */
  formerPlaces: { id: string; groupId: string; points: number; days: number; joinedAt: number };
  /** A day that still counts in a result, though its check-in is gone. `userId` is a member's or a former place's. */
  keptDays: { groupId: string; date: Day; userId: string; habits: string; points: number };
  readings: {
    groupId: string;
    date: Day;
    /** References, as JSON. */
    passages: string;
    readingId: string;
    /** How much of that reading is done after this day: verses of a spread, or lines of a list. */
    reached: number;
  };
  recaps: {
    groupId: string;
    /** The group's revision when it was counted; null once the result is final, after which the count stands. */
    revision: number | null;
    /** `{ habits: { id, count }[] }` as JSON. */
    totals: string;
    /** The ids of the most sharpened check-ins that have a photo, as JSON. */
    pictured: string;
  };
  /** `timesKept` is out of `timesToKeep`. */
  recapFigures: { groupId: string; userId: string; longestRun: number; sharpensGiven: number; timesKept: number };
  suggestions: {
    id: string;
    groupId: string;
    userId: string;
    name: string;
    points: number;
    /** Its `weekdays`, `perWeek` and `reading`, as JSON. */
    details: string;
    state: Suggestion['state'];
    createdAt: number;
  };
}
