import type { Page } from '@playwright/test';
import { borrow } from '../../server/src/services/lending/loans';
import type { Region } from '../../server/src/services/region';
import { addMember } from '../../server/test/support/factories';
import { expect, signIn, tab } from './test';

export const shelfCard = (page: Page, title: string) => page.getByRole('listitem', { name: title, exact: true });
export const cardButton = (page: Page, title: string, name: string) =>
  shelfCard(page, title).getByRole('button', { name, exact: true });

/** The names in the shelf's folder of the browser's private storage. */
export const storedFiles = (page: Page) =>
  page.evaluate(async () => {
    const shelf = await (await navigator.storage.getDirectory()).getDirectoryHandle('shelf', { create: true });
    const names: string[] = [];
    for await (const name of shelf.keys()) names.push(name);
    return names.sort();
  });

/** Signs in a new member who has borrowed these titles on another device, and opens My Shelf. */
export async function signInWithLoans(page: Page, region: Region, titleIds: string[]) {
  const member = await addMember(region);
  const loans = [];
  for (const titleId of titleIds) loans.push(await borrow(region, member.id, titleId));
  await signIn(page, member.memberNo);
  await tab(page, 'My Shelf').click();
  return { member, loans };
}

export async function download(page: Page, title: string): Promise<void> {
  await cardButton(page, title, 'Download').click();
  await expect(shelfCard(page, title)).toContainText('Ready offline');
}

/** Waits until the browser has its own copy of the app, which serves the next page that is opened. */
export async function appIsKept(page: Page): Promise<void> {
  const state = () => page.evaluate(async () => (await navigator.serviceWorker.getRegistration())?.active?.state);
  await expect.poll(state, { timeout: 90_000 }).toBe('activated');
}

export async function goOffline(page: Page): Promise<void> {
  await appIsKept(page);
  await page.context().setOffline(true);
}
