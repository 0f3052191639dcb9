import { afterAll, expect, test } from 'vitest';
import { readLibraries } from '../../src/repositories/libraries';
import { runImportOfText } from '../../src/services/imports/importer';
import { librariesImporter } from '../../src/services/imports/libraries';
import { openTestRegion } from '../support/region';

const region = await openTestRegion();
afterAll(() => region.close());

test('neither a row of totals nor a Markdown fence becomes a library', async () => {
  const file = '```csv\nname,monday\nQuay Library,10:00-17:00\nTotal,\n```\n';
  expect(await runImportOfText(region, librariesImporter, file)).toMatchObject({
    created: 1,
    rejected: [{ at: 4, reason: 'The row is a total, not a library.' }],
  });
  expect((await readLibraries(region.db)).map(({ name }) => name)).toEqual(['Quay Library']);
});
