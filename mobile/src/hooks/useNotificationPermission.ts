import { useQuery } from '@tanstack/react-query';
import { notificationPermission } from '../device/notifications';
import type { NotificationPermission } from '../device/notificationTypes';
import { allowReminders } from '../stores/reminders';

/** Whether reminders may be shown. It is read again on coming back from the system's settings. */
export function useNotificationPermission(): { permission: NotificationPermission | undefined; ask: () => void } {
  const { data, refetch } = useQuery({ queryKey: ['notificationPermission'], queryFn: notificationPermission });
  return { permission: data, ask: () => void allowReminders().then(() => refetch()) };
}
