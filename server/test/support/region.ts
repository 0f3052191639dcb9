import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../../src/app';
import { openRegion, type Region } from '../../src/services/region';
import { readSettings } from '../../src/system/settings';

export interface TestRegion extends Region {
  /** Moves the region's clock, which otherwise runs with the real one. */
  advance(ms: number): void;
  setTime(instant: string): void;
  /** The HTTP server, built at the first call. */
  app(extend?: (app: FastifyInstance) => void): Promise<FastifyInstance>;
  close(): Promise<void>;
}

/** An empty region in memory, or on the PostgreSQL server that `DATABASE_URL` in `environment` names. */
export async function openTestRegion(environment: Record<string, string> = {}): Promise<TestRegion> {
  const scratch = await mkdtemp(join(tmpdir(), 'public-library-'));
  let offsetMs = 0;
  let app: Promise<FastifyInstance> | undefined;
  const region = await openRegion(readSettings({ DATA_DIR: scratch, TIME_ZONE: 'Europe/London', ...environment }), {
    inMemory: true,
    now: () => new Date(Date.now() + offsetMs),
  });
  return {
    ...region,
    advance: (ms) => void (offsetMs += ms),
    setTime: (instant) => void (offsetMs = Date.parse(instant) - Date.now()),
    app: (extend) => (app ??= buildApp(region, extend)),
    close: async () => {
      await (await app)?.close();
      await region.db.destroy();
      await rm(scratch, { recursive: true, force: true });
    },
  };
}
