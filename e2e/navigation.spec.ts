import { accessFaults, button, expect, shown, tab, test } from './support/test';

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
