import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission, Reminder } from './notificationTypes';

const CHANNEL = 'due-dates';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission only once the app has a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Due dates',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function notificationPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'refused';
}

export async function askToNotify(): Promise<void> {
  await openChannel();
  await Notifications.requestPermissionsAsync();
}

/** Replaces every pending notification. They are local: no push service is involved. */
export async function scheduleOnly(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length) await openChannel();
  for (const { at, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  }
}

export const withdrawShown = (): Promise<void> => Notifications.dismissAllNotificationsAsync();
