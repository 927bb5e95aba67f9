import { createSignal } from '@/utils/signal';
import type { LocalNotification, PushChannel, PushPermission } from './push-channel';

/** A timer stands still while the computer sleeps, so the clock is read at least this often. */
const LOOK_EVERY_MS = 30_000;

const PERMISSIONS: Record<NotificationPermission, PushPermission> = {
  granted: 'granted',
  default: 'undecided',
  denied: 'denied',
};

const waiting = new Map<string, LocalNotification & { at: number }>();
const showing = new Set<Notification>();
const received = createSignal<[LocalNotification]>();
const opened = createSignal<[LocalNotification]>();
const unshown = createSignal<[LocalNotification]>();
let listeners = 0;
let nextLook: ReturnType<typeof setTimeout> | undefined;

/** Where the browser has no notifications there is nothing to ask for: toasts need no permission. */
const permission = (): PushPermission => ('Notification' in window ? PERMISSIONS[Notification.permission] : 'granted');

function showInSystem(notification: LocalNotification): boolean {
  if (window.Notification?.permission !== 'granted') return false;
  try {
    const shown = new Notification(notification.title, { body: notification.body, tag: notification.id });
    showing.add(shown);
    shown.onclose = () => showing.delete(shown);
    shown.onclick = () => {
      window.focus();
      shown.close();
      opened.emit(notification);
    };
    return true;
  } catch {
    // Phone browsers allow only a service worker to construct one.
    return false;
  }
}

function show(notification: LocalNotification): void {
  if (!showInSystem(notification)) unshown.emit(notification);
  received.emit(notification);
}

function showWhatIsDue(): void {
  const now = Date.now();
  for (const notification of [...waiting.values()].filter(({ at }) => at <= now)) {
    waiting.delete(notification.id);
    // Nobody listens in a tab that another has taken over from, and yesterday's reminder helps no one.
    if (listeners > 0 && new Date(notification.at).toDateString() === new Date(now).toDateString()) show(notification);
  }
  clearTimeout(nextLook);
  if (waiting.size === 0) return;
  nextLook = setTimeout(showWhatIsDue, Math.min(LOOK_EVERY_MS, ...[...waiting.values()].map(({ at }) => at - now)));
}

/** Reminders last as long as the tab does; the next visit schedules them again. */
export const push: PushChannel = {
  needsPermission: false,

  permission: async () => permission(),

  async registerToken() {
    await window.Notification?.requestPermission();
    return permission() === 'granted' ? 'local:web' : null;
  },

  async schedule(kind, time, message) {
    if (!time) return show({ ...message, kind, at: null });
    waiting.set(message.id, { ...message, kind, at: time.getTime() });
    showWhatIsDue();
  },

  pending: async () => [...waiting.values()],

  cancel: async (id) => void waiting.delete(id),

  async clear() {
    waiting.clear();
    showing.forEach((shown) => shown.close());
    showing.clear();
  },

  onReceive(handler) {
    const stop = received.on(handler);
    listeners += 1;
    return () => {
      listeners -= 1;
      stop();
    };
  },

  onOpen: opened.on,

  onUnshown: unshown.on,
};
