import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { samplePath } from '../../server/test/support/samples';
import { hasWebKit } from './browsers';
import { Checker, HOSTS, type HostName } from './check';
import { epubsIn } from './unpack';

const hosts = (Object.keys(HOSTS) as HostName[]).filter((host) => !host.startsWith('webkit') || hasWebKit());

test(`a sample of every real book reads whole in ${hosts.join(', ')}`, async () => {
  test.setTimeout(900_000);
  const folder = samplePath('epub');
  const names = await epubsIn(folder);
  expect(names).not.toEqual([]);
  const checkers: Checker[] = [];
  try {
    for (const host of hosts) checkers.push(await Checker.start(host));
    for (const name of names) {
      // Prepared once, in the folder that is served over HTTP. The other hosts read it from there.
      const book = await checkers[hosts.indexOf('chromium-http')].unpack(join(folder, name));
      const results = await test.step(name, () => Promise.all(checkers.map((one) => one.check(book, { most: 3 }))));
      results.forEach(({ faults, pages }, at) => {
        expect.soft(faults, `${name} in ${hosts[at]}`).toEqual([]);
        expect.soft(pages, `${name} in ${hosts[at]}`).toBeGreaterThan(0);
      });
    }
  } finally {
    await Promise.all(checkers.map((checker) => checker.close()));
  }
});
