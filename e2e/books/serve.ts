import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { build } from 'esbuild';
import fastify from 'fastify';

/** Serves a folder on this machine, with an empty page at `/blank`. */
export async function serveFolder(root: string) {
  const server = fastify({ forceCloseConnections: true });
  const asked: string[] = [];
  server.addHook('onRequest', async ({ url }) => void asked.push(url));
  await server.register(fastifyStatic, { root, maxAge: '1h' });
  server.get('/blank', (_request, reply) =>
    reply.type('text/html').send('<!doctype html><meta charset="utf-8"><body>'),
  );
  return { asked, url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}

/** A module as one script, whose exports are the global `name`. */
export async function bundleForPage(entry: URL, name: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(entry)],
    bundle: true,
    minify: true,
    write: false,
    globalName: name,
    footer: { js: `window.${name} = ${name};` },
  });
  return outputFiles[0]!.text;
}
