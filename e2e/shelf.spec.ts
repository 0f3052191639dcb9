import type { Page } from '@playwright/test';
import { DAY_MS } from '../domain/src/limits';
import { currentLoans, returnEarly } from '../server/src/services/lending/loans';
import { addMember } from '../server/test/support/factories';
import { addEbook } from '../server/test/support/makeEpub';
import { appIsKept, cardButton, download, goOffline, shelfCard, signInWithLoans, storedFiles } from './support/shelf';
import { accessFaults, button, expect, shown, signIn, submitSignIn, tab, test } from './support/test';

const BOOK = 'The River';
const COVER =
  '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="600"><path d="M0 0h400v600H0z" fill="teal"/></svg>';

const progress = (page: Page) => page.getByRole('button', { name: /^Reading controls.*in chapter/ });

/** Reads to the second chapter, returns to My Shelf, and gives what the reader last said of the place. */
async function readAWhile(page: Page): Promise<string> {
  await cardButton(page, BOOK, 'Read').click();
  await expect(progress(page)).toBeVisible();
  for (let turns = 0; turns < 3; turns++) {
    const before = await progress(page).innerText();
    await button(page, 'Next page').click();
    await expect(progress(page)).not.toHaveText(before);
  }
  const place = await progress(page).innerText();
  await button(page, 'Back').click();
  await expect(shelfCard(page, BOOK)).toContainText(`${parseInt(place)}% read`);
  return place;
}

test('3. Member with 0 loans, e-book with free licence: tap Borrow → loan active, due in 14 days, item appears in My Shelf and downloads to ready', async ({
  page,
  region,
}) => {
  const [member, titleId] = [await addMember(region), await addEbook(region)];
  await signIn(page, member.memberNo);
  await tab(page, 'My Shelf').click();
  await expect(shown(page, 'Your shelf is empty')).toBeVisible();
  await page.goto(`/app/titles/${titleId}`);
  await button(page, 'Borrow').click();
  await expect(button(page, 'Read')).toBeVisible();

  const [loan] = await currentLoans(region, member.id);
  expect(loan).toMatchObject({ titleId, state: 'active' });
  expect(Date.parse(loan.dueAt) - Date.parse(loan.loanedAt)).toBe(14 * DAY_MS);
  await button(page, 'Back').click();
  await tab(page, 'My Shelf').click();
  await expect(shelfCard(page, BOOK)).toContainText('14 days left');
  await expect(shelfCard(page, BOOK)).toContainText('Ready offline');
  expect(await storedFiles(page)).toEqual([`${loan.id}-${loan.file!.md5}`]);
  expect(await accessFaults(page)).toEqual([]);
});

test('6. Ready e-loan in My Shelf, airplane mode on: open item → reader opens at last position', async ({
  page,
  region,
  standIn,
}) => {
  await signInWithLoans(page, region, [await addEbook(region, { cover: COVER })]);
  await download(page, BOOK);
  const place = await readAWhile(page);

  await goOffline(page);
  standIn.set({ fault: 'offline' });
  await page.goto('/app/shelf');
  await expect(shelfCard(page, BOOK).locator('img')).toHaveAttribute('src', /^blob:/);
  await shelfCard(page, BOOK).getByRole('link').click();
  await expect(progress(page)).toHaveText(place);
});

test('7. Device clock past expiresAt: launch the app → item removed and file deleted', async ({ page, region }) => {
  const titleId = await addEbook(region, { cover: COVER });
  await signInWithLoans(page, region, [titleId]);
  await download(page, BOOK);
  expect(await storedFiles(page)).toHaveLength(2);

  await goOffline(page);
  await page.clock.setSystemTime(Date.now() + 15 * DAY_MS);
  await page.reload();
  await expect(shown(page, 'Your shelf is empty')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);

  await test.step('setting the clock back revives nothing', async () => {
    await page.clock.setSystemTime(Date.now());
    await page.reload();
    await expect(shown(page, 'Your shelf is empty')).toBeVisible();
  });
  await test.step('the server still lends it, so it can be had again, even by a clock that is still wrong', async () => {
    await page.context().setOffline(false);
    await expect(cardButton(page, BOOK, 'Download')).toBeVisible();
    await page.clock.setSystemTime(Date.now() + 15 * DAY_MS);
    await page.reload();
    await expect(shown(page, 'Your shelf is empty')).toBeVisible();
    await page.goto(`/app/read/${titleId}`);
    await expect(progress(page)).toBeVisible();
    await page.goto('/app/shelf');
    await expect(shelfCard(page, BOOK)).toContainText('14 days left');
  });
});

test('after a 401 and then airplane mode, a book still opens at its place, and closes when its loan ends', async ({
  page,
  region,
  standIn,
}) => {
  await signInWithLoans(page, region, [await addEbook(region)]);
  await download(page, BOOK);
  const place = await readAWhile(page);
  await appIsKept(page);
  standIn.set({ fault: 401 });
  await page.reload();
  await expect(page).toHaveURL(/sign-in|shelf/);
  await expect(button(page, 'Sign in')).toBeVisible();

  await goOffline(page);
  await page.goto('/app/shelf');
  await expect(shown(page, 'Your downloads still open')).toBeVisible();
  await cardButton(page, BOOK, 'Read').click();
  await expect(progress(page)).toHaveText(place);

  await page.clock.setSystemTime(Date.now() + 15 * DAY_MS);
  await expect(shown(page, 'Your loan has ended')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);
});

test('a swipe or the button returns early, and the shelf follows a return made elsewhere', async ({
  page,
  region,
  standIn,
}) => {
  const titles = [BOOK, 'The Marsh', 'The Weir'];
  const titleIds = [];
  for (const title of titles) titleIds.push(await addEbook(region, { title }));
  const { member, loans } = await signInWithLoans(page, region, titleIds);
  for (const title of titles) await download(page, title);
  const confirm = page.getByRole('dialog').getByRole('button', { name: 'Return', exact: true });

  const { y } = (await shelfCard(page, BOOK).boundingBox())!;
  await page.mouse.move(330, y + 30);
  await page.mouse.down();
  await page.mouse.move(120, y + 30, { steps: 10 });
  await page.mouse.up();
  await confirm.click();
  await expect(shelfCard(page, BOOK)).toBeHidden();
  await expect(page).toHaveURL('/app/shelf');

  standIn.set({ fault: 'offline' });
  await cardButton(page, 'The Marsh', 'Return').click();
  await confirm.click();
  await expect(shown(page, 'No connection')).toBeVisible();
  standIn.set({});
  await confirm.click();
  await expect(shown(page, '1 of 5 e-loans')).toBeVisible();
  expect(await currentLoans(region, member.id)).toMatchObject([{ id: loans[2].id }]);

  await returnEarly(region, member.id, loans[2].id);
  await page.reload();
  await expect(shown(page, 'Your shelf is empty')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);
});

test("one member never sees another's shelf", async ({ page, region }) => {
  await signInWithLoans(page, region, [await addEbook(region)]);
  await download(page, BOOK);
  await page.goto('/app/sign-in');
  await submitSignIn(page, (await addMember(region)).memberNo);
  await tab(page, 'My Shelf').click();
  await expect(shown(page, 'Your shelf is empty')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);
});
