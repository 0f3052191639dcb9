import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import { defineTask } from 'expo-task-manager';
import { launch } from '../../src/launch';
import { useListening } from '../../src/stores/listening';
import { useReminders } from '../../src/stores/reminders';
import { shelfItems } from '../../src/stores/shelf';
import stored from '../fixtures/shelf-v1.json';

jest.mock('react-native-zip-archive', () => ({}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: async () => {} }));
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: () => Promise.reject(new Error('Background refresh is off.')),
}));

const folders = () => new Directory(Paths.document, 'shelf').list().map(({ name }) => name);
const states = () => shelfItems().map(({ title, downloadState }) => [title.title, downloadState]);

test('a shelf stored in the first format opens, and its ended loans are deleted in the background', async () => {
  jest.useFakeTimers({ now: Date.parse('2026-03-02T12:00:00Z') });
  for (const [key, record] of Object.entries(stored)) await AsyncStorage.setItem(key, JSON.stringify(record));
  for (const name of ['loan1-aaaa', 'loan2-bbbb', 'loan3-cccc.part'])
    new Directory(Paths.document, 'shelf', name).create({ intermediates: true });

  await launch();
  await Promise.all([useListening.persist.rehydrate(), useReminders.persist.rehydrate()]);
  expect(states()).toEqual([
    ['The River', 'ready'],
    ['The Long Tide', 'ready'],
    ['The Weir', 'failed'],
  ]);
  expect(folders()).toEqual(['loan1-aaaa', 'loan2-bbbb']);
  expect(useListening.getState()).toMatchObject({ speed: 1.5, places: { 'ada/tide': { lastPosition: 754.5 } } });
  expect(useReminders.getState().daysAhead).toEqual([1]);

  jest.setSystemTime(Date.parse('2026-03-03T12:00:00Z'));
  const [[, backgroundTask]] = jest.mocked(defineTask).mock.calls;
  expect(await backgroundTask()).toBe(1);
  expect(folders()).toEqual(['loan1-aaaa']);
  expect(await AsyncStorage.getItem('shelf')).not.toContain('The Long Tide');
});
