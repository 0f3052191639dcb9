import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { makeEpub, numberedChapter } from '../server/test/support/makeEpub';
import { startApi } from '../server/test/support/processes';
import { MEMBER, withImportedRegion } from './support/commandLine';
import { doMainJob } from './support/mainJob';
import { expect, shown, test } from './support/test';

// Without the settings that `npm run` passes down, which would point a nested npm at this checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(package|lifecycle|config_local_prefix)/.test(name)),
);
const npm = async (cwd, ...args) =>
  (await promisify(execFile)('npm', args, { cwd, env, maxBuffer: 2 ** 26 })).stdout.trim();

const SOURCES = {
  'its tarball': async (folder) =>
    join(folder, (await npm('.', 'pack', '--silent', '--pack-destination', folder)).split('\n').at(-1)),
  // This installs the last commit, not the working tree.
  'a git address': async () => `git+${pathToFileURL(process.cwd())}`,
};

for (const [name, source] of Object.entries(SOURCES)) {
  test(`installed from ${name}, it imports, serves every page and does the main job`, async ({ page }) => {
    test.setTimeout(1_200_000);
    const folder = await mkdtemp(join(tmpdir(), 'public-library-installed-'));
    await writeFile(join(folder, 'package.json'), '{}');
    await npm(folder, 'install', '--no-audit', '--no-fund', await source(folder));
    const CLI = join(folder, 'node_modules/.bin/public-library');
    const book = join(folder, 'book.epub');
    await writeFile(
      book,
      await makeEpub({ title: 'The Tide Clock', chapters: [numberedChapter(1), numberedChapter(2)] }),
    );

    const demo = await startApi({ CLI, DATA_DIR: join(folder, 'data') }, 'demo');
    try {
      await page.goto(demo.url);
      await expect(shown(page, 'Most borrowed')).toBeVisible();
    } finally {
      await page.goto('about:blank');
      await demo.stop();
    }

    const visit = async (url) => {
      for (const path of ['/console/', '/consent']) {
        await page.goto(url + path);
        await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
      }
      await page.goto(`${url}/docs`);
      await expect(shown(page, '/auth/login')).toBeVisible();
      await doMainJob(page, {
        url,
        title: 'The Tide Clock',
        ...MEMBER,
        chapter: { name: 'Chapter 2', opening: /^Chapter 2 / },
      });
    };
    await withImportedRegion([['media', book, '--licences', '1']], visit, { CLI });
    await rm(folder, { recursive: true });
  });
}
