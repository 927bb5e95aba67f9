// Stands in for expo-notifications: `jest.mock('expo-notifications', () => require('./support/notifications'))`.
// It follows the library's types and native sources. `notificationCentre` is the system's side, and outlives a relaunch.
import { Platform } from 'react-native';

const IOS_PENDING_LIMIT = 64;

const blank = () => ({
  permission: 'unasked',
  /** What he will answer when the system asks. */
  answer: 'granted',
  prompts: 0,
  channels: new Set(),
  pending: new Map(),
  mostPending: 0,
  cancelled: [],
  /** Everything that was ever shown, and what is still in the tray. */
  presented: [],
  tray: [],
  lastResponse: null,
  handler: null,
  receivedListeners: new Set(),
  responseListeners: new Set(),
});

const system = (globalThis.notificationCentre ??= blank());

const isOpen = () => system.receivedListeners.size > 0;
const dueTime = (request) => new Date(request.trigger.date).getTime();

async function present(request) {
  if (system.permission !== 'granted') return;
  if (Platform.OS === 'android' && !system.channels.has(request.trigger?.channelId))
    throw new Error(`No notification channel for ${request.identifier}`);
  const notification = { date: Date.now(), request };
  system.receivedListeners.forEach((listener) => listener(notification));
  if (isOpen() && !(await system.handler?.handleNotification(notification))?.shouldShowBanner) return;
  system.presented.push(request);
  system.tray.push(request);
}

export const notificationCentre = Object.assign(system, {
  reset: () => Object.assign(system, blank()),

  /** Shows whatever has fallen due by the current time. */
  async deliverDue() {
    const due = [...system.pending.values()].filter((request) => dueTime(request) <= Date.now());
    due.forEach((request) => system.pending.delete(request.identifier));
    for (const request of due.sort((a, b) => dueTime(a) - dueTime(b))) await present(request);
  },

  tap(request) {
    system.tray = system.tray.filter((shown) => shown !== request);
    const response = { actionIdentifier: DEFAULT_ACTION_IDENTIFIER, notification: { date: Date.now(), request } };
    system.lastResponse = response;
    system.responseListeners.forEach((listener) => listener(response));
  },
});

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const { AndroidImportance } = jest.requireActual('expo-notifications/build/NotificationChannelManager.types');
export const { SchedulableTriggerInputTypes } = jest.requireActual('expo-notifications/build/Notifications.types');

export async function getPermissionsAsync() {
  const { permission } = system;
  const unaskedStatus = Platform.OS === 'android' ? 'denied' : 'undetermined';
  return {
    status: permission === 'unasked' ? unaskedStatus : permission,
    granted: permission === 'granted',
    canAskAgain: permission !== 'denied',
    expires: 'never',
  };
}

export async function requestPermissionsAsync() {
  if (system.permission === 'unasked' && (Platform.OS === 'ios' || system.channels.size > 0)) {
    system.prompts += 1;
    system.permission = system.answer;
  }
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id, channel) {
  if (Platform.OS !== 'android') return null;
  system.channels.add(id);
  return { id, ...channel };
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  if (trigger !== null && !('type' in trigger || 'channelId' in trigger))
    throw new TypeError('The `trigger` object you provided is invalid.');
  const request = { identifier, content: JSON.parse(JSON.stringify(content)), trigger };
  if (trigger?.type !== SchedulableTriggerInputTypes.DATE) await present(request);
  else if (dueTime(request) <= Date.now()) {
    // Android drops a past date silently.
    if (Platform.OS === 'ios') throw new Error('Failed to schedule notification: time interval must be greater than 0');
  } else if (Platform.OS === 'android' || system.pending.has(identifier) || system.pending.size < IOS_PENDING_LIMIT) {
    system.pending.set(identifier, request);
    system.mostPending = Math.max(system.mostPending, system.pending.size);
  }
  return identifier;
}

export async function getAllScheduledNotificationsAsync() {
  return [...system.pending.values()].map((request) => ({
    ...request,
    trigger:
      Platform.OS === 'ios'
        ? { type: 'timeInterval', repeats: false, seconds: (dueTime(request) - Date.now()) / 1000 }
        : { type: 'date', repeats: false, value: dueTime(request) },
  }));
}

export async function cancelScheduledNotificationAsync(identifier) {
  system.cancelled.push(identifier);
  system.pending.delete(identifier);
}

export async function cancelAllScheduledNotificationsAsync() {
  system.cancelled.push(...system.pending.keys());
  system.pending.clear();
}

export async function dismissAllNotificationsAsync() {
  system.tray = [];
}

export function setNotificationHandler(handler) {
  system.handler = handler;
}

function subscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const addNotificationReceivedListener = (listener) => subscribe(system.receivedListeners, listener);
export const addNotificationResponseReceivedListener = (listener) => subscribe(system.responseListeners, listener);
export const getLastNotificationResponse = () => system.lastResponse;

export function clearLastNotificationResponse() {
  system.lastResponse = null;
}
