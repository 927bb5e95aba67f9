import { pathToOpen } from '@mens-social/core/activity/paths';
import { localDay } from '@mens-social/core/days';
import { createSignal } from '@/utils/signal';
import { logError } from './log';
import type { LocalNotification, PushChannel, PushPermission } from './push-channel';

/** A timer stands still while the computer sleeps, so the clock is read at least this often. */
const LOOK_EVERY_MS = 30_000;

const PERMISSIONS: Record<NotificationPermission, PushPermission> = {
  granted: 'granted',
  default: 'undecided',
  denied: 'denied',
};

const waiting = new Map<string, LocalNotification & { at: number }>();
const received = createSignal<[LocalNotification]>();
const unshown = createSignal<[LocalNotification]>();
let listeners = 0;
let nextLook: ReturnType<typeof setTimeout> | undefined;

/** Where the browser has no notifications there is nothing to ask for: toasts need no permission. */
const permission = (): PushPermission => ('Notification' in window ? PERMISSIONS[Notification.permission] : 'granted');

/** Phone browsers let only a service worker show a notification. A page on plain HTTP has none. */
const serviceWorker = async (): Promise<ServiceWorkerRegistration | undefined> =>
  navigator.serviceWorker?.getRegistration();

async function showInSystem(notification: LocalNotification): Promise<boolean> {
  if (window.Notification?.permission !== 'granted') return false;
  const worker = await serviceWorker();
  if (!worker?.active) return false;
  const { id, title, body } = notification;
  // The worker reads `data` on a tap: see public/notification-taps.js.
  await worker.showNotification(title, { body, tag: id, data: { notification, path: pathToOpen(notification) } });
  return true;
}

async function show(notification: LocalNotification): Promise<void> {
  const shown = await showInSystem(notification).catch((error: unknown) => logError('showing a notification', error));
  if (!shown) unshown.emit(notification);
  received.emit(notification);
}

function showWhatIsDue(): void {
  const now = Date.now();
  const due = [...waiting.values()].filter(({ at }) => at <= now);
  for (const { id } of due) waiting.delete(id);
  // After a sleep several may be due. Only the latest still helps, and only if it is today's.
  const latest = Math.max(...due.map(({ at }) => at));
  // Nobody listens in a tab that another has taken over from.
  if (due.length > 0 && listeners > 0 && localDay(latest) === localDay(now))
    for (const reminder of due.filter(({ at }) => at === latest)) void show(reminder);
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
    if (window.Notification?.permission !== 'granted') return;
    for (const shown of (await (await serviceWorker())?.getNotifications()) ?? []) shown.close();
  },

  onReceive(handler) {
    const stop = received.on(handler);
    listeners += 1;
    return () => {
      listeners -= 1;
      stop();
    };
  },

  onOpen(handler) {
    const onMessage = ({ data }: MessageEvent<{ tapped?: LocalNotification }>): void => {
      if (data.tapped) handler(data.tapped);
    };
    navigator.serviceWorker?.addEventListener('message', onMessage);
    return () => navigator.serviceWorker?.removeEventListener('message', onMessage);
  },

  onUnshown: unshown.on,
};
