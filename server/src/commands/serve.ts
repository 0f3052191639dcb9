import { conflict } from '@library/domain/errors';
import { Command } from 'commander';
import type { Region } from '../services/region';
import { withRegion } from './withRegion';

const stopSignal = (): Promise<void> =>
  new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });

/** Serves until the process is told to stop, then lets the requests under way finish. */
export async function serveUntilStopped(region: Region, epilogue = ''): Promise<void> {
  const { buildApp } = await import('../app');
  const { host, port, publicUrl } = region.settings;
  const app = await buildApp(region);
  try {
    await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE'
        ? conflict('port_in_use', `Port ${port} is in use. Set PORT to another.`)
        : error;
    });
    const stopped = stopSignal();
    console.log(`
  App            ${publicUrl}/app/
  Staff console  ${publicUrl}/console/
  Consent page   ${publicUrl}/consent
  API reference  ${publicUrl}/docs
${epilogue}`);
    await stopped;
  } finally {
    await app.close();
  }
}

export const serveCommand = new Command('serve')
  .description('serve the region')
  .action(() => withRegion(serveUntilStopped));
