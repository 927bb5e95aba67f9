export interface PushMessage {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  groupId?: string | null;
  checkInId?: string | null;
}

export interface LocalNotification extends PushMessage {
  /** A kind of reminder or of Activity, which may be newer than this app. */
  kind: string;
  /** When it is due, or null if it was shown at once. */
  at: number | null;
}

export type PushPermission = 'granted' | 'undecided' | 'denied';

/** The app's one way to notify. There is no push vendor: every notification is raised by the device itself. */
export interface PushChannel {
  /** False where a notification can still be shown inside the app without permission. */
  readonly needsPermission: boolean;
  permission(): Promise<PushPermission>;
  /** Asks for permission. The token names the local channel, and is null if he refuses. */
  registerToken(): Promise<string | null>;
  /** Absent where the system has no settings page to open. */
  openSettings?(): Promise<void>;
  /** Shows a notification at `time`, which must be in the future, or at once if it is null. */
  schedule(kind: string, time: Date | null, message: PushMessage): Promise<void>;
  pending(): Promise<LocalNotification[]>;
  cancel(id: string): Promise<void>;
  /** Removes whatever is pending, showing, or tapped but not yet opened. */
  clear(): Promise<void>;
  /** Hears of notifications that are shown while the app is open. Answers a function that stops listening. */
  onReceive(handler: (notification: LocalNotification) => void): () => void;
  /** Hears of each tap once, including the one that started the app. Answers a function that stops listening. */
  onOpen(handler: (notification: LocalNotification) => void): () => void;
  /** Hears of notifications that a browser would not show, so that the app can. */
  onUnshown?(handler: (notification: LocalNotification) => void): () => void;
}
