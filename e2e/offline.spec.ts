import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { addOfflineStart } from '../scripts/build/offline';
import { goOffline } from './support/shelf';
import { expect, shown, test } from './support/test';

test('after one visit, a screen never seen opens offline from its link, with its icons', async ({ page }) => {
  await page.goto('/app/');
  await goOffline(page);
  await page.reload();
  await expect(shown(page, 'No connection')).toBeVisible();
  await page.goto('/app/settings');
  await expect(shown(page, 'Storage used')).toBeVisible();
  const loadedFonts = () => page.evaluate(() => [...document.fonts].filter(({ status }) => status === 'loaded').length);
  await expect.poll(loadedFonts).toBeGreaterThan(0);
});

test('a new build takes over whole or not at all, and an open tab keeps its own screens', async ({
  page,
  context,
}, info) => {
  const root = info.outputPath('app');
  async function publish(build: string) {
    await rm(root, { recursive: true, force: true });
    await mkdir(root, { recursive: true });
    await writeFile(join(root, 'index.html'), `<h1>${build}</h1>`);
    await writeFile(join(root, `screen-${build}.js`), build);
    await writeFile(join(root, 'offline.js'), await readFile('mobile/public/offline.js'));
    await addOfflineStart(root);
  }
  const install = () =>
    page.evaluate(async () => {
      const registration = await navigator.serviceWorker.register('/app/offline.js');
      if (registration.active) await registration.update();
      const worker = registration.installing ?? registration.waiting ?? registration.active!;
      while (!['activated', 'redundant'].includes(worker.state))
        await new Promise((changed) => worker.addEventListener('statechange', changed));
      return worker.state;
    });
  const screen = (build: string) => page.evaluate(async (url) => (await fetch(url)).text(), `screen-${build}.js`);

  await publish('one');
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root, prefix: '/app/', etag: false, lastModified: false });
  const url = `${await server.listen({ host: '127.0.0.1', port: 0 })}/app/`;
  try {
    await page.goto(url);
    expect(await install()).toBe('activated');

    await publish('broken');
    await rm(join(root, 'screen-broken.js'));
    expect(await install()).toBe('redundant');

    await publish('two');
    expect(await install()).toBe('activated');
    expect(await screen('one')).toBe('one');

    await publish('three');
    expect(await install()).toBe('activated');
    expect(await page.evaluate(() => caches.keys())).toHaveLength(2);
  } finally {
    await server.close();
  }
  const later = await context.newPage();
  await later.goto(`${url}any/link`);
  await expect(later.getByRole('heading')).toHaveText('three');
});
