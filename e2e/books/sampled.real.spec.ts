import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { samplePath } from '../../server/test/support/samples';
import { hasWebKit } from './browsers';
import { Checker, HOSTS, type HostName } from './check';
import { epubsIn } from './unpack';

for (const host of Object.keys(HOSTS) as HostName[]) {
  test(`a sample of every real book reads whole in ${host}`, async () => {
    test.skip(host.startsWith('webkit') && !hasWebKit(), 'Needs webkit2gtk-driver and xvfb.');
    test.setTimeout(600_000);
    const folder = samplePath('epub');
    const books = await epubsIn(folder);
    expect(books).not.toEqual([]);
    const checker = await Checker.start(host);
    try {
      for (const name of books) {
        const { faults, pages } = await checker.check(await checker.unpack(join(folder, name)), { most: 4 });
        expect.soft(faults, name).toEqual([]);
        expect.soft(pages, name).toBeGreaterThan(0);
      }
    } finally {
      await checker.close();
    }
  });
}
