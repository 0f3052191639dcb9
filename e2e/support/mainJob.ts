import type { Page } from '@playwright/test';
import { button, expect, submitSignIn, tab } from './test';

/** The first words on screen, whichever of the Viewer's frames they are in. */
function wordsOnPage(page: Page): Promise<string> {
  return page.evaluate(() => {
    const words: string[] = [];
    const collect = (frame: HTMLIFrameElement, left: number, top: number): void => {
      const inner = frame.contentDocument;
      if (!inner?.body || !frame.checkVisibility({ visibilityProperty: true, opacityProperty: true })) return;
      const origin = frame.getBoundingClientRect();
      const [x, y] = [left + origin.left, top + origin.top];
      const texts = inner.createTreeWalker(inner.body, NodeFilter.SHOW_TEXT);
      const range = inner.createRange();
      while (words.length < 12 && texts.nextNode()) {
        for (const word of texts.currentNode.nodeValue!.matchAll(/\S+/g)) {
          range.setStart(texts.currentNode, word.index);
          range.setEnd(texts.currentNode, word.index + word[0].length);
          const box = range.getBoundingClientRect();
          if (box.width && x + box.left >= 0 && x + box.right <= innerWidth && y + box.top >= 0) words.push(word[0]);
        }
      }
      inner.querySelectorAll('iframe').forEach((child) => collect(child, x, y));
    };
    document.querySelectorAll('iframe').forEach((frame) => collect(frame, 0, 0));
    return words.slice(0, 12).join(' ');
  });
}

export interface MainJob {
  url: string;
  title: string;
  memberNo: string;
  password: string;
  /** A chapter of at least two pages, as the contents name it, and the words that it opens with. */
  chapter: { name: string | RegExp; opening: RegExp };
}

/** As a guest finds a book; signs in, borrows and reads it; then closes the app and reopens it offline at the same page. */
export async function doMainJob(page: Page, { url, title, memberNo, password, chapter }: MainJob): Promise<void> {
  await page.goto(url);
  await page.getByRole('textbox', { name: 'Search' }).fill(title);
  await button(page, 'Search').click();
  await expect(page).toHaveURL(/search\?q=/);
  await page.getByRole('link', { name: title }).first().click();
  await button(page, 'Borrow').click();
  await submitSignIn(page, memberNo, password);
  await expect(page).toHaveURL(/\/app\/titles\/\d+$/);
  await button(page, 'Borrow').click();
  await button(page, 'Read').click();

  await button(page, 'Contents').click();
  await page.getByRole('dialog').getByText(chapter.name).first().click();
  await expect.poll(() => wordsOnPage(page)).toMatch(chapter.opening);
  await button(page, 'Next page').click();
  await expect.poll(() => wordsOnPage(page)).not.toMatch(chapter.opening);
  let place = '';
  const settled = async (): Promise<boolean> => place === (place = await wordsOnPage(page)) && place.length > 20;
  await expect.poll(settled, { intervals: [500] }).toBe(true);
  await page.evaluate(() => navigator.serviceWorker.ready);

  const context = page.context();
  await page.close();
  await context.setOffline(true);
  const reopened = await context.newPage();
  await reopened.goto(`${url}/app/`);
  await tab(reopened, 'My Shelf').click();
  await reopened.getByRole('link', { name: title }).click();
  await expect.poll(() => wordsOnPage(reopened)).toBe(place);
}
