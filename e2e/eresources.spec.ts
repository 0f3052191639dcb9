import { ART, drawCover } from '../server/src/demo/eresources/drawings';
import { saveTitle } from '../server/src/services/catalogue/titles';
import { addMember, addStaff } from '../server/test/support/factories';
import { makeMp3 } from '../server/test/support/makeAudio';
import { makeEpub } from '../server/test/support/makeEpub';
import { PHONE } from './support/browser';
import { rowWith, signInToConsole } from './support/console';
import { accessFaults, button, expect, signIn, test } from './support/test';

const file = (name: string, buffer: Buffer) => ({ name, buffer, mimeType: 'application/octet-stream' });

test('an uploaded EPUB reaches a member’s screen', async ({ page, region }) => {
  await signInToConsole(page, (await addStaff(region)).username, 'eresources');
  const picker = page.getByLabel('Upload an e-book or audiobook');
  await picker.setInputFiles(file('scan.pdf', Buffer.from('%PDF-1.7')));
  await expect(page.getByRole('alert')).toContainText('This is a PDF');

  const cover = drawCover(['The River'], 'Ada Marsh', '#123', '#fff', ART.ship);
  await picker.setInputFiles(file('river.epub', await makeEpub({ cover })));
  const drawer = page.getByRole('dialog', { name: 'Add to the e-library' });
  await expect(drawer.getByLabel('Author')).toHaveValue('Ada Marsh');
  await expect(drawer.getByRole('img', { name: 'Cover' })).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await drawer.getByLabel('Title', { exact: true }).fill('The Long River');
  await button(page, 'Add').click();

  await rowWith(page, 'The Long River').click();
  await page.getByLabel('Licences').fill('4');
  await button(page, 'Save').click();
  await expect(rowWith(page, 'The Long River').getByRole('cell').nth(3)).toHaveText('4');

  const { titleId } = await region.db.selectFrom('eresources').select('titleId').executeTakeFirstOrThrow();
  await page.setViewportSize(PHONE.viewport);
  await signIn(page, (await addMember(region)).memberNo);
  await page.goto(`/app/titles/${titleId}`);
  await button(page, 'Borrow').click();
  await button(page, 'Read').click();
  const textOfFrames = () =>
    Promise.all(
      page.frames().map((frame) =>
        frame
          .locator('body')
          .innerText({ timeout: 1000 })
          .catch(() => ''),
      ),
    );
  await expect.poll(async () => (await textOfFrames()).join()).toContain('Chapter 1, paragraph 1, sentence 1 drifts');
  await expect(button(page, 'Next page')).toBeAttached();
});

test('an audiobook is attached to a print title, and its file replaced', async ({ page, region }) => {
  await saveTitle(region, { title: 'Salt Marsh', author: 'Bo Reed', format: 'print' });
  await signInToConsole(page, (await addStaff(region)).username, 'eresources');
  await page.getByLabel('Upload an e-book or audiobook').setInputFiles(file('take_3.mp3', makeMp3(5)));
  await page.getByLabel('Add as').selectOption('existing');
  await page.getByLabel('Search the catalogue').fill('salt marsh');
  await page.getByLabel('Catalogue title').selectOption({ label: 'Salt Marsh · Bo Reed · Print' });
  await button(page, 'Add').click();

  await rowWith(page, /Salt Marsh.*Audiobook/).click();
  await page.getByLabel('Replace the file').setInputFiles(file('take_4.mp3', makeMp3(100)));
  await expect(page.getByRole('dialog')).toContainText('1 chapter, 2 min');
});
