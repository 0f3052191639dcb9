import { access, constants, mkdir } from 'node:fs/promises';
import { extname, join, posix } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Region } from '../services/region';
import { builtPath } from '../system/paths';

const HIDDEN = { schema: { hide: true } };
const FOR_EVER = { maxAge: '1y', immutable: true };
const REVALIDATED = { maxAge: 0 };
/** Built files under these folders carry a hash of their content in their name. */
const HASHED = /^(_expo|assets)\//;

const POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'", 'blob:'],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:', 'blob:'],
  mediaSrc: ["'self'", 'blob:'],
  frameSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'self'"],
};

/** Serves a built single-page program: its files as they are, and its page at every other address below it. */
function serveProgram(pages: FastifyInstance, name: string): void {
  const root = builtPath(name);
  pages.get(`/${name}`, HIDDEN, (_request, reply) => reply.redirect(`/${name}/`));
  pages.get<{ Params: { '*': string } }>(`/${name}/*`, HIDDEN, async (request, reply) => {
    const path = posix.normalize(`/${request.params['*']}`).slice(1);
    if (HASHED.test(path)) return reply.sendFile(path, root, FOR_EVER);
    const isFile =
      extname(path) &&
      (await access(join(root, path), constants.R_OK).then(
        () => true,
        () => false,
      ));
    // The navigator writes Home's address without a closing slash, and that must reload offline too.
    if (path === 'offline.js') reply.header('service-worker-allowed', `/${name}`);
    return reply.sendFile(isFile ? path : 'index.html', root, REVALIDATED);
  });
}

/** The web app, the console, the consent page and the public images. */
export async function servePages(pages: FastifyInstance, { region }: { region: Region }): Promise<void> {
  const images = region.media.pathOf('images');
  await mkdir(images, { recursive: true });
  await pages.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  await pages.register(fastifyStatic, { root: images, serve: false, preCompressed: true });

  pages.get('/', HIDDEN, (_request, reply) => reply.redirect('/app/'));
  serveProgram(pages, 'app');
  serveProgram(pages, 'console');
  pages.get('/consent', HIDDEN, (_request, reply) => reply.sendFile('consent.html', builtPath('console'), REVALIDATED));
  pages.get<{ Params: { name: string } }>('/media/images/:name', HIDDEN, (request, reply) =>
    reply.sendFile(request.params.name, images, FOR_EVER),
  );
}
