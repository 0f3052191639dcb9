import { samplePath } from '../server/test/support/samples';
import { MEMBER, withImportedRegion } from './support/commandLine';
import { doMainJob } from './support/mainJob';
import { test } from './support/test';

test('the main job, on a real catalogue and a real novel imported from the command line', async ({ page }) => {
  test.setTimeout(600_000);
  const imports = [
    ['catalogue', samplePath('marc/koha-952-a.mrc')],
    ['catalogue', samplePath('books/goodbooks-10k.csv')],
    ['media', samplePath('epub/war-and-peace.epub'), '--licences', '2'],
  ];
  const chapter = { name: /^II$/, opening: /^II Anna/ };
  await withImportedRegion(imports, (url) => doMainJob(page, { url, title: 'War and Peace', ...MEMBER, chapter }));
});
