// A browser cannot schedule a notification, so reminders appear only while the app is open in a tab.
import { MINUTE_MS } from '@library/domain/limits';
import type { NotificationPermission, Reminder } from './notificationTypes';

const PERMISSIONS = { granted: 'granted', default: 'unasked', denied: 'refused' } as const;
let timer: ReturnType<typeof setInterval> | undefined;

export async function notificationPermission(): Promise<NotificationPermission> {
  return PERMISSIONS[window.Notification?.permission ?? 'denied'];
}

export async function askToNotify(): Promise<void> {
  await window.Notification?.requestPermission();
}

export async function scheduleOnly(reminders: Reminder[]): Promise<void> {
  clearInterval(timer);
  const pending = new Set(reminders);
  if (!pending.size) return;
  timer = setInterval(async () => {
    const worker = await navigator.serviceWorker?.getRegistration();
    for (const reminder of pending) {
      const { at, title, body } = reminder;
      if (at <= Date.now() && pending.delete(reminder))
        worker?.showNotification(title, { body, tag: `${at} ${title}` }).catch(Boolean);
    }
  }, MINUTE_MS);
}

export async function withdrawShown(): Promise<void> {
  const worker = await navigator.serviceWorker?.getRegistration();
  for (const shown of (await worker?.getNotifications()) ?? []) shown.close();
}
