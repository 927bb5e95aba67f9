import type { ActivityKind, ActivitySource } from '@mens-social/core/activity/kinds';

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
  /** Notifications that wait to be shown. A row goes when a phone acknowledges it. */
  announcements: { id: string; userId: string; key: string; createdAt: number };
  /** Which notifications were sent, and when the same one may be sent again. */
  notificationLog: { userId: string; kind: ActivityKind; key: string; sentAt: number; repeatsAt: number | null };
}
