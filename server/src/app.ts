import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { HOUR_MS } from '@library/domain/limits';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { enforceAccess } from './http/access';
import { publishDocs } from './http/docs';
import { answerErrors } from './http/errors';
import { LOGGER } from './http/logging';
import { servePages } from './http/pages';
import { limitRate } from './http/rateLimit';
import { closeConnectionsOnStop } from './http/shutdown';
import { repeatWhileServing } from './http/timers';
import { accountRoutes } from './routes/accounts';
import { catalogueRoutes } from './routes/catalogue';
import { eresourceRoutes } from './routes/eresources';
import { lendingRoutes } from './routes/lending';
import { libraryRoutes } from './routes/libraries';
import { regionRoutes } from './routes/region';
import { searchRoutes } from './routes/search';
import type { Region } from './services/region';

const FEATURES = [
  regionRoutes,
  accountRoutes,
  searchRoutes,
  libraryRoutes,
  catalogueRoutes,
  eresourceRoutes,
  lendingRoutes,
];
const MAX_JSON_BYTES = 2 ** 20;

/** The whole HTTP server for a region, not yet listening. `extend` adds hooks ahead of every route. */
export async function buildApp(region: Region, extend?: (app: FastifyInstance) => void): Promise<FastifyInstance> {
  const { trustedProxies } = region.settings;
  const app = Fastify({
    logger: LOGGER,
    trustProxy: trustedProxies.length ? trustedProxies : false,
    bodyLimit: MAX_JSON_BYTES,
    // A large region's search index takes longer to load than Fastify's default allows.
    pluginTimeout: 0,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  answerErrors(app);
  closeConnectionsOnStop(app);
  // Members send a bearer token and other origins are never allowed cookies, so any origin may call.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['date', 'etag', 'content-range'],
  });
  await app.register(cookie, { hook: false });
  await app.register(multipart);
  extend?.(app);
  await publishDocs(app);
  await app.register(servePages, { region });
  await app.register(async (api) => {
    api.addHook('onRequest', (_request, reply, done) => {
      reply.header('x-content-type-options', 'nosniff').header('cache-control', 'no-store');
      done();
    });
    await limitRate(api);
    enforceAccess(api, region);
    for (const routes of FEATURES) await api.register(routes, { region });
  });
  repeatWhileServing(app, HOUR_MS, () => region.media.sweepScratch(new Date()));
  return app;
}
