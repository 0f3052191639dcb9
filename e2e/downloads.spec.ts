import { importMedia } from '../server/src/services/eresources/importMedia';
import { addEbook, makeEpub, numberedChapter } from '../server/test/support/makeEpub';
import { cardButton, download, shelfCard, signInWithLoans, storedFiles } from './support/shelf';
import { button, expect, test } from './support/test';

const BOOK = 'The River';

// Playwright can stand in for the server only where no service worker lies between.
test.use({ serviceWorkers: 'block' });

test('a download lands whole or not at all, and says why not', async ({ page, region, standIn }) => {
  await signInWithLoans(page, region, [await addEbook(region)]);
  const card = shelfCard(page, BOOK);
  const failsWith = async (reason: string | RegExp) => {
    await expect(card).toContainText(reason);
    await expect(card).toContainText('Download failed');
    await expect.poll(() => storedFiles(page)).toEqual([]);
  };

  await test.step('the app is killed in mid-download', async () => {
    await page.evaluate(() => {
      const realFetch = window.fetch;
      window.fetch = async (...request) => {
        const whole = new Uint8Array(await (await realFetch(...request)).arrayBuffer());
        const half = whole.slice(0, Math.ceil(whole.length / 2));
        return new Response(new ReadableStream({ start: (stream) => stream.enqueue(half) }));
      };
    });
    await cardButton(page, BOOK, 'Download').click();
    await expect(card).toContainText('Downloading · 50%');
    await page.reload();
    await failsWith('interrupted');
  });
  await test.step('one byte is wrong', async () => {
    await page.route(
      '**/file',
      async (route) => {
        const body = await (await route.fetch()).body();
        body[100] ^= 1;
        await route.fulfill({ body });
      },
      { times: 1 },
    );
    await cardButton(page, BOOK, 'Retry').click();
    await failsWith('damaged');
  });
  await test.step('there is no connection', async () => {
    standIn.set({ fault: 'offline' });
    await cardButton(page, BOOK, 'Retry').click();
    await failsWith('No connection');
    standIn.set({});
  });
  await test.step('storage is low', async () => {
    await page.evaluate(() => void (navigator.storage.estimate = async () => ({ quota: 5000, usage: 4000 })));
    await cardButton(page, BOOK, 'Retry').click();
    await failsWith(/this needs \d+ KB, and 1 KB is free/);
  });

  await page.reload();
  await cardButton(page, BOOK, 'Retry').click();
  await expect(card).toContainText('Ready offline');
});

test('a file that staff replace is fetched anew, and the old one opens until then', async ({ page, region }) => {
  const titleId = await addEbook(region);
  const replaceWith = async (chapter: number) => {
    const content = [await makeEpub({ chapters: [numberedChapter(chapter)] })];
    await importMedia(region, { name: 'book.epub', content }, { titleId });
  };
  await signInWithLoans(page, region, [titleId]);
  await expect(cardButton(page, BOOK, 'Download')).toBeVisible();
  await replaceWith(7);
  await download(page, BOOK);

  await replaceWith(8);
  await page.reload();
  await expect(shelfCard(page, BOOK)).toContainText('Newer copy available');
  await shelfCard(page, BOOK).getByRole('link').click();
  await expect(page.getByRole('heading', { name: 'Chapter 7' })).toBeVisible();
  await button(page, 'Back').click();
  await cardButton(page, BOOK, 'Update').click();
  await cardButton(page, BOOK, 'Read').click();
  await expect(page.getByRole('heading', { name: 'Chapter 8' })).toBeVisible();
  await expect.poll(() => storedFiles(page)).toHaveLength(1);
});

test('two tabs share one shelf', async ({ page, context, region }) => {
  await signInWithLoans(page, region, [await addEbook(region)]);
  const other = await context.newPage();
  await Promise.all([other.waitForResponse('**/me/loans'), other.goto('/app/shelf')]);
  await expect(cardButton(other, BOOK, 'Download')).toBeVisible();
  await download(page, BOOK);
  await cardButton(other, BOOK, 'Read').click();
  await expect(button(other, 'Next page')).toBeVisible();
});
