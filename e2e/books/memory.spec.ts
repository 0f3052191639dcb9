import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { makeEpub, numberedChapter } from '../../server/test/support/makeEpub';
import { bundleForPage } from './serve';
import { unpackBook } from './unpack';

test('memory stays flat over 1,000 page turns', async ({ page, context }, info) => {
  const chapters = Array.from({ length: 400 }, (_, at) => numberedChapter(at + 1, 14));
  await writeFile(info.outputPath('book.epub'), await makeEpub({ chapters }));
  const book = await unpackBook(info.outputPath('book.epub'), info.outputPath('book'));
  const base = `${pathToFileURL(book.folder)}/`;
  await page.goto(`${base}viewer.html`);
  await page.evaluate(await bundleForPage(new URL('page/probe.ts', import.meta.url), 'probe'));
  await page.evaluate(`probe.open(${JSON.stringify({ book, base })})`);
  const session = await context.newCDPSession(page);

  async function afterTurns(turns: number) {
    await page.evaluate(`probe.turnPages(${turns})`);
    // Both neighbours are laid out in the end.
    const filled = () =>
      [...document.querySelectorAll('iframe')].filter((frame) => frame.contentDocument!.querySelector('p')).length;
    await expect.poll(() => page.evaluate(filled)).toBeGreaterThanOrEqual(3);
    for (let pass = 0; pass < 3; pass++) await session.send('HeapProfiler.collectGarbage');
    const { usedSize } = await session.send('Runtime.getHeapUsage');
    return { usedSize, ...(await session.send('Memory.getDOMCounters')) };
  }
  const warm = await afterTurns(100);
  const later = await afterTurns(1000);
  info.annotations.push({ type: 'memory', description: JSON.stringify({ warm, later }) });
  expect(await page.evaluate('probe.host.page.atEnd')).toBe(false);
  expect(later.documents).toBeLessThanOrEqual(warm.documents + 2);
  expect(later.nodes).toBeLessThan(warm.nodes + 300);
  expect(later.usedSize).toBeLessThan(warm.usedSize + 1e6);
});
