import NetInfo from '@react-native-community/netinfo';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { renderHook } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { reportCrashes, reportScreenCrash } from '../../src/device/crashReports';
import { useScreenAwake } from '../../src/device/keepAwake';
import { watchConnection } from '../../src/device/network';
import { vault } from '../../src/device/vault';

jest.mock('expo-constants', () => ({}));
jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn(), recordError: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test("Crashlytics starts only in a build that was given Firebase's files", () => {
  Constants.expoConfig = { extra: { hasFirebase: false } };
  reportCrashes();
  reportScreenCrash(new Error('unsent'));
  expect(getCrashlytics).not.toHaveBeenCalled();
  Constants.expoConfig = { extra: { hasFirebase: true } };
  reportCrashes();
  expect(getCrashlytics).toHaveBeenCalledTimes(1);
  reportScreenCrash(new Error('sent'));
  expect(jest.mocked(recordError).mock.calls.map(([, error]) => error.message)).toEqual(['sent']);
});

test('secrets stay in the keychain of this phone', async () => {
  const options = { keychainAccessible: 'this device' };
  await Promise.all([vault.setItem('session', 'token'), vault.getItem('session'), vault.removeItem('session')]);
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', options);
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('session', options);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', options);
});

test('the connection is watched without a probe, and an unknown one counts as online', () => {
  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  const heard = [];
  watchConnection((online) => heard.push(online));
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  for (const isConnected of [null, false, true]) report({ isConnected });
  expect(heard).toEqual([true, false, true]);
});

test('the screen stays awake only while a book is open', () => {
  const { unmount } = renderHook(useScreenAwake);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  unmount();
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual(jest.mocked(activateKeepAwakeAsync).mock.calls);
});

describe("the server's address", () => {
  function address(expoConfig: object) {
    Constants.expoConfig = expoConfig;
    let url;
    jest.isolateModules(() => {
      jest.doMock('expo-constants', () => ({ expoConfig }));
      url = jest.requireActual('../../src/device/serverAddress').SERVER_URL;
    });
    return url;
  }
  afterEach(() => void (globalThis.__DEV__ = true));

  test('is the machine that runs Expo, in development', () => {
    expect(address({ hostUri: '192.168.1.20:8081' })).toBe('http://192.168.1.20:8080');
  });

  test('must be HTTPS in a release', () => {
    globalThis.__DEV__ = false;
    expect(address({ extra: { serverUrl: 'https://library.example.org' } })).toBe('https://library.example.org');
    expect(() => address({ extra: { serverUrl: 'http://library.example.org' } })).toThrow('https://');
  });
});
