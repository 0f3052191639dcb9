import type { Page } from '@playwright/test';
import { PASSWORD } from '../../server/test/support/factories';
import { DESKTOP } from './browser';
import { button, expect } from './test';

/** Signs in to the console in a desktop-sized window, at `path` below it. Make the account with `addStaff`. */
export async function signInToConsole(page: Page, username: string, path = '', password = PASSWORD): Promise<void> {
  await page.setViewportSize(DESKTOP.viewport);
  await page.goto(`/console/${path}`);
  await page.getByLabel('User name').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Sign out')).toBeVisible();
}

/** Follows a link of the sidebar. */
export const openPage = (page: Page, name: string) =>
  page.getByRole('banner').getByRole('link', { name, exact: true }).click();

export const rowWith = (page: Page, text: string | RegExp) => page.getByRole('row').filter({ hasText: text });
