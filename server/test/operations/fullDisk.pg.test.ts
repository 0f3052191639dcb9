import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, rm, rmdir, statfs, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { actors, outcome } from '../lending/support';
import { addStaff, staffHeaders } from '../support/factories';
import { makeEpub } from '../support/makeEpub';
import { startPostgres } from '../support/postgres';
import { startApi } from '../support/processes';
import { openTestRegion } from '../support/region';
import { formWith, overHttp } from './overHttp';

/** A disk of 16 MB, mounted in a namespace of its own so that it ends with this process. */
async function mountSmallDisk() {
  const folder = await mkdtemp(join(tmpdir(), 'public-library-disk-'));
  const script = 'mount -t tmpfs -o size=16m tmpfs "$0" && echo mounted && cat';
  const holder = spawn('unshare', ['--map-root-user', '--mount', 'sh', '-c', script, folder]);
  const ended = once(holder, 'close').catch(() => {});
  onTestFinished(async () => {
    holder.stdin.end();
    await ended;
    await rmdir(folder);
  });
  return Promise.race([
    once(holder.stdout, 'data').then(() => `/proc/${holder.pid}/root${folder}`),
    ended.then(() => ''),
  ]);
}

test('a full media disk refuses uploads plainly, keeps what it has, and takes them again once there is room', async ({
  skip,
}) => {
  const disk = await mountSmallDisk();
  if (!disk) skip('It needs Linux with user namespaces, to mount a small disk.');
  const postgres = await startPostgres({ fsync: 'off' });
  onTestFinished(() => postgres.stop());
  const region = await openTestRegion({ DATABASE_URL: postgres.url });
  onTestFinished(() => region.close());
  const api = await startApi({ DATABASE_URL: postgres.url, DATA_DIR: disk });
  onTestFinished(() => api.stop('SIGKILL'));

  const send = overHttp(() => api.url);
  const admin = await staffHeaders(region, await addStaff(region));
  const upload = (book) => send('POST', '/staff/eresources/uploads', admin, formWith('book.epub', book));
  const first = (await upload(await makeEpub())).body;
  const { titleId } = (await send('POST', '/staff/eresources', admin, { uploadId: first.id, licences: 1 })).body;
  const state = async () => [
    await region.db.selectFrom('eresources').selectAll().execute(),
    await region.db.selectFrom('mediaUploads').selectAll().execute(),
    await region.db.selectFrom('importJobs').selectAll().execute(),
    (await readdir(join(disk, 'media'), { recursive: true })).filter((name) => name.includes('/')).sort(),
  ];
  const before = await state();

  const paragraph = () => `<p>${randomBytes(600).toString('base64')}</p>`;
  const chapters = [{ title: 'Noise', body: Array.from({ length: 400 }, paragraph).join('') }];
  const book = await makeEpub({ title: 'Static', chapters });
  const picture = await sharp({ create: { width: 60, height: 90, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const ballast = join(disk, 'ballast');
  const leaveFree = async (bytes) => {
    await rm(ballast, { force: true });
    const { bavail, bsize } = await statfs(disk);
    await writeFile(ballast, Buffer.alloc(bavail * bsize - Math.floor(bytes)));
  };

  // First there is room for the original but not for the prepared book, then for only a part of the original.
  for (const room of [1.3, 0.3]) {
    await leaveFree(book.length * room);
    expect(outcome(await upload(book))).toBe('507 no_space');
    const replaced = await send('PUT', `/staff/eresources/${titleId}/file`, admin, formWith('book.epub', book));
    expect(outcome(replaced)).toBe('507 no_space');
  }
  await leaveFree(0);
  const others = [
    await send('PUT', `/staff/titles/${titleId}/cover`, admin, formWith('cover.png', picture)),
    await send('POST', '/staff/imports?kind=catalogue', admin, formWith('books.csv', 'title\nEmma\n'.repeat(100_000))),
  ];
  expect(others.map(outcome)).toEqual(['507 no_space', '507 no_space']);
  expect(await state()).toEqual(before);
  expect(outcome(await (await actors(region, send).member()).borrow({ id: titleId }))).toBe('201');

  await rm(ballast);
  expect((await upload(book)).body).toMatchObject({ format: 'ebook', fileName: 'book.epub' });
});
