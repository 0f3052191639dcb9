import { borrow, returnEarly } from '../../server/src/services/lending/loans';
import { ownReservations, reserve } from '../../server/src/services/lending/reservations';
import { addLicensedTitle, addMember, addStaff, addTitle, staffHeaders } from '../../server/test/support/factories';
import { accessFaults, button, expect, shown, signIn, submitSignIn, tab, test } from '../support/test';
import { cardBarcode, printScene, scanScreen } from './support';

test('2. Guest on Home: tap Reserve on a print title → Sign-in screen opens; after sign-in, returns to the title', async ({
  page,
  region,
  standIn,
}) => {
  const { title, harbour, ben } = await printScene(region);
  await expect(async () => {
    await page.goto('/app/');
    await shown(page, 'Middlemarch').click({ timeout: 5000 });
  }).toPass();
  await button(page, 'Reserve').click();
  await expect(page).toHaveURL(/sign-in/);
  await submitSignIn(page, ben.memberNo);
  await expect(page).toHaveURL(`/app/titles/${title.id}`);

  const pickup = page.getByRole('combobox', { name: 'Pickup library' });
  await expect(pickup.getByRole('option')).toHaveText(['Harbour Library', 'Central Library']);
  await expect(pickup).toHaveValue(harbour.id);
  expect(await accessFaults(page)).toEqual([]);
  await pickup.selectOption({ label: 'Central Library' });

  standIn.set({ fault: 'offline', path: '/reservations' });
  await button(page, 'Reserve').click();
  await expect(shown(page, 'No connection')).toBeVisible();
  standIn.set({});
  expect(await ownReservations(region, ben.id)).toEqual([]);
  await button(page, 'Retry').click();
  await expect(shown(page, 'Position 1 in the queue Pickup at Central Library')).toBeVisible();
});

test('4. Member with 5 active e-loans: tap Borrow → refused with a limit message', async ({ page, region }) => {
  const ada = await addMember(region);
  for (let count = 0; count < 5; count++) await borrow(region, ada.id, (await addLicensedTitle(region, 1)).id);
  const sixth = await addLicensedTitle(region, 1);
  await signIn(page, ada.memberNo);
  await page.goto(`/app/titles/${sixth.id}`);
  await button(page, 'Borrow').click();
  await expect(page.getByRole('alert')).toContainText('You have reached the limit of 5 e-loans');
  await expect(button(page, 'Read')).toBeHidden();

  await page.goto('/app/loans');
  await expect(page.getByText('14 days left')).toHaveCount(5);
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Return').first().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Return', exact: true }).click();
  await expect(page.getByText('14 days left')).toHaveCount(4);
  await tab(page, 'History').click();
  await expect(page.getByText('Returned', { exact: true })).toBeVisible();
});

test('5. E-book with all licences loaned: tap Hold → reservation waiting with position shown; after one return it becomes ready', async ({
  page,
  region,
}) => {
  const [title, ada, reader] = [await addLicensedTitle(region, 1), await addMember(region), await addMember(region)];
  const loan = await borrow(region, reader.id, title.id);
  await signIn(page, ada.memberNo);
  await page.goto(`/app/titles/${title.id}`);
  await button(page, 'Hold').click();
  await expect(shown(page, 'On hold · Waiting')).toBeVisible();
  await expect(shown(page, 'Position 1 in the queue')).toBeVisible();

  await returnEarly(region, reader.id, loan.id);
  await page.goto('/app/');
  await page.getByRole('link', { name: /1 reservation ready/ }).click();
  await expect(tab(page, 'Reservations')).toHaveAttribute('aria-selected', 'true');
  await page.getByRole('link', { name: /Ready.*Borrow it by/ }).click();
  await button(page, 'Borrow').click();
  await expect(button(page, 'Read')).toBeVisible();
});

test('9. Member on Card screen: wait 60 s → barcode changes', async ({ page, context, region, standIn }) => {
  const { central, ada } = await printScene(region);
  const headers = await staffHeaders(region, await addStaff(region));
  const atDesk = async (code: string) => {
    const url = `/staff/desk/${central.id}/borrower`;
    return (await (await region.app()).inject({ method: 'POST', url, headers, body: { code } })).json();
  };
  await page.clock.install();
  await signIn(page, ada.memberNo);
  await page.goto('/app/card');
  await expect(shown(page, /Refreshes in \d+ s/)).toBeVisible();
  await expect(shown(page, `Member ID ••••${ada.memberNo.slice(-3)}`)).toBeVisible();
  const first = await scanScreen(page);
  expect((await atDesk(first)).name).toBe('Ada Whitlock');

  region.advance(60_000);
  await page.clock.fastForward(60_000);
  await expect(cardBarcode(page)).not.toHaveAccessibleName(`Card barcode ${first}`);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 360, height: 640 });
  const second = await scanScreen(page);
  expect([(await atDesk(first)).code, (await atDesk(second)).name]).toEqual(['card_expired', 'Ada Whitlock']);
  expect(await accessFaults(page)).toEqual([]);

  // The last token is still there after a restart with no connection.
  await context.setOffline(true);
  await expect(shown(page, 'Offline — may be rejected')).toBeVisible();
  const last = (await cardBarcode(page).getAttribute('aria-label'))!.slice(-18);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('answers'))).toContain(last);
  standIn.set({ fault: 'offline' });
  await context.setOffline(false);
  await page.reload();
  await expect(shown(page, 'Offline — may be rejected')).toBeVisible();
  expect(await scanScreen(page)).toBe(last);
});

test('10. New purchase request with a 9-digit ISBN → validation error; with a valid held ISBN → duplicate message with a title link', async ({
  page,
  region,
}) => {
  const { title, ada } = await printScene(region);
  await addTitle(region, { title: 'Emma', author: 'Jane Austen', isbn: '9780141439587', year: 2003 });
  const field = (name: string) => page.getByRole('textbox', { name });
  await signIn(page, ada.memberNo);
  await page.goto('/app/requests');
  await expect(shown(page, 'No requests yet')).toBeVisible();
  await button(page, 'New request').click();

  await field('ISBN').fill('014143954');
  await button(page, 'Submit request').click();
  await expect(shown(page, 'An ISBN has 10 or 13 digits.')).toBeVisible();
  await expect(shown(page, 'Enter the title.')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  // A prefill follows the ISBN, but never replaces what was typed.
  await field('Author').fill('Mary Ann Evans');
  await field('ISBN').fill('978-0-14-143958-7');
  await expect(field('Year')).toHaveValue('2003');
  await field('ISBN').fill('0-14-143954-8');
  await expect(field('Title')).toHaveValue('Middlemarch');
  await expect(field('Year')).toHaveValue('');
  await expect(field('Author')).toHaveValue('Mary Ann Evans');

  const refused = page.waitForResponse((answer) => answer.url().endsWith('/requests') && answer.status() === 409);
  await button(page, 'Submit request').click();
  await refused;
  await expect(shown(page, 'We already have “Middlemarch”')).toBeVisible();
  await page.getByRole('link', { name: 'View the title' }).click();
  await expect(page).toHaveURL(`/app/titles/${title.id}`);

  await button(page, 'Back').click();
  await expect(field('Author')).toHaveValue('Mary Ann Evans');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'No requests yet')).toBeVisible();
});

test("11. Member with a waiting reservation: tap Cancel → state cancelled, and other members' positions shift down", async ({
  page,
  region,
}) => {
  const { title, ada, ben } = await printScene(region);
  await reserve(region, ada.id, { titleId: title.id });
  expect((await reserve(region, ben.id, { titleId: title.id })).position).toBe(2);
  await signIn(page, ada.memberNo);
  await page.goto('/app/loans');
  await expect(shown(page, 'No current loans')).toBeVisible();
  await tab(page, 'Reservations').click();
  await expect(shown(page, 'Position 1 in the queue')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(shown(page, 'Cancelled')).toBeVisible();
  await expect(button(page, 'Cancel')).toBeHidden();
  expect(await ownReservations(region, ben.id)).toMatchObject([{ state: 'waiting', position: 1 }]);

  await page.reload();
  await expect(tab(page, 'Reservations')).toHaveAttribute('aria-selected', 'true');
});
