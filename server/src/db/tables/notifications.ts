import type { ActivityKind, ActivitySource } from '@mens-social/core/activity/kinds';
import type { ReminderKind } from '@mens-social/core/reminders/plan';
import type { Generated } from 'kysely';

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

export type EmailLogKind = `email:${ReminderKind | 'last_reminder' | 'activity'}`;

/** An address that he has confirmed, and how far his emails have got. */
interface MailboxRow {
  userId: string;
  email: string;
  /** In every email's link. It can do nothing but turn them off. */
  unsubscribeKey: string;
  /** The next moment at which a reminder could fall. Null while email is off. */
  remindersDueAt: number | null;
  /** No Activity is mailed before this. */
  activityDueAt: number;
  /** Items up to this time have been mailed or passed over. */
  activityMailedUpTo: number;
  /** Nothing is tried before this, after the mail server refused an email. */
  retryAt: number;
  /** When he last used the app, as of his last reminder. */
  lastSeenAt: number;
}

export interface NotificationTables {
  /** `silent` is 1 for an item that is listed, but never notified or mailed. */
  activity: ActivityRow & { silent: Generated<number> };
  mailboxes: MailboxRow;
  /** Notifications that wait to be shown. A row goes when a phone acknowledges it. */
  announcements: { id: string; userId: string; key: string; createdAt: number };
  /** Which notifications were sent, and when the same one may be sent again. */
  notificationLog: {
    userId: string;
    kind: ActivityKind | EmailLogKind;
    key: string;
    sentAt: number;
    repeatsAt: number | null;
  };
}
