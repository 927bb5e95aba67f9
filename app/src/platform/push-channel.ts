import type { NotificationKind } from '@mens-social/core/notifications';
import type { ReminderKind } from '@mens-social/core/reminders';

export type NoticeKind = ReminderKind | NotificationKind;

export interface NoticeMessage {
  /** Scheduling an id again replaces the earlier notice. */
  id: string;
  title: string;
  body: string;
  groupId?: string | null;
  checkInId?: string | null;
}

export interface Notice extends NoticeMessage {
  kind: NoticeKind;
  /** When it is due, or null if it was shown at once. */
  at: number | null;
}

export type PushPermission = 'granted' | 'undecided' | 'denied';

/** The app's one way to notify. There is no push vendor: every notice is raised by the device itself. */
export interface PushChannel {
  /** False where a notice can still be shown inside the app without permission. */
  readonly needsPermission: boolean;
  permission(): Promise<PushPermission>;
  /** Asks for permission. The token names the local channel, and is null if he refuses. */
  registerToken(): Promise<string | null>;
  /** Absent where the system has no settings page to open. */
  openSettings?(): Promise<void>;
  /** Shows a notice at `time`, which must be in the future, or at once if it is null. */
  schedule(kind: NoticeKind, time: Date | null, message: NoticeMessage): Promise<void>;
  pending(): Promise<Notice[]>;
  cancel(id: string): Promise<void>;
  /** Removes whatever is pending, showing, or tapped but not yet opened. */
  clear(): Promise<void>;
  /** Hears of notices that are shown while the app is open. Answers a function that stops listening. */
  onReceive(handler: (notice: Notice) => void): () => void;
  /** Hears of each tap once, including the one that started the app. Answers a function that stops listening. */
  onOpen(handler: (notice: Notice) => void): () => void;
  /** Hears of notices that a browser would not show, so that the app can. */
  onUnshown?(handler: (notice: Notice) => void): () => void;
}
