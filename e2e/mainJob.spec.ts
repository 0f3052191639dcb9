import { addMember, PASSWORD } from '../server/test/support/factories';
import { addEbook, numberedChapter } from '../server/test/support/makeEpub';
import { doMainJob } from './support/mainJob';
import { test } from './support/test';

test('find a book, borrow it, read it, and reopen it offline at the same page', async ({ page, region, standIn }) => {
  await addEbook(region, { title: 'The Tide Clock', chapters: [1, 2, 3].map((number) => numberedChapter(number)) });
  const { memberNo } = await addMember(region);
  const chapter = { name: 'Chapter 2', opening: /^Chapter 2 / };
  await doMainJob(page, { url: standIn.url, title: 'The Tide Clock', memberNo, password: PASSWORD, chapter });
});
