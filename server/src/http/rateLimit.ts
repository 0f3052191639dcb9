import rateLimit from '@fastify/rate-limit';
import { Refusal } from '@library/domain/errors';
import type { FastifyInstance } from 'fastify';

/** Far above what a full library's shared Wi-Fi sends. */
export const CALLS_PER_WINDOW = 2000;
const WINDOW_MS = 10_000;

/** Limits each client address, in each process. Loopback is exempt: it is the server's own scripts, or an unnamed proxy. */
export async function limitRate(api: FastifyInstance): Promise<void> {
  const quiet = { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false };
  await api.register(rateLimit, {
    max: CALLS_PER_WINDOW,
    timeWindow: WINDOW_MS,
    allowList: ['127.0.0.1', '::1', '::ffff:127.0.0.1'],
    addHeadersOnExceeding: quiet,
    errorResponseBuilder: () =>
      new Refusal('throttled', 'too_many_requests', 'Too many requests. Please wait a few seconds.'),
  });
}
