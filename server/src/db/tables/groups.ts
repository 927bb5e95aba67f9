import type { Day } from '@mens-social/core/days';
import type { Policy, Role, Suggestion } from '@mens-social/core/groups';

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
  /** A deleted group has no members or code, and its row goes once its check-ins have been purged. */
  deletedAt: number | null;
}

export interface StoredHabit {
  id: string;
  name: string;
  points: number;
  retiredAt?: number;
}

export interface MembershipRow {
  groupId: string;
  userId: string;
  role: Role;
  state: 'pending' | 'active' | 'left' | 'removed';
  /** 1 from his removal until an admin lets him back in. */
  barred: number;
  /** 1 while he is active, and for good if he leaves after the ranking is frozen. */
  ranked: number;
  /** Totals of his check-ins within the challenge, kept in the transaction that changes them. */
  points: number;
  days: number;
  lastCheckInDate: Day | null;
  joinedAt: number;
}

export interface GroupTables {
  groups: GroupRow;
  memberships: MembershipRow;
  suggestions: {
    id: string;
    groupId: string;
    userId: string;
    name: string;
    points: number;
    state: Suggestion['state'];
    createdAt: number;
  };
}
