import { afterAll, expect, test, vi } from 'vitest';
import { CALLS_PER_WINDOW } from '../../src/http/rateLimit';
import { openTestRegion } from '../support/region';

const PROXY = '127.0.0.2';
const region = await openTestRegion({ TRUSTED_PROXIES: PROXY });
const app = await region.app();
afterAll(() => region.close());

test('a client past the rate limit is refused, and is known by its forwarded address only through our proxy', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const ask = async (remoteAddress, client) =>
    (await app.inject({ url: '/region', remoteAddress, headers: { 'x-forwarded-for': client } })).statusCode;
  for (let call = 0; call < CALLS_PER_WINDOW; call++) expect(await ask(PROXY, '127.0.0.7')).toBe(200);

  expect(await ask(PROXY, '127.0.0.7')).toBe(429);
  expect(await ask(PROXY, '127.0.0.8')).toBe(200);
  expect(await ask('127.0.0.7', '127.0.0.8')).toBe(429);
  vi.advanceTimersByTime(10_001);
  expect(await ask(PROXY, '127.0.0.7')).toBe(200);
  vi.useRealTimers();
});

test.each([
  [{ url: '/nowhere' }, 404],
  [{ url: '/titles/abc' }, 404],
  [{ url: '/media/images/..%2F..%2Fdatabase.lock' }, 403],
  [{ method: 'POST', url: '/auth/login', body: {} }, 422],
  [{ method: 'POST', url: '/auth/login', body: { memberNo: 'a\u0000', password: 'b' } }, 422],
  [{ method: 'POST', url: '/auth/login', body: '{', headers: { 'content-type': 'application/json' } }, 400],
  [{ method: 'POST', url: '/auth/login', body: { memberNo: 'a'.repeat(2 ** 20) } }, 413],
])('bad request %# is answered with a code and a message', async (request, status) => {
  const answer = await app.inject(request);
  expect([answer.statusCode, answer.json()]).toMatchObject([
    status,
    { code: expect.any(String), message: expect.any(String) },
  ]);
});
