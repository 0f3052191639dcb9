import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import * as LocalAuthentication from 'expo-local-authentication';
import { AppState, Platform } from 'react-native';
import { http } from '../../src/api/http';
import { queries } from '../../src/api/queries';
import { CardGate } from '../../src/components/lending/CardGate';
import { CardLockRow } from '../../src/components/lending/CardLockRow';
import { MobileCard } from '../../src/components/lending/MobileCard';
import { boostBrightness } from '../../src/device/brightness';
import { keyValue } from '../../src/device/keyValue';

// A phone whose owner likes the screen at 0.4.
const mockScreen = { level: 0.4, followsSystem: true };
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => mockScreen.level),
  setBrightnessAsync: async (level) => void Object.assign(mockScreen, { level, followsSystem: false }),
  restoreSystemBrightnessAsync: async () => void Object.assign(mockScreen, { level: 0.4, followsSystem: true }),
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  hasHardwareAsync: async () => true,
  isEnrolledAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({}));
jest.mock('react-native-barcode-svg', () => 'Barcode');

// React Native loads its parts at their first render, which is slow with a cold cache.
jest.setTimeout(240_000);
const PATIENT = { timeout: 120_000 };
const TOKEN = '123456789012345678';
const member = { id: '1', name: 'Ada Whitlock', memberNo: '20481024', cardToken: null, cardTokenExpiresAt: null };
const asked = jest.mocked(LocalAuthentication.authenticateAsync);
const listeners = new Set<() => void>();

const show = (content) => render(<QueryClientProvider client={queries}>{content}</QueryClientProvider>);
const showCard = () =>
  show(
    <CardGate>
      <MobileCard member={member} />
    </CardGate>,
  );
const barcodeShows = () => screen.findByLabelText(`Card barcode ${TOKEN}`, {}, PATIENT);
const levelBecomes = (level) => waitFor(() => expect(mockScreen.level).toBe(level), PATIENT);
const moveApp = (state) =>
  act(async () => {
    AppState.currentState = state;
    listeners.forEach((listener) => listener());
  });

beforeAll(() => {
  const { queries: defaults, mutations } = queries.getDefaultOptions();
  queries.setDefaultOptions({
    queries: { ...defaults, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  http.defaults.adapter = async (config) => ({ status: 200, data: { cardToken: TOKEN }, config });
  AppState.addEventListener = (_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
});

beforeEach(async () => {
  queries.clear();
  queries.setQueryData(['region'], { name: 'Wrenmouth Libraries' });
  await keyValue.clear();
  AppState.currentState = 'active';
  asked.mockReset().mockResolvedValue({ success: true });
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(true);
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(3);
});

test('the screen is bright while the card shows, and is put back on leaving the app or the card', async () => {
  showCard();
  await barcodeShows();
  expect(screen.getByText('Member ID ••••1024')).toBeTruthy();
  await levelBecomes(1);
  await moveApp('background');
  await levelBecomes(0.4);
  await moveApp('active');
  await levelBecomes(1);
  screen.unmount();
  await levelBecomes(0.4);
  expect(mockScreen.followsSystem).toBe(Platform.OS === 'android');
  expect(asked).not.toHaveBeenCalled();
});

test('leaving and coming back quickly, or a screen that refuses, never leaves it at full brightness', async () => {
  Brightness.getBrightnessAsync.mockRejectedValueOnce(new Error('unavailable'));
  boostBrightness()();
  boostBrightness()();
  const restore = boostBrightness();
  await levelBecomes(1);
  restore();
  await levelBecomes(0.4);
});

test('a locked card shows only after the owner is recognised, and locks again when the app is left', async () => {
  await keyValue.setItem('card-lock', 'on');
  asked.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  showCard();
  await waitFor(() => expect(asked).toHaveBeenCalledTimes(1), PATIENT);
  const unlock = await screen.findByRole('button', { name: 'Unlock', busy: false }, PATIENT);
  expect([screen.queryByText(member.name), mockScreen.level]).toEqual([null, 0.4]);

  await waitFor(() => expect(queries.isMutating()).toBe(0), PATIENT);
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  fireEvent.press(unlock);
  await barcodeShows();
  await moveApp('inactive');
  await barcodeShows();
  await moveApp('background');
  await screen.findByText('Your card is locked', {}, PATIENT);
});

test('a phone that has lost its own lock does not shut the member out of the card', async () => {
  await keyValue.setItem('card-lock', 'on');
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(0);
  showCard();
  await barcodeShows();
  expect(asked).not.toHaveBeenCalled();
});

test('the setting changes only for the owner', async () => {
  show(<CardLockRow />);
  const row = await screen.findByLabelText('Lock the mobile card', {}, PATIENT);
  fireEvent(row, 'valueChange', true);
  await waitFor(() => expect(row.props.value ?? row.props.on).toBe(true), PATIENT);

  asked.mockResolvedValue({ success: false, error: 'authentication_failed' });
  fireEvent(row, 'valueChange', false);
  await waitFor(() => expect([asked.mock.calls.length, queries.isMutating()]).toEqual([2, 0]), PATIENT);
  expect(await keyValue.getItem('card-lock')).toBe('on');
});

test('a phone without biometrics has no such setting', async () => {
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(false);
  show(<CardLockRow />);
  await waitFor(() => expect(queries.getQueryData(['card-lock'])).toEqual({ on: false, possible: false }), PATIENT);
  expect(screen.toJSON()).toBeNull();
});
