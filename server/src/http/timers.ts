import type { FastifyInstance } from 'fastify';

/** Runs `job` every `intervalMs` while the server is up, never overlapping itself. Other processes may run it too. */
export function repeatWhileServing(app: FastifyInstance, intervalMs: number, job: () => Promise<unknown>): void {
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<unknown> | undefined;
  const run = (): void => {
    running ??= job()
      .catch((error: Error) => app.log.error({ stack: error.stack }, 'timed job failed'))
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
