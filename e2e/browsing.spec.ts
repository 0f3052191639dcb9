import { addCopy, addLibrary, addLicensedTitle, addMember, addTitle } from '../server/test/support/factories';
import { accessFaults, button, expect, shown, signIn, tab, test } from './support/test';

const box = (page) => page.getByRole('textbox', { name: 'Search' });
const link = (page, name) => page.getByRole('link', { name }).first();
const ELIOT = { author: 'George Eliot', category: 'Fiction', year: 1872 };

test('five results fit with their tags, and Back leads out of a tag, an author or a category', async ({
  page,
  region,
}) => {
  const library = await addLibrary(region, { name: 'Abbey Library' });
  for (const number of [1, 2, 3, 4, 5])
    await addCopy(region, (await addTitle(region, { ...ELIOT, title: `Tide table ${number}` })).id, library.id);
  await addLicensedTitle(region, 1, { ...ELIOT, title: 'Romola' });
  await page.goto('/app/search?q=tide');
  await expect(page.getByRole('link', { name: 'Fiction' }).nth(4)).toBeInViewport({ ratio: 1 });
  const lastTag = await page.getByRole('link', { name: 'Fiction' }).nth(4).boundingBox();
  expect(lastTag.y + lastTag.height).toBeLessThanOrEqual((await tab(page, 'Home').boundingBox()).y);
  expect(await accessFaults(page)).toEqual([]);

  await link(page, 'George Eliot').click();
  await expect(shown(page, '6 results')).toBeVisible();
  await button(page, 'Back').click();
  await expect(box(page)).toHaveValue('tide');
  await expect(page).toHaveURL('/app/search?q=tide');
  await expect(button(page, 'Back')).toHaveCount(0);

  await link(page, 'Tide table 3').click();
  await expect(button(page, 'Reserve')).toBeVisible();
  await link(page, /^George Eliot/).click();
  await expect(page).toHaveURL(/q=George/);
  await page.goBack();
  await expect(button(page, 'Reserve')).toBeVisible();

  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/app/search?q=tide&sort=title');
  await button(page, 'Show as a grid').click();
  await expect
    .poll(async () => (await link(page, 'Tide table 2').boundingBox())?.x, { message: 'a second column' })
    .toBeGreaterThan(150);

  await page.goto('/app/categories');
  await link(page, /Fiction/).click();
  await expect(link(page, 'Romola')).toBeVisible();
  await expect(shown(page, 'Recent searches')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/categories');
});

test('a search shows that it is under way and which filters hold, and a mangled link says so', async ({
  page,
  region,
}) => {
  await addLicensedTitle(region, 1, { ...ELIOT, title: 'Romola' });
  await page.goto('/app/search?year=soon');
  await expect(shown(page, 'This search link is not valid')).toBeVisible();
  await button(page, 'Start a new search').click();
  await button(page, 'Available only').click();
  await expect(shown(page, '1 result')).toBeVisible();

  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  await page.context().route(/\/search\?q=rom/, (route) => held.then(() => route.continue()));
  await box(page).fill('rom');
  await expect(shown(page, 'Searching…')).toBeVisible();
  await expect(button(page, 'Romola')).toBeVisible();
  await expect(button(page, 'Available only')).toHaveAttribute('aria-pressed', 'true');
  answer();
  await expect(shown(page, '1 result')).toBeVisible();
});

test('due dates can still be read with no connection', async ({ page, region, standIn }) => {
  const title = await addLicensedTitle(region, 1, { ...ELIOT, title: 'Romola' });
  await signIn(page, (await addMember(region)).memberNo);
  await expect(shown(page, 'Nothing has been borrowed yet.')).toBeVisible();
  await page.goto(`/app/titles/${title.id}`);
  await button(page, 'Borrow').click();
  await expect(shown(page, /^Borrowed ·/)).toBeVisible();
  standIn.set({ fault: 'offline' });
  await button(page, 'Back').click();
  await tab(page, 'My Library').click();
  await page.getByRole('button', { name: /My Loans/ }).click();
  await expect(shown(page, /Last updated/)).toBeVisible();
  await expect(link(page, /Romola.*Due/)).toBeVisible();
});

test('sign-in says why it is asked for again', async ({ page, region }) => {
  await signIn(page, (await addMember(region)).memberNo);
  await page.goto('about:blank');
  await region.db.deleteFrom('memberSessions').execute();
  await page.goto('/app/');
  await expect(shown(page, 'Your session has ended.')).toBeVisible();
});
