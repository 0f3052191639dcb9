import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { freePort } from '../../server/test/support/ports';
import { openTestRegion, type TestRegion } from '../../server/test/support/region';

const FAULTS = {
  401: { code: 'sign_in_required', message: 'Please sign in.' },
  403: { code: 'suspended', message: 'Your membership is suspended. Please contact your library.' },
  409: { code: 'conflict', message: 'That cannot be done just now.' },
};

export interface Switches {
  latencyMs?: number;
  fault?: keyof typeof FAULTS | 'offline';
  /** Limits the switches to API addresses that start with this. */
  path?: string;
}

export interface StandIn {
  region: TestRegion;
  url: string;
  /** Replaces the switches; `{}` is a healthy server. `PUT /stand-in` does the same. */
  set(switches: Switches): void;
}

/** The real server on an empty in-memory database, behind a switchboard of delays and failures. */
export async function startStandIn(environment: Record<string, string> = {}): Promise<StandIn> {
  const region = await openTestRegion({ PORT: String(await freePort()), ...environment });
  let switches: Switches = {};
  const app = await region.app((server: FastifyInstance) => {
    server.put('/stand-in', { schema: { hide: true } }, async (request) => (switches = request.body as Switches));
    server.addHook('onRequest', async (request, reply) => {
      const { latencyMs, fault, path = '/' } = switches;
      if (!request.routeOptions.config.access || !request.url.startsWith(path)) return;
      if (latencyMs) await sleep(latencyMs);
      if (fault === 'offline') reply.hijack().raw.destroy();
      else if (fault) await reply.code(fault).send(FAULTS[fault]);
    });
    server.addHook('preClose', async () => server.server.closeAllConnections());
  });
  await app.listen({ host: region.settings.host, port: region.settings.port });
  return { region, url: region.settings.publicUrl, set: (next) => void (switches = next) };
}
