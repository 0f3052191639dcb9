import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { announce } from '../server/src/services/libraries/editing';
import { getLibraryRecord } from '../server/src/services/libraries/reading';
import { addLibrary, addStaff } from '../server/test/support/factories';
import { openPage, rowWith, signInToConsole } from './support/console';
import { accessFaults, button, expect, shown, test } from './support/test';

const field = (page: Page, name: string, row?: string) =>
  (row ? page.getByRole('group', { name: row, exact: true }) : page).getByLabel(name, { exact: true }).first();
const preview = (page: Page) => page.getByRole('region', { name: 'Preview' });

async function fill(page: Page, values: Record<string, string>, row?: string) {
  for (const [name, value] of Object.entries(values)) await field(page, name, row).fill(value);
}

async function add(page: Page, noun: string, values: Record<string, string>) {
  await button(page, `Add ${noun}`).click();
  await fill(page, values, `${noun} 1`);
}

async function save(page: Page) {
  const answer = page.waitForResponse((response) => response.request().method() === 'PUT');
  await button(page, 'Save').click();
  expect((await answer).status()).toBe(200);
  await expect(button(page, 'Save')).toHaveAttribute('aria-busy', 'false');
}

test('an administrator writes a whole page, and sees it before saving', async ({ page, region }) => {
  await signInToConsole(page, (await addStaff(region)).username, 'libraries');
  await button(page, 'Add a library').click();
  await field(page, 'Name').fill('Harbour');
  await button(page, 'Add').click();

  await fill(page, { Introduction: 'By the **quay**. <img src=x onerror=alert(1)>', Latitude: '50.1', Longitude: '0' });
  await expect(preview(page)).toContainText('By the quay. <img src=x onerror=alert(1)>');
  await expect(preview(page).locator('img')).toHaveCount(0);
  expect(await accessFaults(page)).toEqual([]);
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();

  await button(page, 'Hours').click();
  await field(page, 'This library has regular hours').check();
  await fill(page, { Monday: '9-1, 2-5, 7pm-1am self-service', Saturday: 'mornings' });
  await button(page, 'Copy Monday to empty weekdays').click();
  await button(page, 'About').click();
  await button(page, 'Save').click();
  await expect(field(page, 'Saturday')).toHaveAccessibleDescription(/"mornings" is not hours/);
  await expect(field(page, 'Saturday')).toBeFocused();
  await field(page, 'Saturday').fill('10-1');
  await add(page, 'dated change', { 'First day': '2090-03-01', Reason: 'Painting' });
  await add(page, 'recurring closure', { Reason: 'Training' });
  await field(page, 'Last').check();
  await add(page, 'season', { Name: 'Summer', 'First day': '2030-07-01', 'Last day': '2030-08-31', Saturday: '' });
  await button(page, 'Next month').click();
  await expect(preview(page).getByRole('button', { name: /^Mon.*: Closed$/ })).not.toHaveCount(0);
  await expect(preview(page)).toContainText('Recurring closure: Training');
  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'Photos').click();
  for (const [at, background] of ['navy', 'teal'].entries()) {
    const buffer = await sharp({ create: { width: 64, height: 48, channels: 3, background } })
      .png()
      .toBuffer();
    await field(page, 'Add a photo').setInputFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
    await field(page, 'Caption', `photo ${at + 1}`).fill(background);
  }
  await field(page, 'Description', 'photo 1').fill('The door');
  await button(page, 'Move photo 2 up').press('Enter');
  await expect(button(page, 'Move photo 1 up')).toBeFocused();

  await button(page, 'News').click();
  await add(page, 'notice', { Headline: 'New lift', 'Show until': '2090-01-01' });
  await add(page, 'event', { Title: 'Rhyme time', Date: '2090-01-02', Starts: '10:30' });
  await button(page, 'Facilities').click();
  await field(page, 'Lift').selectOption('No');
  await add(page, 'service', { Name: 'Wi-Fi' });
  await button(page, 'Remove service 1').click();
  await button(page, 'Put the service back').click();
  await button(page, 'Floors').click();
  await add(page, 'floor', { Name: 'Ground' });
  await add(page, 'room', { Name: 'Archive' });
  await field(page, 'Has its own hours').check();
  await field(page, 'Tuesday').fill('2-4');
  await expect(preview(page)).toContainText('Tue 14:00–16:00');

  await button(page, 'Save').click();
  await expect(field(page, 'Description', 'photo 1')).toHaveAccessibleDescription(/must describe the photo/);
  expect(await accessFaults(page)).toEqual([]);
  await field(page, 'Description', 'photo 1').fill('The desk');
  await save(page);

  const { id } = await region.db.selectFrom('libraries').select('id').executeTakeFirstOrThrow();
  const { version, updatedAt, ...saved } = await getLibraryRecord(region, id);
  expect(saved.hours.week![4]).toEqual([
    { opens: '09:00', closes: '13:00' },
    { opens: '14:00', closes: '17:00' },
    { opens: '19:00', closes: '01:00', selfService: true },
  ]);
  expect(saved).toMatchObject({
    lng: 0,
    hours: {
      seasons: [{ from: '07-01', to: '08-31' }],
      closures: [{ every: 'month', weekday: 0, nth: [1, -1] }],
      exceptions: [{ from: '2090-03-01', to: '2090-03-01', periods: [] }],
    },
    photos: [
      { caption: 'teal', alt: 'The desk' },
      { caption: 'navy', alt: 'The door' },
    ],
    notices: [{ title: 'New lift', from: null }],
    events: [{ starts: '10:30', ends: null }],
    access: { lift: false, toilet: null },
    services: [{ name: 'Wi-Fi' }],
    floors: [{ rooms: [{ name: 'Archive' }] }],
  });

  // Opening the page and saving it untouched changes nothing.
  await button(page, 'Close').click();
  await button(page, 'Harbour').click();
  await save(page);
  expect(await getLibraryRecord(region, id)).toMatchObject({ ...saved, version: version + 1 });
});

test('the second of two editors keeps their work and loses nobody else’s', async ({ page, context, region }) => {
  const harbour = await addLibrary(region, { name: 'Harbour' });
  await addLibrary(region, { name: 'Abbey' });
  const { id, username } = await addStaff(region, [harbour.id]);
  await signInToConsole(page, username, 'libraries');
  await expect(button(page, 'Add a library')).toHaveCount(0);
  await button(page, 'Abbey').click();
  await expect(preview(page)).toContainText('Abbey');
  await expect(button(page, 'Save')).toHaveCount(0);
  await button(page, 'Close').click();

  await button(page, 'Harbour').click();
  await fill(page, { Phone: '111', Address: '1 Quay Street', Introduction: 'Mine' });
  await button(page, 'News').click();
  await add(page, 'notice', { Headline: 'Book sale', 'Show until': '2090-01-01' });

  const other = await context.newPage();
  await other.goto('/console/libraries');
  await button(other, 'Harbour').click();
  await fill(other, { Phone: '222', 'Town or district': 'Wrenmouth', Introduction: 'Theirs' });
  await save(other);
  await other.close();
  await announce(
    region,
    { id, username, role: 'librarian', libraryIds: [harbour.id] },
    {
      libraryIds: [harbour.id],
      notice: { title: 'Storm', text: '', important: true, from: null, until: '2090-01-01' },
    },
  );

  await button(page, 'Save').click();
  await expect(button(page, 'Combine')).toBeDisabled();
  expect(await accessFaults(page)).toEqual([]);
  await page.getByRole('radio', { name: 'Keep theirs 222' }).check();
  await page.getByRole('radio', { name: 'Keep mine Mine' }).check();
  await button(page, 'Combine').click();
  await save(page);
  expect(await getLibraryRecord(region, harbour.id)).toMatchObject({
    phone: '222',
    intro: 'Mine',
    address: '1 Quay Street',
    area: 'Wrenmouth',
    notices: [{ title: 'Book sale' }, { title: 'Storm' }],
  });
});

test('an administrator posts to many libraries, and sets the outline and the holidays', async ({ page, region }) => {
  const libraries = [await addLibrary(region, { name: 'Abbey' }), await addLibrary(region, { name: 'Harbour' })];
  await signInToConsole(page, (await addStaff(region)).username, 'libraries');
  await button(page, 'Post a closure or notice').click();
  await field(page, 'What to post').selectOption('Both');
  await fill(page, {
    'First day': '2090-02-02',
    'Last day': '2090-02-01',
    Headline: 'Snow',
    'Show until': '2090-02-03',
  });
  await button(page, 'Choose all').click();
  await button(page, 'Post').click();
  await expect(field(page, 'Last day')).toHaveAccessibleDescription(/not be before the first day/);
  expect(await accessFaults(page)).toEqual([]);
  await field(page, 'Last day').fill('2090-02-03');
  await button(page, 'Post').click();
  await expect(shown(page, 'Posted to 2 libraries.')).toBeVisible();
  for (const { id } of libraries) {
    expect(await getLibraryRecord(region, id)).toMatchObject({
      hours: { exceptions: [{ from: '2090-02-02', to: '2090-02-03', periods: [] }] },
      notices: [{ title: 'Snow' }],
    });
  }

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Export CSV' }).click();
  expect((await download).suggestedFilename()).toMatch(/^libraries.*\.csv$/);
  await button(page, 'Delete Abbey').click();
  await button(page, 'Delete').click();
  await expect(rowWith(page, 'Abbey')).toHaveCount(0);

  await button(page, 'Map outline').click();
  const choose = (text: string) =>
    field(page, 'Choose a GeoJSON file').setInputFiles({
      name: 'a.json',
      mimeType: 'text/plain',
      buffer: Buffer.from(text),
    });
  await choose('a,b');
  await expect(shown(page, 'a.json is not a GeoJSON file.')).toBeVisible();
  await choose('{"type":"Polygon","coordinates":[[[-4,50],[-3,50],[-3,51],[-4,50]]]}');
  await expect(page.getByRole('img', { name: 'The region’s outline' })).toBeVisible();
  await button(page, 'Close').click();

  await openPage(page, 'Region');
  await add(page, 'holiday', { Holiday: 'Christmas Day', Date: '2030-12-25' });
  await field(page, 'Every year').check();
  await button(page, 'Save holidays').click();
  await expect(shown(page, 'The holidays are saved.')).toBeVisible();
  expect((await (await page.request.get('/staff/holidays')).json()).items).toEqual([
    { name: 'Christmas Day', date: '12-25' },
  ]);
  expect(await accessFaults(page)).toEqual([]);
});
