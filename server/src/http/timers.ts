import type { FastifyInstance } from 'fastify';

/** Runs `job` every `intervalMs` while the server is up, never overlapping itself. Other processes may run it too. */
export function repeatWhileServing(app: FastifyInstance, intervalMs: number, job: () => Promise<unknown>): void {
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<unknown> | undefined;
  // A run of failures, as while the database is down, is logged once.
  let failing = false;
  const run = (): void => {
    running ??= job()
      .then(() => (failing = false))
      .catch((error: Error) => {
        if (!failing) app.log.error({ err: error }, 'timed job failed');
        failing = true;
      })
      .finally(() => (running = undefined));
  };
  app.addHook('onReady', async () => {
    timer = setInterval(run, intervalMs).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}
