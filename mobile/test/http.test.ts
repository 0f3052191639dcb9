import { AxiosError } from 'axios';
import { getJson, http } from '../src/api/http';
import { beginSession, useSession } from '../src/stores/session';

jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn() }));

const member = { id: '1', name: 'Ada' };
const failWith = (response) => {
  http.defaults.adapter = async (config) => {
    throw new AxiosError('raw text', 'ERR', config, {}, response);
  };
};
beforeEach(() => beginSession({ token: 'secret', member }));

test('a network failure reads "No connection" and never ends the session', async () => {
  failWith(undefined);
  await expect(getJson('/me/loans')).rejects.toMatchObject({ code: 'offline', message: 'No connection' });
  expect(useSession.getState().token).toBe('secret');
});

test('a 401 drops the token but remembers whose shelf this is', async () => {
  failWith({ status: 401, data: { code: 'sign_in_required', message: 'Please sign in.' } });
  await expect(getJson('/me/loans')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState()).toEqual({ token: null, member });
});

test('the token goes to personal routes only', async () => {
  http.defaults.adapter = async (config) => ({ status: 200, data: config.headers.Authorization ?? 'none', config });
  expect([await getJson('/me/loans'), await getJson('/search')]).toEqual(['Bearer secret', 'none']);
});
