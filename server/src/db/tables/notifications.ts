import type { ActivityKind, ActivitySource } from '@mens-social/core/activity-kinds';

/** It holds ids and no member's words: what it says is read from its source each time. */
export interface ActivityRow extends Required<ActivitySource> {
  userId: string;
  key: string;
  /** New whenever the item gathers another event, so that marking what he saw as read leaves what he did not. */
  id: string;
  kind: ActivityKind;
  unread: number;
  readAt: number | null;
  createdAt: number;
}

export interface NotificationTables {
  activity: ActivityRow;
  /** The inbox: items that wait to be announced. A row goes when a phone acknowledges it. */
  announcements: { id: string; userId: string; key: string; createdAt: number };
  /** What has been announced, and when the same may be again. */
  notificationLog: { userId: string; kind: ActivityKind; key: string; sentAt: number; repeatsAt: number | null };
}
