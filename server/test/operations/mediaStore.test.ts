import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@library/domain/limits';
import { expect, test } from 'vitest';
import { MediaStore } from '../../src/system/mediaStore';

test('a sweep spares scratch folders in use, and removes those a day old', async () => {
  const store = new MediaStore(await mkdtemp(join(tmpdir(), 'public-library-media-')));
  await store.withScratch(async (folder) => {
    await store.sweepScratch(new Date());
    expect(existsSync(folder)).toBe(true);
    await store.sweepScratch(new Date(Date.now() + 2 * DAY_MS));
    expect(existsSync(folder)).toBe(false);
  });
  await rm(store.root, { recursive: true });
});
