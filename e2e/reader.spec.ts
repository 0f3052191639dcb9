import type { Page } from '@playwright/test';
import { importMedia } from '../server/src/services/eresources/importMedia';
import { borrow } from '../server/src/services/lending/loans';
import { addMember } from '../server/test/support/factories';
import { makeEpub, numberedChapter } from '../server/test/support/makeEpub';
import { MADE_BOOKS, PLATE } from './books/madeBooks';
import { accessFaults, button, expect, shown, signIn, test } from './support/test';

test.describe.configure({ timeout: 300_000 });

const foot = (page: Page) => page.getByRole('button', { name: /^Reading controls/ });
const part = (page: Page) => page.frameLocator('iframe[title="Book"]').frameLocator('iframe[aria-hidden="false"]');
const paragraph = (page: Page, chapter: number, number: number) =>
  part(page).getByText(`Chapter ${chapter}, paragraph ${number}, sentence 1`);
const choose = (page: Page, name: string | RegExp) => page.getByRole('dialog').getByRole('button', { name }).click();

async function read(page: Page, region, book, edit?) {
  const member = await addMember(region);
  const epub = { name: 'book.epub', content: [await makeEpub(book, edit)] };
  const { titleId } = await importMedia(region, epub, { licences: 1 });
  await borrow(region, member.id, titleId);
  await signIn(page, member.memberNo);
  await page.goto(`/app/read/${titleId}`);
  await expect(foot(page)).toContainText('in chapter');
}

async function pagesLeft(page: Page) {
  return Number(/(\d+) pages? left/.exec(await foot(page).innerText())![1]);
}

test('pages turn by button, tap, key and swipe, and the place outlives every change', async ({
  page,
  region,
  context,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await read(page, region, {});
  const first = await pagesLeft(page);
  const expectTurned = (pages: number) => expect.poll(() => pagesLeft(page)).toBe(first - pages);
  await button(page, 'Next page').click();
  await expectTurned(1);
  await page.keyboard.press('ArrowRight');
  await expectTurned(2);
  await page.touchscreen.tap(20, 400);
  await expectTurned(1);
  await page.keyboard.press('ArrowLeft');
  await expectTurned(0);

  const touch = await context.newCDPSession(page);
  const finger = (type: 'touchStart' | 'touchMove' | 'touchEnd', x?: number) =>
    touch.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y: 400 }] : [] });
  const left = async () => Math.round((await paragraph(page, 1, 1).boundingBox())!.x);
  const atRest = await left();
  await finger('touchStart', 300);
  for (const x of [270, 200, 120]) await finger('touchMove', x);
  await expect.poll(left).toBe(atRest - 180);
  await finger('touchEnd');
  await expectTurned(1);
  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'Contents').click();
  await expect(button(page, 'Chapter 1')).toHaveAttribute('aria-current', 'true');
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Chapter 3').click();
  await expect(paragraph(page, 3, 1)).toBeInViewport();
  await page.getByRole('button', { name: /^Return to/ }).click();
  await expect(page.getByRole('heading', { name: 'Chapter 1' })).toBeVisible();
  await expectTurned(1);

  await page.touchscreen.tap(195, 300);
  await expect(shown(page, /min left in chapter/)).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Search in book').click();
  await page.getByRole('textbox', { name: 'Word or phrase' }).fill('CHAPTER 2,  paragraph 17, sentence 1');
  await expect(shown(page, '1 match')).toBeVisible();
  await choose(page, /paragraph 17/);
  const place = paragraph(page, 2, 17);
  await expect(place).toBeInViewport();

  await button(page, 'Appearance').click();
  for (const name of ['Larger text', 'Larger text', 'Black', 'Legible', 'Loose', 'Wide']) await choose(page, name);
  await expect(place).toHaveCSS('font-size', '20px');
  await expect(place).toHaveCSS('color', 'rgb(207, 204, 198)');
  await expect(place).toHaveCSS('font-family', /Atkinson/);
  expect(await accessFaults(page)).toEqual([]);
  await choose(page, 'Close');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(part(page).locator('html')).toHaveCSS('column-count', '2');
  await expect(place).toBeInViewport();

  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await page.reload();
  await expect(place).toBeInViewport();
  await expect(place).toHaveCSS('font-family', /Atkinson/);

  await button(page, 'Appearance').click();
  await choose(page, 'Scrolling text');
  await choose(page, 'Close');
  await expect(page.getByText('Chapter 2, paragraph 17, sentence 1')).toBeInViewport();
  const before = await foot(page).innerText();
  await page.getByText('Chapter 2, paragraph 25, sentence 1').evaluate((text) => text.scrollIntoView());
  await expect.poll(async () => parseInt(await foot(page).innerText())).toBeGreaterThan(parseInt(before) + 5);
  await button(page, 'Appearance').click();
  await choose(page, 'Pages');
  await choose(page, 'Close');
  await expect(paragraph(page, 2, 25)).toBeInViewport();
  await button(page, 'Back').click();
  await expect(foot(page)).toBeHidden();
});

test('notes, pictures, links, bookmarks and highlights', async ({ page, region }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const body = `<p id="opening">The heron stood still.</p>
    <p>It waited<a epub:type="noteref" href="#n1">1</a> by the <a href="https://example.org/weir">weir</a>,
    <a href="c2.xhtml#end">far on</a>.</p><p style="text-align:center"><img src="plate.svg" alt="A plate" style="width:120px"/></p>
    <aside epub:type="footnote" id="n1">${'<p>A long note.</p>'.repeat(60)}<p>The note ends.</p></aside>`;
  const second = numberedChapter(2);
  await read(page, region, {
    files: { 'plate.svg': PLATE },
    chapters: [
      { title: 'Heron', body },
      { ...second, body: `${second.body}<p id="end">The sea.</p>` },
    ],
  });

  await part(page).getByRole('link', { name: '1' }).click();
  await page.getByText('The note ends.').scrollIntoViewIfNeeded();
  await expect(page.getByText('The note ends.')).toBeInViewport();
  await choose(page, 'Close');
  await part(page).getByRole('link', { name: 'weir' }).click();
  await expect(shown(page, 'https://example.org/weir')).toBeVisible();
  await choose(page, 'Keep reading');
  await part(page).getByRole('img', { name: 'A plate' }).click();
  const picture = page.getByRole('dialog').getByRole('img').first();
  await choose(page, 'Zoom in');
  await expect.poll(async () => (await picture.boundingBox())?.width).toBe(780);
  await choose(page, 'Close');

  await part(page).locator('#opening').selectText();
  await button(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Patient bird');
  await choose(page, 'Highlight in green');
  await choose(page, 'Done');
  await button(page, 'Add bookmark').click();
  await part(page).getByRole('link', { name: 'far on' }).click();
  await expect(part(page).getByText('The sea.', { exact: true })).toBeInViewport();
  await expect(foot(page)).toContainText(/100%.*The end/);

  await page.reload();
  await button(page, 'Contents').click();
  await choose(page, 'Highlights');
  await expect(shown(page, 'Patient bird')).toBeVisible();
  await choose(page, 'Bookmarks');
  await choose(page, /The heron stood still/);
  await expect(button(page, 'Remove bookmark')).toBeVisible();
  const painted = () =>
    part(page)
      .locator('body')
      .evaluate(() => [...CSS.highlights.values()].flatMap((all) => [...all].map(String)));
  await expect.poll(painted).toEqual(['The heron stood still.']);
  await part(page)
    .locator('#opening')
    .click({ position: { x: 100, y: 12 } });
  await choose(page, 'Remove');
  await button(page, 'Remove both').click();
  await expect.poll(painted).toEqual([]);
});

test('a right-to-left book turns the other way, and goes to a print page', async ({ page, region }) => {
  const pages = '<nav epub:type="page-list"><ol><li><a href="c2.xhtml">[12]</a></li></ol></nav></body>';
  await read(page, region, MADE_BOOKS['right to left'], (files) => {
    files['book/nav.xhtml'] = files['book/nav.xhtml'].replace('</body>', pages);
  });
  const first = await pagesLeft(page);
  await page.touchscreen.tap(20, 400);
  await expect.poll(() => pagesLeft(page)).toBe(first - 1);
  await page.keyboard.press('ArrowRight');
  await expect.poll(() => pagesLeft(page)).toBe(first);
  expect((await button(page, 'Next page').boundingBox())!.x).toBeLessThan(50);

  await button(page, 'Contents').click();
  await page.getByRole('textbox', { name: 'Print page' }).fill('12');
  await choose(page, 'Go to page');
  await expect(foot(page)).toContainText('Page 12 ');
});

test('the text view keeps the place within a paragraph of many pages', async ({ page, region }) => {
  const body = `<p>${Array.from({ length: 400 }, (_, at) => `<em>Wave ${at} breaks</em> upon the long grey shore. `).join('')}</p>`;
  await read(page, region, { chapters: [{ title: 'Sea', body }] });
  const view = async (name: string) => {
    await button(page, 'Appearance').click();
    for (const choice of [name, 'Close']) await choose(page, choice);
  };
  await foot(page).click();
  await button(page, 'Search in book').click();
  await page.getByRole('textbox', { name: 'Word or phrase' }).fill('Wave 250 breaks');
  await choose(page, /Wave 250/);
  await expect(part(page).getByText('Wave 250 breaks')).toBeInViewport();
  await view('Scrolling text');
  await expect(page.getByText('Wave 253 breaks', { exact: true })).toBeInViewport();
  await page.getByText('Wave 100 breaks', { exact: true }).evaluate((text) => text.scrollIntoView());
  await expect(foot(page)).toContainText(/2[1-5]%/);
});
