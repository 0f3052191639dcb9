import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notificationPermission } from '../../src/device/notifications';
import * as reminders from '../../src/stores/reminders';
import { beginSession, endSession } from '../../src/stores/session';

const mockPhone = { pending: [], permission: { granted: false, canAskAgain: true } };
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getPermissionsAsync: async () => mockPhone.permission,
  requestPermissionsAsync: async () => (mockPhone.permission = { granted: true }),
  cancelAllScheduledNotificationsAsync: async () => (mockPhone.pending = []),
  scheduleNotificationAsync: async (request) => mockPhone.pending.push(request),
}));

const RIVER = { kind: 'print', dueDate: '2026-03-10', title: { title: 'The River' } };
const TIDE = { kind: 'eresource', dueDate: '2026-03-03', title: { title: 'The Long Tide' } };
const tenOn = (day: number) => new Date(2026, 2, day, 10).getTime();

async function pending() {
  await reminders.remindersScheduled();
  return mockPhone.pending.map(({ trigger, content }) => [trigger.date, content.title, content.body]);
}

test('reminders follow the permission, the loans, the switches and the sign-out', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(tenOn(1));
  reminders.forgetRemindersOnLeaving();
  beginSession({ token: 'token', member: { id: 'ada' } });
  reminders.remindOf([RIVER, TIDE]);
  expect(await notificationPermission()).toBe('unasked');
  expect(await pending()).toEqual([]);

  await reminders.allowReminders();
  expect(await pending()).toEqual([
    [tenOn(2), 'A loan ends tomorrow', 'The Long Tide'],
    [tenOn(7), 'A loan is due back in 3 days', 'The River'],
    [tenOn(9), 'A loan is due back tomorrow', 'The River'],
  ]);
  const channels = new Set(jest.mocked(Notifications.setNotificationChannelAsync).mock.calls.map(([id]) => id));
  expect([...channels]).toEqual(Platform.OS === 'android' ? [mockPhone.pending[0].trigger.channelId] : []);

  reminders.remindOf([RIVER]);
  reminders.setReminder(3, false);
  expect(await pending()).toEqual([[tenOn(9), 'A loan is due back tomorrow', 'The River']]);

  endSession();
  expect(await pending()).toEqual([]);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a refusal that the system will not ask about again is told apart', async () => {
  mockPhone.permission = { granted: false, canAskAgain: false };
  expect(await notificationPermission()).toBe('refused');
});
