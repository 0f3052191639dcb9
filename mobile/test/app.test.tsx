import { fireEvent, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { http } from '../src/api/http';
import { App } from '../src/App';

jest.useFakeTimers();
jest.mock('expo-linking', () => ({ createURL: (path) => `library://${path}` }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => {} }));

const book = { title: 'Middlemarch', subtitle: '', volume: '', author: 'George Eliot', year: 1872, coverUrl: null };
const offer = { format: 'print', medium: 'book', held: true, available: true };
const holding = { id: '7-1', libraryId: '1', callNumber: 'F ELI', copiesAvailable: 1, copiesTotal: 2 };
const work = { ...book, workId: '3', category: 'Fiction', formats: [{ ...offer, titleId: '7', holdings: [holding] }] };
const edition = { ...offer, id: '7', edition: '', publisher: 'Blackwood', year: 1872 };
const member = { id: '5', memberNo: '1001', name: 'Ada Whitlock', homeLibraryId: '1', status: 'active' };
const ANSWERS = {
  '/region': { name: 'Wrenmouth Libraries', timeZone: 'Europe/London' },
  '/libraries': { items: [] },
  '/new-arrivals': { items: [work] },
  '/most-borrowed': { items: [] },
  '/search': { items: [work], total: 1, page: 1, pageSize: 20 },
  '/titles/7': {
    ...work,
    ...edition,
    contributors: [],
    subjects: [],
    loanCount30d: 2,
    holdings: [holding],
    eresource: null,
    queueLength: 0,
    editions: [edition],
    moreByAuthor: [],
  },
  '/auth/login': { token: 'secret', member },
  '/me/loans': { items: [] },
  '/me/reservations': { items: [] },
};
const press = async (role, name) => fireEventAsync.press(await screen.findByRole(role, { name }));

test('the whole app starts, and a guest goes from Home by Search to a title, signs in and comes back', async () => {
  const calls = [];
  http.defaults.adapter = async (config) => {
    calls.push(config);
    if (!(config.url in ANSWERS)) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    return { status: 200, data: ANSWERS[config.url], config };
  };
  await renderAsync(<App />);
  await screen.findByText('New arrivals');

  fireEvent.changeText(screen.getByPlaceholderText('Title, author or ISBN'), 'middlemarch');
  await press('button', 'Search');
  await screen.findByText('1 result');
  expect(calls.find(({ url }) => url === '/search').params).toMatchObject({ q: 'middlemarch' });

  await press('link', /Middlemarch/);
  await screen.findByText('1 of 2 available');
  await press('button', 'Reserve');
  fireEvent.changeText(await screen.findByLabelText('Member ID'), '1001');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  await press('button', 'Sign in');

  await screen.findByRole('button', { name: 'Reserve' });
  expect(calls.find(({ url }) => url === '/me/reservations').headers.Authorization).toBe('Bearer secret');
});
