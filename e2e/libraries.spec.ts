import { parseWeek } from '@library/domain/hours/parseHours';
import { libraryDraftSchema } from '@library/domain/schemas/libraryDraft';
import { createLibrary } from '../server/src/services/libraries/editing';
import { addCopy, addTitle } from '../server/test/support/factories';
import { button, expect, shown, test } from './support/test';

const HERE = { latitude: 52.41234, longitude: 1.61234 };
const rows = (page) => page.getByTestId('library-list').getByRole('link');

async function openThree(region) {
  for (const [name, lat, hours] of [
    ['Quay', 52.42, 'Daily 24 hours'],
    ['Abbey', 53.4, 'Daily 24 hours'],
    ['Mill', 52.44, 'Daily closed'],
  ]) {
    const draft = libraryDraftSchema.parse({ name, lat, lng: 1.61, hours: { week: parseWeek(hours) } });
    const { id } = await createLibrary(region, { username: 'admin' }, draft);
    await addCopy(region, (await addTitle(region, { title: `Tales of the ${name}` })).id, id);
  }
}

test.describe('with location', () => {
  test.use({ geolocation: HERE, permissions: ['geolocation'] });

  test('Search narrows to nearby open libraries, and no position is sent', async ({ page, region }) => {
    await openThree(region);
    const sent = [];
    page.on('request', (request) => sent.push(request.url(), request.postData(), JSON.stringify(request.headers())));
    await page.goto('/app/search?q=tales');
    await expect(page.getByRole('link', { name: /Tales of/ })).toHaveCount(3);
    await button(page, 'Near me, open now').click();
    await expect(page.getByRole('link', { name: /Tales of/ })).toHaveText([/Quay/]);
    expect(sent.join(' ')).not.toMatch(/52\.41|1\.612/);
  });
});

test('a page once seen keeps its status without the server, and says when it was updated', async ({
  page,
  region,
  standIn,
}) => {
  await openThree(region);
  await page.goto('/app/libraries');
  await rows(page).filter({ hasText: 'Quay' }).click();
  await expect(button(page, 'Search this library')).toBeVisible();
  await page.waitForFunction(() => Object.values(localStorage).some((kept) => kept.includes('serviceDetails')));
  standIn.set({ fault: 'offline' });
  await page.reload();
  await expect(shown(page, /Last updated \d/)).toBeVisible();
  await expect(shown(page, 'Open now')).toBeVisible();
});
