import { addCopy, addLibrary, addLicensedTitle, addMember, addTitle } from '../server/test/support/factories';
import { accessFaults, button, expect, shown, signIn, tab, test } from './support/test';

const box = (page) => page.getByRole('textbox', { name: 'Search' });
const result = (page, name) => page.getByRole('link', { name });

async function stock(region) {
  const abbey = await addLibrary(region, { name: 'Abbey Library' });
  const quay = await addLibrary(region, { name: 'Quay Library' });
  const novel = { title: 'Middlemarch', author: 'George Eliot', category: 'Fiction', language: 'en' };
  const print = await addTitle(region, { ...novel, year: 1994, publisher: 'Heron' });
  await addTitle(region, { ...novel, workId: print.workId, year: 1872, publisher: 'Blackwood' });
  const ebook = await addLicensedTitle(region, 1, { ...novel, workId: print.workId });
  await addCopy(region, print.id, abbey.id, { callNumber: 'F ELI' });
  await addCopy(region, print.id, quay.id, { callNumber: '823 ELI', state: 'unavailable' });
  await addCopy(region, (await addTitle(region, { ...novel, title: 'Silas Marner' })).id, quay.id);
  await addCopy(
    region,
    (await addTitle(region, { title: '불편한 편의점', author: '김호연', language: 'ko' })).id,
    quay.id,
  );
  return { abbey, quay, print, ebook };
}

test('12. Search "zzqx" with the available-only filter → "No matches" and a clear-filters suggestion', async ({
  page,
  region,
}) => {
  await stock(region);
  await page.goto('/app/search');
  await button(page, 'Available only').click();
  await box(page).fill('zzqx');
  await expect(shown(page, 'No matches')).toBeVisible();
  await expect(shown(page, 'Try removing the filters.')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(page).toHaveURL('/app/search?q=zzqx');
});

test('one result holds every format, and its page switches between formats and editions', async ({ page, region }) => {
  const { quay, print } = await stock(region);
  await signIn(page, (await addMember(region, { homeLibraryId: quay.id })).memberNo);
  await box(page).fill('midlemarch');
  await button(page, 'Search').click();
  await expect(shown(page, 'Showing results for “middlemarch”')).toBeVisible();
  await expect(result(page, /Middlemarch/)).toHaveText(/Print.*E-book.*On the shelf at Abbey/);

  await result(page, /Middlemarch/).click();
  await expect(button(page, 'Borrow')).toBeVisible();
  await button(page, 'Print, Available').click();
  await expect(page).toHaveURL(`/app/titles/${print.id}`);
  await expect(button(page, 'Reserve')).toBeVisible();
  await expect(result(page, /of 1 available/)).toHaveText([
    /Quay Library823 ELI · Your library0 of 1/,
    /Abbey LibraryF ELI1 of 1/,
  ]);
  await expect(result(page, /Silas Marner/)).toBeVisible();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => accessFaults(page)).toEqual([]);
  }

  await button(page, 'Other editions (1)').click();
  await result(page, /Blackwood/).click();
  await expect(button(page, 'Add to purchase request')).toBeVisible();
  await page.getByRole('link', { name: 'George Eliot', exact: true }).click();
  await expect(box(page)).toHaveValue('George Eliot');
  await expect(shown(page, '2 results')).toBeVisible();
});

test('filters count and hold together, and a search is a link', async ({ page, region }) => {
  const { quay } = await stock(region);
  await page.goto('/app/categories');
  await result(page, /Fiction/).click();
  await expect(shown(page, '1 result')).toBeVisible();
  await button(page, 'Clear all').click();

  await button(page, 'Filters').click();
  await button(page, 'Quay Library (3)').click();
  await button(page, 'Available only (2)').click();
  await button(page, 'Korean (1)').click();
  await expect(button(page, 'Apply · 1 result')).toBeVisible();
  await button(page, 'English (1)').click();
  await button(page, 'Apply · 2 results').click();
  await expect(page).toHaveURL(new RegExp(`library=${quay.id}&language=ko(\\||%7C)en&available=true`));

  await page.reload();
  await expect(result(page, /On the shelf at Quay/)).toHaveCount(2);
  await expect(result(page, /Middlemarch/)).toHaveCount(0);
  expect(await accessFaults(page)).toEqual([]);
});

test('going back keeps the query, its order and the place in the list', async ({ page, region }) => {
  for (let number = 10; number < 55; number++) await addTitle(region, { title: `Tide table ${number}` });
  await page.goto('/app/search?q=tide&sort=title');
  await expect(shown(page, '45 results')).toBeVisible();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(result(page, 'Tide table 54')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await result(page, 'Tide table 54').click();
  await expect(button(page, 'Add to purchase request')).toBeVisible();
  await page.waitForTimeout(1000);
  await page.goBack();
  await expect(result(page, 'Tide table 54')).toBeInViewport();
  await tab(page, 'Libraries').click();
  await expect(shown(page, 'No libraries yet')).toBeVisible();
  await tab(page, 'Search').click();
  await expect(result(page, 'Tide table 54')).toBeInViewport();
  await expect(box(page)).toHaveValue('tide');
  await expect(button(page, 'Sort: Title')).toBeVisible();
});

test('typing: a slow answer never replaces a newer one, and a half-made syllable is left alone', async ({
  page,
  region,
  standIn,
}) => {
  await stock(region);
  await page.goto('/app/search');
  standIn.set({ latencyMs: 1500, path: '/search?q=silas' });
  const slow = page.waitForRequest(/search\?q=silas/);
  await box(page).fill('silas');
  await slow;
  await box(page).fill('middlem');
  await expect(shown(page, '1 result')).toBeVisible();
  await page.waitForTimeout(1600);
  await expect(result(page, /Middlemarch/)).toBeVisible();
  await button(page, 'Middlemarch').click();
  await expect(box(page)).toHaveValue('Middlemarch');

  await box(page).fill('불편한 편');
  const keyboard = await page.context().newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', { text: 'ㅇ', selectionStart: 1, selectionEnd: 1 });
  await expect(result(page, /불편한 편의점/)).toBeVisible();
  await keyboard.send('Input.insertText', { text: '의' });
  await expect(box(page)).toHaveValue('불편한 편의');

  await button(page, 'Clear text').click();
  await expect(shown(page, 'Recent searches')).toBeVisible();
  await button(page, 'Clear recent searches').click();
  await expect(button(page, 'Middlemarch')).toHaveCount(0);
});

test('a failed search shows "No connection" in place of the old results, and Retry', async ({
  page,
  region,
  standIn,
}) => {
  await stock(region);
  await page.goto('/app/');
  await tab(page, 'Search').click();
  await expect(shown(page, '3 results')).toBeVisible();
  standIn.set({ fault: 'offline' });
  await box(page).fill('silas');
  await expect(shown(page, 'No connection')).toBeVisible();
  await expect(result(page, /Middlemarch/)).toHaveCount(0);
  standIn.set({});
  await button(page, 'Retry').click();
  await expect(result(page, /Silas Marner/)).toBeVisible();
});
