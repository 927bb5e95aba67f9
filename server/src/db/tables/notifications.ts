import type { NotificationKind } from '@mens-social/core/notifications';

export interface NotificationTables {
  /** The inbox. A row goes when a phone acknowledges it. */
  notifications: {
    id: string;
    userId: string;
    actorId: string | null;
    kind: NotificationKind;
    title: string;
    body: string;
    groupId: string | null;
    checkInId: string | null;
    commentId: string | null;
    createdAt: number;
  };
  /** What has been sent, and when the same may be sent again: never, where `repeatsAt` is null. */
  notificationLog: { userId: string; kind: NotificationKind; key: string; sentAt: number; repeatsAt: number | null };
}
