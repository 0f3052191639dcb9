import { parseDay, parseWeek } from '@library/domain/hours/parseHours';
import { openStatus } from '@library/domain/hours/status';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { runImportOfText } from '../../src/services/imports/importer';
import { librariesImporter } from '../../src/services/imports/libraries';
import { uploadPhoto } from '../../src/services/libraries/photos';
import { callsTo } from '../accounts/calls';
import { addStaff, staffHeaders } from '../support/factories';
import { openTestRegion } from '../support/region';

const region = await openTestRegion({ TIME_ZONE: 'Asia/Tokyo' });
const app = await region.app();
const { call } = callsTo(app);
const admin = await addStaff(region);
afterAll(() => (vi.unstubAllEnvs(), region.close()));

const asAdmin = async (route, body?) => call(route, await staffHeaders(region, admin), body);
const add = async (fields = {}) => (await asAdmin('POST /staff/libraries', { name: 'Quay', ...fields })).body;
const week = parseWeek('Mon-Thu 10:00-13:00, 14:00-17:00; Fri 20:00-02:00');
const daily = { week: parseWeek('Daily 09:00-17:00') };
const mondays = { week, closures: [{ every: 'month', weekday: 0, nth: [2, 4] }] };
const fair = { week, exceptions: [{ from: '2027-03-07', to: '2027-03-07', periods: parseDay('10-4'), note: 'Fair' }] };

test.each([
  ['on Monday in London and Sunday on the phone', { week }, '2027-03-01T03:00Z', 'Closed, opens 10:00'],
  ['on Sunday in London and Monday on the server', { week }, '2027-03-07T16:00Z', 'Closed, opens Mon 10:00'],
  ['at lunch', { week }, '2027-03-01T13:30Z', 'Closed, opens 14:00'],
  ['near closing', { week }, '2027-03-01T16:40Z', 'Closes in 20 min'],
  ['in the small hours', { week }, '2027-03-06T00:30Z', 'Open until 02:00'],
  ['when the clocks go forward', daily, '2027-03-28T08:00Z', 'Open until 17:00'],
  ['when the clocks go back', daily, '2027-10-31T08:30Z', 'Closed, opens 09:00'],
  ...['01', '15', '29'].map((day) => [`on Monday ${day}`, mondays, `2027-03-${day}T10:30Z`, 'Open until 13:00']),
  ...['08', '22'].map((day) => [`on Monday ${day}`, mondays, `2027-03-${day}T10:30Z`, 'Closed, opens Tue 10:00']),
  ['on a special Sunday', fair, '2027-03-07T12:00Z', 'Open until 16:00', 'Fair'],
  ['with no hours', {}, '2027-03-07T12:00Z', 'Hours not listed'],
])('a London library, served from Tokyo to San Francisco, %s', async (_, hours, instant, label, note = undefined) => {
  vi.stubEnv('TZ', 'Asia/Tokyo');
  region.setTime(instant);
  const { id } = await add({ hours, timeZone: 'Europe/London' });
  const listed = (await call('GET /libraries')).body.items.find((library) => library.id === id);
  const page = (await call(`GET /libraries/${id}`)).body;
  vi.stubEnv('TZ', 'America/Los_Angeles');
  for (const { outlook } of [listed, page]) {
    const status = openStatus(outlook, Date.parse(instant));
    expect([status.label, status.note]).toEqual([label, note]);
  }
});

test('00:00-00:00 is imported with a warning and no status', async () => {
  const { warnings } = await runImportOfText(region, librariesImporter, 'name,monday\nVague,00:00-00:00\n');
  expect(warnings).toEqual([{ at: 2, reason: expect.stringContaining('closed in some files and open all day') }]);
  expect((await call('GET /libraries')).body.items.find(({ name }) => name === 'Vague').outlook).toBeNull();
});

test('an edit renews the ETag, and a second edit of the same version is refused', async () => {
  region.setTime('2027-03-01T10:00Z');
  const library = await add();
  const known = { 'if-none-match': (await call('GET /libraries')).headers.etag };
  expect((await call('GET /libraries', known)).status).toBe(304);
  const save = (name) => asAdmin(`PUT /staff/libraries/${library.id}`, { ...library, name });
  expect((await save('First')).status).toBe(200);
  expect(await save('Second')).toMatchObject({ status: 409, body: { code: 'edit_conflict' } });
  expect((await call('GET /libraries', known)).body.items).toContainEqual(expect.objectContaining({ name: 'First' }));
});

test('a photo is resized and stripped of metadata', async () => {
  const taken = sharp({ create: { width: 3200, height: 1600, channels: 3, background: 'red' } });
  const { id } = await uploadPhoto(
    region,
    await taken
      .withExif({ IFD0: { Artist: 'Ada' } })
      .jpeg()
      .toBuffer(),
  );
  const { photos } = await add({ photos: [{ id, alt: 'A red wall' }] });
  const { width, exif } = await sharp((await app.inject(photos[0].url)).rawPayload).metadata();
  expect([width, exif]).toEqual([1600, undefined]);
});

test('an announcement reaches every library once, and expires', async () => {
  region.setTime('2027-03-01T03:00Z');
  const libraryIds = [(await add({ hours: daily })).id, (await add({ hours: daily })).id];
  const announcement = {
    libraryIds,
    exception: { from: '2027-03-01', to: '2027-03-01' },
    notice: { title: 'Snow', until: '2027-03-01' },
  };
  for (let time = 0; time < 2; time++) await asAdmin('POST /staff/libraries/announcements', announcement);
  for (const id of libraryIds) {
    const { notices, schedule } = (await call(`GET /libraries/${id}`)).body;
    expect([notices, schedule[0]]).toMatchObject([[{ title: 'Snow' }], { periods: [], source: 'exception' }]);
  }
  region.setTime('2027-03-01T15:01Z');
  expect((await call(`GET /libraries/${libraryIds[0]}`)).body.notices).toEqual([]);
});
