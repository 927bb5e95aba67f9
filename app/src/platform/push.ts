import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { LocalNotification, PushChannel, PushPermission } from './push-channel';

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

// The whole notification travels in `data`, because iOS hands a date trigger back as an interval.
const notificationOf = (request: Notifications.NotificationRequest): LocalNotification =>
  JSON.parse(String(request.content.data?.notice)) as LocalNotification;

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
    const notification: LocalNotification = { ...message, kind, at: time && time.getTime() };
    await makeChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: {
        title: notification.title,
        body: notification.body,
        sound: true,
        data: { notice: JSON.stringify(notification) },
      },
      trigger: time
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: 'reminders' }
        : { channelId: 'activity' },
    });
  },

  pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(notificationOf),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
      handler(notificationOf(request)),
    );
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
      handler(notificationOf(request));
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
