import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Notice, PushChannel, PushPermission } from './push-channel';

const ANDROID_CHANNELS = { reminders: 'Daily reminders', activity: 'Groups and milestones' } as const;

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let channelsMade: Promise<unknown> | undefined;

/** Android needs a channel before it will ask for permission. */
async function makeChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await (channelsMade ??= Promise.all(
    Object.entries(ANDROID_CHANNELS).map(([id, name]) =>
      Notifications.setNotificationChannelAsync(id, { name, importance: Notifications.AndroidImportance.HIGH }),
    ),
  ));
}

/**
 * From version 13, Android reports "denied" before it has ever asked, so `canAskAgain` tells the two apart. It keeps
 * `granted` true when notifications are switched off in its settings, so `status` has the last word.
 */
function permissionOf({ status, granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undecided' : 'denied';
}

// The whole notice travels in `data`, because iOS hands a date trigger back as an interval.
const noticeOf = (request: Notifications.NotificationRequest): Notice =>
  JSON.parse(String(request.content.data?.notice)) as Notice;

export const push: PushChannel = {
  needsPermission: true,

  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async registerToken() {
    await makeChannels();
    const answer = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return permissionOf(answer) === 'granted' ? `local:${Platform.OS}` : null;
  },

  openSettings: () => Linking.openSettings(),

  async schedule(kind, time, message) {
    const notice: Notice = { ...message, kind, at: time && time.getTime() };
    await makeChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: notice.id,
      content: { title: notice.title, body: notice.body, sound: true, data: { notice: JSON.stringify(notice) } },
      trigger: time
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: 'reminders' }
        : { channelId: 'activity' },
    });
  },

  pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(noticeOf),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => handler(noticeOf(request)));
    return () => subscription.remove();
  },

  onOpen(handler) {
    let lastOpened: string | undefined;
    const open = (response: Notifications.NotificationResponse | null): void => {
      const request = response?.notification.request;
      // The tap that started the app can arrive both as the last response and as an event.
      if (!request || request.identifier === lastOpened) return;
      lastOpened = request.identifier;
      Notifications.clearLastNotificationResponse();
      handler(noticeOf(request));
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
