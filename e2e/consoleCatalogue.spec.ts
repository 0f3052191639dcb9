import { catalogueImporter } from '../server/src/services/imports/catalogue';
import { runImportOfText } from '../server/src/services/imports/importer';
import { addLibrary, addStaff } from '../server/test/support/factories';
import { openPage, rowWith, signInToConsole } from './support/console';
import { accessFaults, button, expect, shown, test } from './support/test';

test('a librarian adds a title with copies, regroups it and withdraws it', async ({ page, region }) => {
  const harbour = await addLibrary(region, { code: 'HAR', name: 'Harbour' });
  await runImportOfText(region, catalogueImporter, 'title,author,year\nDunes,Jo Roe,1990\nSands,Jo Roe,2001');
  await signInToConsole(page, (await addStaff(region, [harbour.id])).username, 'catalogue');
  const field = (name: string) => page.getByLabel(name, { exact: true });

  await button(page, 'Add a title').click();
  await field('Title').fill('Dunes');
  await field('Author').fill('Roe, Jo');
  await field('ISBN').fill('12345');
  await button(page, 'Save').click();
  await expect(shown(page, 'not a valid ISBN')).toBeVisible();
  await field('ISBN').fill('0-7407-4847-5');
  await button(page, 'Save').click();
  const drawer = page.getByRole('dialog', { name: 'Dunes' });
  await expect(drawer).toContainText('Print · Jo Roe · 1990');

  await button(page, 'Add copies').click();
  await field('Barcode').fill('B100');
  await button(page, 'Add').click();
  await button(page, 'Edit copy B100').click();
  await field('State').selectOption('Not for loan');
  await button(page, 'Save').click();
  await expect(drawer.getByRole('listitem').filter({ hasText: 'B100' })).toContainText('Not for loan');
  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'Split this title off').click();
  await expect(drawer).toContainText('a search result of its own');
  await button(page, 'Join another work').click();
  await field('Find the other title').fill('sands');
  await page.getByRole('dialog', { name: 'Join another work' }).getByRole('button', { name: /^Sands/ }).click();
  await button(page, 'Join').click();
  await expect(drawer).toContainText('Print · Jo Roe · 2001');

  await button(page, 'Withdraw title').click();
  await button(page, 'Withdraw').click();
  await expect(button(page, 'Restore title')).toBeVisible();
  await button(page, 'Close').click();
  await expect(rowWith(page, 'Dunes')).toHaveCount(1);
  await field('Title, author, ISBN or barcode').fill('sands');
  await expect(rowWith(page, 'Dunes')).toHaveCount(0);
  await expect(rowWith(page, 'Sands')).toHaveCount(1);
});

test('an administrator imports a file in another encoding, with other headers and branch codes', async ({ page, region }) => {
  await addLibrary(region, { code: 'HAR', name: 'Harbour' });
  await signInToConsole(page, (await addStaff(region)).username, 'imports');
  const buffer = Buffer.from('Titre;Branch;Copies\nCafé society;PORT;2\nBroken;PORT;lots\n', 'latin1');
  await page.getByLabel('Catalogue file').setInputFiles({ name: 'stock.csv', mimeType: 'text/csv', buffer });

  await expect(page.getByRole('alert')).toContainText('not UTF-8');
  await expect(button(page, 'Start the import')).toBeDisabled();
  await page.getByLabel('Encoding').selectOption('windows-1252');
  await page.getByLabel('title (required)').selectOption('Titre');
  await expect(rowWith(page, 'Café society')).toBeVisible();
  await page.getByRole('combobox', { name: 'PORT' }).selectOption('Harbour');
  await expect(page.getByRole('list', { name: 'Warnings' })).toBeHidden();
  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'Start the import').click();
  await expect(shown(page, 'Finished')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('link', { name: 'Download rejected rows' }).click()]);
  expect(Buffer.concat(await (await download.createReadStream()).toArray()).toString()).toContain('Broken,PORT,lots');

  await region.db.updateTable('importJobs').set({ state: 'running', touchedAt: new Date(0) }).execute();
  await page.reload();
  await expect(shown(page, 'The server restarted')).toBeVisible();
  await button(page, 'Run again').click();
  await expect(shown(page, 'Finished')).toBeVisible();
  await openPage(page, 'Catalogue');
  await expect(rowWith(page, 'Café society').getByRole('cell').last()).toHaveText('2');
});
