import { DAY_MS } from '@library/domain/limits';
import type { Page } from '@playwright/test';
import { issueCardToken } from '../../server/src/services/lending/card';
import { ownReservations, reserve } from '../../server/src/services/lending/reservations';
import { addCopy, addStaff, addTitle } from '../../server/test/support/factories';
import { openPage, rowWith, signInToConsole } from '../support/console';
import { accessFaults, button, expect, shown, signIn, test } from '../support/test';
import { printScene, scanScreen } from './support';

/** A scanner is a keyboard that types into whatever has the focus, and ends with Enter. */
const scan = (desk: Page, ...codes: string[]) => desk.keyboard.type(codes.map((code) => `${code}\n`).join(''));
const cardField = (desk: Page) => desk.getByLabel('Mobile card or member number');
const checkInField = (desk: Page) => desk.getByLabel('Copy barcode to check in');

test('a print book is reserved, fetched, lent to a scanned card, overdue, returned and ready for the next member', async ({
  page,
  context,
  region,
}) => {
  const { central, title, copy, ada, ben } = await printScene(region);
  const librarian = await addStaff(region, [central.id]);
  await signIn(page, ada.memberNo);
  await page.goto(`/app/titles/${title.id}`);
  await button(page, 'Reserve').click();
  await expect(shown(page, 'Reserved · Waiting')).toBeVisible();
  await reserve(region, ben.id, { titleId: title.id, pickupLibraryId: central.id });

  const desk = await context.newPage();
  await signInToConsole(desk, librarian.username, 'desk/to-fetch');
  await expect(rowWith(desk, 'Middlemarch')).toContainText('F ELI');
  await expect(checkInField(desk)).toBeFocused();
  await scan(desk, copy.barcode);
  await expect(shown(desk, 'Hold for Ada Whitlock')).toBeVisible();
  await expect(shown(desk, 'Nothing to fetch.')).toBeVisible();
  await desk.getByRole('link', { name: 'Ready', exact: true }).click();
  await expect(rowWith(desk, 'Middlemarch')).toContainText('Ada Whitlock');

  await page.goto('/app/loans/reservations');
  await expect(shown(page, 'Pick it up at Central Library by')).toBeVisible();
  await page.goto('/app/card');
  await expect(shown(page, /Refreshes in \d+ s/)).toBeVisible();
  await desk.keyboard.press('F2');
  await expect(cardField(desk)).toBeFocused();
  await scan(desk, await scanScreen(page), copy.barcode, copy.barcode);
  await expect(shown(desk, 'Already lent to this member')).toBeVisible();
  await expect(rowWith(desk, 'Middlemarch')).toHaveCount(1);
  expect(await accessFaults(desk)).toEqual([]);

  region.advance(23 * DAY_MS);
  await page.goto('/app/loans');
  await expect(page.getByRole('link', { name: /Middlemarch.*Overdue/ })).toBeVisible();

  await signInToConsole(desk, librarian.username, 'desk');
  await openPage(desk, 'Dashboard');
  await desk.getByRole('link', { name: /Overdue loans/ }).click();
  await expect(rowWith(desk, 'Middlemarch')).toContainText(new RegExp(`${copy.barcode}.*\\d days?`));
  await desk.keyboard.press('F4');
  await expect(checkInField(desk)).toBeFocused();
  await scan(desk, copy.barcode);
  await expect(rowWith(desk, 'Middlemarch')).toContainText(/Overdue, was due.*Hold for Ben Okafor/);
  expect(await ownReservations(region, ben.id)).toMatchObject([{ state: 'ready' }]);
  await page.goto('/app/loans/history');
  await expect(shown(page, 'Returned late')).toBeVisible();
});

test('a stale card is refused with the reason, and its books do not go to the member before', async ({
  page,
  region,
}) => {
  const { central, copy, ada, ben } = await printScene(region);
  const other = await addCopy(region, (await addTitle(region, { title: 'Emma' })).id, central.id);
  const { cardToken: stale } = await issueCardToken(region, ben.id);
  region.advance(61_000);
  await signInToConsole(page, (await addStaff(region)).username, 'desk');
  await page.getByRole('combobox', { name: 'Library' }).selectOption({ label: 'Central Library' });
  await expect(cardField(page)).toBeFocused();

  await scan(page, ada.memberNo, copy.barcode, stale, other.barcode);
  await expect(shown(page, 'This card code has expired')).toBeVisible();
  await expect(shown(page, `No member has the number ${other.barcode}`)).toBeVisible();
  await page.getByRole('heading', { name: 'Desk' }).click();
  await scan(page, ada.memberNo);
  await expect(page.getByRole('table', { name: 'Loans' }).getByRole('row')).toHaveText([/On loan/, /Middlemarch/]);
  await page.keyboard.press('Escape');
  await expect(cardField(page)).toBeFocused();
});

test('a purchase request goes from submitted to arrived', async ({ page, context, region }) => {
  const { central, ada } = await printScene(region);
  const wanted = await addTitle(region, { title: 'Kindred', author: 'Octavia E. Butler', year: 1979 });
  await signIn(page, ada.memberNo);
  await page.goto(`/app/titles/${wanted.id}`);
  await button(page, 'Add to purchase request').click();
  await expect(page.getByRole('textbox', { name: 'Author' })).toHaveValue('Octavia E. Butler');
  await page.getByRole('textbox', { name: 'Note' }).fill('For <our> reading group');
  await button(page, 'Submit request').click();
  await expect(shown(page, 'Submitted')).toBeVisible();
  await expect(shown(page, '2 of 3 requests left this month')).toBeVisible();

  const staff = await context.newPage();
  await signInToConsole(staff, (await addStaff(region, [central.id])).username);
  await openPage(staff, 'Purchase requests');
  for (const state of ['Reviewing', 'Accepted', 'Arrived']) {
    await button(staff, 'Kindred').click();
    await expect(shown(staff, 'For <our> reading group')).toBeVisible();
    await staff.getByLabel('State').selectOption(state);
    await staff.getByLabel('Note to the member').fill(`Now ${state.toLowerCase()}.`);
    await button(staff, 'Save').click();
    await expect(state === 'Arrived' ? shown(staff, 'No requests here.') : rowWith(staff, state)).toBeVisible();
    await page.reload();
    await expect(page.getByText(state, { exact: true })).toBeVisible();
    await expect(shown(page, `Now ${state.toLowerCase()}.`)).toBeVisible();
  }
  expect(await accessFaults(page)).toEqual([]);
});
