import type { FastifyInstance } from 'fastify';

const SWEEP_EVERY_MS = 100;
const GRACE_MS = 30_000;

/**
 * Node closes only the connections that are idle when the server is told to stop. This closes each of the others as its
 * request ends, and whatever is left after the grace, such as a download that nobody is reading.
 */
export function closeConnectionsOnStop(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    const { server } = app;
    if (!server.listening) return;
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_EVERY_MS).unref();
    const grace = setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
    server.once('close', () => [sweep, grace].forEach(clearTimeout));
  });
}
