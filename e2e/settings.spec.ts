import { addEbook } from '../server/test/support/makeEpub';
import { download, signInWithLoans, storedFiles } from './support/shelf';
import { accessFaults, button, expect, shown, test } from './support/test';

const BOOK = 'The River';

test('settings are remembered, downloads can be cleared, and signing out leaves nothing behind', async ({
  page,
  region,
}) => {
  await signInWithLoans(page, region, [await addEbook(region)]);
  await download(page, BOOK);
  await page.goto('/app/settings');
  await page.getByRole('switch', { name: '3 days ahead' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('switch', { name: '3 days ahead' })).not.toBeChecked();
  await expect(page.getByRole('switch', { name: '1 day ahead' })).toBeChecked();
  await expect(page.getByRole('main').last()).toHaveCSS('background-color', 'rgb(18, 18, 18)');
  await expect(shown(page, /^[1-9]\d* KB$/)).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  await page.getByRole('button', { name: 'Clear downloads' }).click();
  await button(page, 'Clear').click();
  await expect(shown(page, /^0 KB$/)).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);
  await page.goto('/app/shelf');
  await download(page, BOOK);

  await page.goto('/app/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => storedFiles(page)).toEqual([]);
  await expect.poll(() => region.db.selectFrom('memberSessions').selectAll().execute()).toEqual([]);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(BOOK);
  await page.goto('/app/shelf');
  await expect(shown(page, 'Sign in to see your shelf')).toBeVisible();
});
