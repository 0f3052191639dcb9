import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { http } from '../src/api/http';
import { PasskeyOffer } from '../src/components/account/PasskeyOffer';
import { PasskeyRow } from '../src/components/account/PasskeyRow';
import { passkeysWork } from '../src/device/passkeys';
import SignInScreen from '../src/screens/SignInScreen';
import { usePasskeyOffer } from '../src/stores/passkeyOffer';
import { beginSession, endSession, useSession } from '../src/stores/session';

const mockNative = { isSupported: () => true, create: jest.fn(), get: jest.fn() };
const mockPhone = { linked: true, server: '' };
const mockGoBack = jest.fn();
jest.mock('expo', () => ({ requireOptionalNativeModule: () => (mockPhone.linked ? mockNative : null) }));
jest.mock('react-native-passkeys', () => mockNative);
jest.mock('../src/device/serverAddress', () => ({
  get SERVER_URL() {
    return mockPhone?.server;
  },
}));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn() }));
jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => true,
  useNavigation: () => ({ setOptions() {}, canGoBack: () => true, goBack: mockGoBack }),
}));

const session = { token: 'secret', member: { id: '1', memberNo: '1001', name: 'Ada' } };
const ANSWERS = {
  'get /region': { name: 'Wrenmouth Libraries' },
  'post /auth/passkey/options': { challenge: 'to-sign' },
  'post /auth/passkey': session,
  'get /me/passkeys': { count: 0 },
  'post /me/passkeys/options': { challenge: 'to-make' },
  'post /me/passkeys': { count: 1 },
  'delete /me/passkeys': { count: 0 },
};
const BACKING_OUT = Platform.select({ ios: 'User cancelled the passkey interaction', android: 'UserCancelled' });
let sent;
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockPhone, { linked: true, server: 'https://library.example' });
  endSession();
  sent = {};
  http.defaults.adapter = async (config) => {
    const call = `${config.method} ${config.url}`;
    sent[call] = config.data && JSON.parse(config.data);
    return { status: 200, data: ANSWERS[call], config };
  };
});

function show(element) {
  const kept = { gcTime: Infinity };
  const client = new QueryClient({ defaultOptions: { queries: kept, mutations: kept } });
  render(<QueryClientProvider client={client}>{element}</QueryClientProvider>);
}
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

test('passkeys are left out without the native module, or without HTTPS', () => {
  expect(passkeysWork()).toBe(true);
  mockPhone.linked = false;
  expect(passkeysWork()).toBe(false);
  Object.assign(mockPhone, { linked: true, server: 'http://192.0.2.1:8080' });
  expect(passkeysWork()).toBe(false);
});

test('backing out of a passkey is no error, and a signed challenge signs in and goes back', async () => {
  show(<SignInScreen />);
  mockNative.get.mockRejectedValueOnce(new Error(BACKING_OUT));
  await press('Use a passkey');
  await screen.findByRole('button', { name: 'Use a passkey', busy: false });
  expect(screen.queryByText(/This device/)).toBeNull();
  expect(mockGoBack).not.toHaveBeenCalled();

  mockNative.get.mockRejectedValueOnce(new Error('NotConfigured'));
  await press('Use a passkey');
  await screen.findByText('This device could not use a passkey. Your password still works.');

  mockNative.get.mockResolvedValueOnce({ id: 'key' });
  await press('Use a passkey');
  await waitFor(() => expect(mockGoBack).toHaveBeenCalledTimes(1));
  expect(mockNative.get).toHaveBeenLastCalledWith({ challenge: 'to-sign' });
  expect(sent['post /auth/passkey']).toEqual({ id: 'key' });
  expect(useSession.getState()).toEqual(session);
});

test('the offer sends what the phone made to the server', async () => {
  beginSession(session);
  show(<PasskeyOffer />);
  mockNative.create.mockResolvedValueOnce({ id: 'key' });
  await press('Add a passkey');
  await screen.findByText(/Passkey added/);
  expect(mockNative.create).toHaveBeenCalledWith({ challenge: 'to-make' });
  expect(sent['post /me/passkeys']).toEqual({ id: 'key' });
});

test('a declined offer goes away for that member', async () => {
  beginSession(session);
  show(<PasskeyOffer />);
  await press('Not now');
  expect(screen.toJSON()).toBeNull();
  expect(usePasskeyOffer.getState()).toEqual({ declinedBy: '1' });
});

test('the row in Settings adds and removes passkeys', async () => {
  beginSession(session);
  show(<PasskeyRow />);
  mockNative.create.mockResolvedValueOnce({ id: 'key' });
  await userEvent.press(await screen.findByText('None yet'));
  await press('Add a passkey');
  await userEvent.press(await screen.findByText('1 added'));
  await press('Remove all passkeys');
  await screen.findByText('None yet');
  expect(Object.keys(sent)).toContain('delete /me/passkeys');
});
