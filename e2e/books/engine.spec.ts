import { writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { makeEpub, numberedChapter } from '../../server/test/support/makeEpub';
import { hasWebKit } from './browsers';
import { Checker } from './check';
import { MADE_BOOKS, PLATE, STUBBORN } from './madeBooks';

async function unpacked(checker: Checker, book: Parameters<typeof makeEpub>[0]) {
  const epub = test.info().outputPath('book.epub');
  await writeFile(epub, await makeEpub(book));
  return checker.unpack(epub);
}

for (const host of ['chromium-file', 'webkit-file'] as const) {
  test.describe(host, () => {
    test.skip(host === 'webkit-file' && !hasWebKit(), 'Needs webkit2gtk-driver and xvfb.');
    test.describe.configure({ timeout: 300_000 });
    let checker: Checker;
    test.beforeAll(async () => {
      checker = await Checker.start(host);
    });
    test.afterAll(() => checker?.close());

    for (const [name, book] of Object.entries(MADE_BOOKS)) {
      test(`${name}: every character shows once, and the place holds`, async () => {
        const { faults, pages } = await checker.check(await unpacked(checker, book), { most: 8 });
        expect(faults).toEqual([]);
        expect(pages).toBeGreaterThan(book.chapters.length);
      });
    }

    test("the reader's colours and type overrule the publisher's", async () => {
      const colors = { dark: true, page: '#000000', ink: '#cccccc', link: '#d4a017', selection: '#444444' };
      await checker.open(await unpacked(checker, STUBBORN), { look: { colors, fontSize: 32, lineHeight: 2 } });
      const style = await checker.tab.run<Record<string, string>>(`
        const { contentDocument: part, contentWindow } = probe.shownFrames()[0];
        const { color, fontSize, lineHeight, textAlign, fontFamily } = contentWindow.getComputedStyle(part.querySelector('p'));
        const grounds = [part.body, part.documentElement].map((box) => contentWindow.getComputedStyle(box).backgroundColor);
        const loaded = [...part.fonts].some(({ status }) => status === 'loaded');
        return { color, fontSize, lineHeight, textAlign, fontFamily, grounds, loaded };`);
      expect(style).toMatchObject({
        color: 'rgb(204, 204, 204)',
        grounds: ['rgba(0, 0, 0, 0)', 'rgb(0, 0, 0)'],
        textAlign: 'start',
        fontFamily: expect.stringContaining('Literata'),
        loaded: true,
      });
      expect(parseFloat(style.fontSize)).toBeGreaterThanOrEqual(20);
      expect(parseFloat(style.lineHeight)).toBeCloseTo(2 * parseFloat(style.fontSize), 0);
    });

    test('a cover stands midway, a jump never ends inside a word, and rare letters have the face', async () => {
      const chapters = [
        { title: 'Cover', body: '<img src="plate.svg" alt="" style="width:200px"/>' },
        { title: 'Town', body: '<p>Once in Łódź</p>' },
      ];
      await checker.open(await unpacked(checker, { chapters, files: { 'plate.svg': PLATE } }));
      const middle = await checker.tab.run<number>(`
        const [frame] = probe.shownFrames();
        const { top, height } = frame.contentDocument.images[0].getBoundingClientRect();
        return frame.offsetTop + top + height / 2;`);
      expect(Math.abs(middle - 370)).toBeLessThan(2);
      const found = await checker.tab.run(`
        const go = (offset) => probe.host.move({ type: 'go', to: { part: 1, offset } });
        const { text } = await go((await go(0)).place.offset + 2);
        const fonts = [...probe.shownFrames()[0].contentDocument.fonts];
        return [text.trim(), fonts.some(({ status, unicodeRange }) => status === 'loaded' && /^U.0?100-/.test(unicodeRange))];`);
      expect(found).toEqual(['Once in Łódź', true]);
    });

    test('taps turn the page', async () => {
      await checker.open(await unpacked(checker, {}));
      const offset = () => checker.tab.run<number>('return probe.host.page.first.offset');
      await checker.tab.tap(370, 300);
      await expect.poll(offset).toBeGreaterThan(0);
      await checker.tab.tap(20, 300);
      await expect.poll(offset).toBe(0);
    });

    test('a script that got past the server does not run, and nothing is fetched', async () => {
      const book = await unpacked(checker, {});
      book.texts['part-1.xhtml'] = book.texts['part-1.xhtml'].replace(
        '</body>',
        `<script>top.ran = true</script><img src="data:," onerror="top.ran = true"/><img src="${checker.server.url}/picture"/>` +
          `<p style="background:url(${checker.server.url}/ground)">.</p></body>`,
      );
      await checker.open(book);
      expect(await checker.tab.run('return [probe.host.page.atStart, "ran" in window]')).toEqual([true, false]);
      expect(checker.server.asked).toEqual([]);
    });

    test('a page is on screen at every frame while chapters are crossed', async () => {
      const chapters = Array.from({ length: 12 }, (_, at) => numberedChapter(at + 1, 2));
      await checker.open(await unpacked(checker, { chapters }));
      expect(await checker.tab.run('return probe.blankFramesToTheEnd()')).toBe(0);
    });
  });
}
