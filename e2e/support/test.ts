import { test as base, expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { PASSWORD } from '../../server/test/support/factories';
import { startStandIn, type StandIn } from '../standIn/standIn';

export { expect };

/** Each test has a server and an empty region of its own, and fails if a page throws or calls another host. */
export const test = base.extend<{ standIn: StandIn; region: StandIn['region']; watchdog: void }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  standIn: async ({}, use) => {
    const standIn = await startStandIn();
    await use(standIn);
    await standIn.region.close();
  },
  region: ({ standIn }, use) => use(standIn.region),
  baseURL: ({ standIn }, use) => use(standIn.url),
  watchdog: [
    async ({ context }, use) => {
      const faults: string[] = [];
      context.on('weberror', (error) => faults.push(error.error().stack ?? error.error().message));
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && !['localhost', '127.0.0.1'].includes(hostname)) faults.push(request.url());
      });
      await use();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
/** Visible text only: screens below the top one stay in the page. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

/** Fills in the sign-in screen that is showing. */
export async function submitSignIn(page: Page, memberNo: string, password = PASSWORD): Promise<void> {
  await page.getByRole('textbox', { name: 'Member ID' }).fill(memberNo);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
}

export async function signIn(page: Page, memberNo: string, password = PASSWORD): Promise<void> {
  await page.goto('/app/sign-in');
  await submitSignIn(page, memberNo, password);
  await expect(page).not.toHaveURL(/sign-in/);
}

/** The serious and critical findings of axe on what is showing. */
export async function accessFaults(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({ iframes: false }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`));
}
