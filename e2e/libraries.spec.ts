import { parseWeek } from '@library/domain/hours/parseHours';
import { libraryDraftSchema } from '@library/domain/schemas/libraryDraft';
import { seedLibraries } from '../server/src/demo/libraries';
import { createLibrary } from '../server/src/services/libraries/editing';
import { addCopy, addTitle } from '../server/test/support/factories';
import { accessFaults, button, expect, shown, test } from './support/test';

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

test('8. Location denied: open Libraries → alphabetical list and a banner on the map', async ({
  page,
  context,
  region,
}) => {
  await openThree(region);
  await context.grantPermissions([]);
  await page.goto('/app/libraries');
  await expect(rows(page)).toHaveText([/Abbey/, /Mill/, /Quay/]);
  await button(page, 'Map').click();
  await expect(shown(page, 'Location is off, so the map shows the whole region.')).toBeVisible();
  await button(page, 'Abbey').click();
  await page.getByRole('link', { name: /Abbey/ }).click();
  await expect(button(page, 'Search this library')).toBeVisible();
});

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

for (const colorScheme of ['light', 'dark']) {
  test(`the list, a page and the map pass axe in ${colorScheme}`, async ({ page, region }) => {
    await seedLibraries(region);
    await page.emulateMedia({ colorScheme });
    for (const [path, text] of [
      ['libraries', 'Abbey Library'],
      ['libraries/1', 'Floor guide'],
      ['map?library=1', 'Central Library'],
    ]) {
      await page.goto(`/app/${path}`);
      await expect(shown(page, text)).toBeVisible();
      expect(await accessFaults(page)).toEqual([]);
    }
  });
}
