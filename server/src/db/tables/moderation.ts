import type { ReportTarget } from '@mens-social/core/moderation/schemas';

export interface ReportRow {
  id: string;
  reporterId: string;
  /** The member whose conduct is reported; null for a comment whose author had already gone. */
  subjectId: string | null;
  targetType: ReportTarget;
  targetId: string;
  /** The words as they were, which an edit cannot hide. Erased when the report is answered. */
  excerpt: string;
  /** The photo as it was, which is kept until the report is answered or its group or owner is deleted. */
  photoKey: string | null;
  groupId: string | null;
  /** When to tell the operator; null once he has been told. */
  mailDueAt: number | null;
  reason: string | null;
  state: 'open' | 'dismissed' | 'removed';
  createdAt: number;
}

export interface ModerationTables {
  blocks: { userId: string; blockedId: string; createdAt: number };
  reports: ReportRow;
}
