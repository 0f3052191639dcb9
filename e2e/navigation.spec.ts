import { addMember } from '../server/test/support/factories';
import { accessFaults, button, expect, shown, signIn, tab, test } from './support/test';

test('the root leads to the app, whose tabs have addresses', async ({ page }) => {
  await page.goto('/');
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  await tab(page, 'Libraries').click();
  await expect(page).toHaveURL('/app/libraries');
  await page.reload();
  await expect(tab(page, 'Libraries')).toHaveAttribute('aria-selected', 'true');
});

test('a link that leads nowhere offers the way home', async ({ page }) => {
  await page.goto('/app/no/such/page');
  await expect(shown(page, 'That link leads nowhere')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Go to Home').click();
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});

test('a session that was ended elsewhere leads to sign-in at the next launch', async ({ page, region }) => {
  await signIn(page, (await addMember(region)).memberNo);
  await page.goto('about:blank');
  await region.db.deleteFrom('memberSessions').execute();
  await page.goto('/app/');
  await expect(page).toHaveURL('/app/sign-in');
});
