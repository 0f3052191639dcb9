import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { readLibraries } from '../../src/repositories/libraries';
import { runImport, runImportOfText } from '../../src/services/imports/importer';
import { librariesImporter } from '../../src/services/imports/libraries';
import { exportLibraries } from '../../src/services/libraries/csv/export';
import { openTestRegion } from '../support/region';
import { samplePath } from '../support/samples';

const region = await openTestRegion();
afterAll(() => region.close());
const load = (file) => runImport(region, librariesImporter, samplePath(`libraries/${file}`), {});

test('Plymouth’s directory keeps its hours, coordinates and services, and its export imports unchanged', async () => {
  expect(await load('plymouth.csv')).toMatchObject({ rejected: [], warnings: [] });
  const central = (await readLibraries(region.db)).find(({ name }) => name === 'Central Library');
  expect(central).toMatchObject({ lat: expect.closeTo(50.3732, 3), lng: expect.closeTo(-4.1429, 3) });
  expect([central.hours.week[3], central.hours.week[6]]).toEqual([[{ opens: '08:30', closes: '20:00' }], []]);
  expect(central.services.map(({ name }) => name)).toContain('Roof terrace');
  expect(central.services.map(({ name }) => name)).not.toContain('Café');
  const exported = await text(Readable.from(await exportLibraries(region)));
  expect(await runImportOfText(region, librariesImporter, exported)).toMatchObject({
    created: 0,
    updated: 0,
    rejected: [],
  });
});

test('the UK’s directory keeps staffed and unstaffed hours, and accounts for every row', async () => {
  const { read, created, updated, unchanged, rejected, warnings } = await load('uk-schema.csv');
  expect([read, rejected.length]).toEqual([4231, 478]);
  expect(created + updated + unchanged + rejected.length).toBe(read);
  const libraries = await readLibraries(region.db);
  expect(libraries.find(({ name }) => name === 'Airyhall Library').hours.week[5]).toEqual([
    { opens: '10:00', closes: '13:00' },
    { opens: '14:00', closes: '17:00' },
  ]);
  expect(
    libraries.filter(({ hours }) => hours.week?.flat().some((period) => period.selfService)).length,
  ).toBe(15);
  expect(warnings.filter(({ reason }) => reason.includes('kept as text'))).toHaveLength(
    libraries.filter(({ hours }) => hours.text).length,
  );
  expect(await load('uk-schema.csv')).toMatchObject({ created: 0, updated: 0 });
});
