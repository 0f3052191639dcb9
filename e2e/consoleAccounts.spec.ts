import { text } from 'node:stream/consumers';
import { addLibrary, addMember, addStaff, PASSWORD } from '../server/test/support/factories';
import { openPage, rowWith, signInToConsole } from './support/console';
import { accessFaults, button, expect, shown, test } from './support/test';

const field = (page, label: string) => page.getByRole('dialog').getByLabel(label, { exact: true });

test('staff add, find, suspend, export and erase a member, and the log has it all', async ({ page, region }) => {
  await addLibrary(region, { name: 'Harbour Library' });
  const existing = await Promise.all(Array.from({ length: 24 }, () => addMember(region)));
  await signInToConsole(page, (await addStaff(region)).username, 'members');
  await button(page, 'Next page').click();
  await expect(shown(page, '21–24 of 24')).toBeVisible();

  await button(page, 'Add member').click();
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('Zoë <b>Quill</b>\n');
  await expect(field(page, 'Member ID')).toBeFocused();
  await expect(field(page, 'Member ID')).toHaveAccessibleDescription('Member ID is required.');
  await page.keyboard.type(existing[0]!.memberNo);
  await field(page, 'Password').fill('first password');
  await button(page, 'Save').click();
  await expect(field(page, 'Member ID')).toHaveAccessibleDescription('Another member has this ID.');
  expect(await accessFaults(page)).toEqual([]);
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await field(page, 'Member ID').fill('Z-1');
  await button(page, 'Save').click();
  await expect(button(page, 'Add member')).toBeFocused();

  await page.getByRole('searchbox').pressSequentially('zoe');
  await expect(shown(page, '1–1 of 1')).toBeVisible();
  await page.reload();
  await button(page, 'Zoë <b>Quill</b>').press('Enter');
  await button(page, 'Suspend').click();
  await expect(button(page, 'Reinstate')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Export data' }).click(),
  ]);
  expect(JSON.parse(await text(await download.createReadStream())).member).toMatchObject({
    memberNo: 'Z-1',
    status: 'suspended',
  });
  await button(page, 'Erase member').click();
  await button(page, 'Erase').click();
  await expect(shown(page, 'No members match.')).toBeVisible();

  await openPage(page, 'Audit log');
  await expect(rowWith(page, 'member 25')).toContainText(['Erased', 'Exported', 'Suspended', 'Added']);
  expect(await accessFaults(page)).toEqual([]);
});

test('an administrator sets up the region and a librarian, who gets less', async ({ page, region }) => {
  const admin = await addStaff(region);
  await signInToConsole(page, admin.username);
  await expect(page.getByRole('link', { name: /To fetch 0/ })).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await page.getByRole('link', { name: 'Name the region' }).click();
  await addLibrary(region, { name: 'Harbour Library' });

  const naming = page.getByRole('region', { name: 'Name and time zone' });
  await naming.getByLabel('Name').fill('Wrenmouth Libraries');
  await page.getByLabel('Wording').fill('We keep your loans.');
  await openPage(page, 'Members');
  await button(page, 'Keep editing').click();
  await button(page, 'Publish').click();
  await expect(shown(page, /Version 2, published/)).toBeVisible();

  // A session that ends in the middle of a form loses nothing.
  await region.db.deleteFrom('staffSessions').execute();
  await naming.getByRole('button', { name: 'Save' }).click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await naming.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('banner')).toContainText('Wrenmouth Libraries');
  expect(await accessFaults(page)).toEqual([]);

  await openPage(page, 'Staff accounts');
  await rowWith(page, admin.username).click();
  await button(page, 'Remove account').click();
  await button(page, 'Remove').click();
  await expect(page.getByRole('alert')).toContainText('The region needs an administrator.');
  await page.keyboard.press('Escape');
  await page.keyboard.press('Escape');
  await button(page, 'Add account').click();
  await field(page, 'User name').fill('lena');
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Harbour Library').check();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Save').click();
  await expect(rowWith(page, 'lena')).toContainText('Harbour Library');

  await button(page, 'Sign out').click();
  await expect(page.getByLabel('User name')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await signInToConsole(page, 'lena', 'audit');
  await expect(shown(page, 'Only an administrator can open this page')).toBeVisible();
  await expect(page.getByRole('navigation', { name: 'Administration' })).toBeHidden();
});
