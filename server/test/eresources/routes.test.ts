import { createHash } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@library/domain/limits';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { DraftBook } from '../../src/demo/eresources/packEpub';
import { saveTitle } from '../../src/services/catalogue/titles';
import { checkMedia, importMedia, prepareAllAgain } from '../../src/services/eresources/importMedia';
import { prepareInWorker } from '../../src/services/eresources/preparation';
import { discardStaleUploads } from '../../src/services/eresources/uploads';
import { addMember, addStaff, memberHeaders, staffHeaders } from '../support/factories';
import { makeMp3 } from '../support/makeAudio';
import { addEbook, makeEpub, zipOf } from '../support/makeEpub';
import { openTestRegion, type TestRegion } from '../support/region';

type Headers = Record<string, string>;
type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';
const COVER = '<svg xmlns="http://www.w3.org/2000/svg" width="20" height="30"><rect width="20" height="30"/></svg>';

let region: TestRegion;
let staff: Headers;
beforeAll(async () => {
  region = await openTestRegion();
  staff = await staffHeaders(region, await addStaff(region));
});
afterAll(() => region.close());

const call = async (headers: Headers, method: Method, url: string, payload?: object) =>
  (await region.app()).inject({ method, url, headers, payload });

function send(file: Buffer, method: Method = 'POST', url = '/staff/eresources/uploads') {
  const form = new FormData();
  form.append('file', new Blob([file]), 'book.epub');
  return call(staff, method, url, form);
}
const upload = async (book: Partial<DraftBook>) => (await send(await makeEpub(book))).json();
const newMember = async () => memberHeaders(region, await addMember(region));
const titleRow = (id: string) =>
  region.db.selectFrom('titles').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
const stored = async () =>
  (await readdir(region.media.root, { recursive: true })).filter((name) => name.includes('/')).sort();

async function onDisk(bytes: Buffer) {
  const path = join(region.settings.dataDir, 'incoming');
  await writeFile(path, bytes);
  return path;
}

test('an upload fills the details, and becomes a title with corrections', async () => {
  const draft = await upload({ title: 'Salt', subjects: ['Poetry'], language: 'en-GB', cover: COVER });
  expect(draft).toMatchObject({
    format: 'ebook',
    fields: { title: 'Salt', category: 'Poetry', language: 'en' },
    match: null,
  });
  expect((await call({}, 'GET', draft.coverUrl)).headers['content-type']).toBe('image/webp');

  const input = { uploadId: draft.id, licences: 2, title: 'Sea Salt', isbn: '0-7407-4847-5' };
  const refused = await call(staff, 'POST', '/staff/eresources', { ...input, licences: -1, isbn: '123' });
  expect(Object.keys(refused.json().fields).sort()).toEqual(['isbn', 'licences']);
  const made = (await call(staff, 'POST', '/staff/eresources', input)).json();
  expect(made).toMatchObject({ title: 'Sea Salt', licences: 2, coverUrl: draft.coverUrl });
  expect(await titleRow(made.titleId)).toMatchObject({ isbn: '9780740748479', category: 'Poetry' });
  expect((await call(staff, 'POST', '/staff/eresources', input)).json().code).toBe('upload_gone');
  expect((await call(staff, 'GET', '/staff/eresources?q=SALT+marsh')).json()).toMatchObject({
    total: 1,
    items: [made],
  });
  expect((await call(staff, 'GET', '/staff/eresources?q=%25')).json().total).toBe(0);
});

test('a file attached to a print title becomes an edition of its work', async () => {
  const print = await saveTitle(region, { title: 'Anonymous Verses', format: 'print', category: 'Poetry' });
  const { id } = await upload({ title: 'verses_final_2' });
  const { titleId } = (
    await call(staff, 'POST', '/staff/eresources', { uploadId: id, licences: 1, titleId: print.id })
  ).json();
  expect(await titleRow(titleId)).toMatchObject({
    workId: print.workId,
    title: print.title,
    format: 'ebook',
    category: 'Poetry',
  });

  const again = { uploadId: (await upload({ title: 'verses_final_3' })).id, licences: 1, titleId };
  expect((await call(staff, 'POST', '/staff/eresources', again)).json().code).toBe('has_file');
});

test('an import joins the print work, takes a fileless record, and doubles nothing', async () => {
  const print = await saveTitle(region, { title: 'Reeds', author: 'Marsh, Ada', format: 'print', category: 'Travel' });
  const path = await onDisk(await makeEpub({ title: 'Reeds', cover: COVER }));
  const before = await stored();
  expect(await checkMedia(region, path)).toMatchObject({ titleId: null, title: 'Reeds' });
  expect(await stored()).toEqual(before);

  const { titleId } = await importMedia(region, path, { licences: 2 });
  expect(await titleRow(titleId)).toMatchObject({ workId: print.workId, category: 'Travel' });
  const once = await stored();
  expect(await importMedia(region, path, { licences: 7 })).toMatchObject({ titleId, outcome: 'unchanged' });
  expect(await stored()).toEqual(once);
  expect((await call(staff, 'GET', `/staff/eresources/${titleId}`)).json().licences).toBe(7);

  const record = await saveTitle(region, { title: 'Rushes', author: 'Ada Marsh', format: 'ebook' });
  expect(await addEbook(region, { title: 'Rushes' })).toBe(record.id);
});

test('more licences make holds ready, and fewer end no loan', async () => {
  const titleId = await addEbook(region, { title: 'Queue' });
  const [reader, waiter] = [await newMember(), await newMember()];
  await call(reader, 'POST', '/loans', { titleId });
  await call(waiter, 'POST', '/reservations', { titleId });
  const set = async (licences: number) =>
    (await call(staff, 'PUT', `/staff/eresources/${titleId}`, { licences })).json();
  expect(await set(2)).toMatchObject({ licences: 2, activeLoans: 1, holds: 1 });
  expect((await call(waiter, 'GET', '/me/reservations')).json().items[0].state).toBe('ready');
  expect(await set(0)).toMatchObject({ licences: 0, activeLoans: 1 });
  expect((await call(reader, 'GET', `/eresources/${titleId}/file`)).statusCode).toBe(200);
});

test('the file needs an active loan, resumes by range, and can be replaced', async () => {
  const titleId = await addEbook(region, { title: 'Ranges' });
  const member = await newMember();
  const get = (headers: Headers = {}) => call({ ...member, ...headers }, 'GET', `/eresources/${titleId}/file`);
  expect((await get()).statusCode).toBe(403);
  const loan = (await call(member, 'POST', '/loans', { titleId })).json();

  const { rawPayload: whole } = await get();
  const etag = `"${createHash('md5').update(whole).digest('hex')}"`;
  expect([`"${loan.file.md5}"`, loan.file.size]).toEqual([etag, whole.length]);
  const rest = await get({ range: 'bytes=100-', 'if-range': etag });
  expect([rest.statusCode, rest.headers['content-range']]).toEqual([
    206,
    `bytes 100-${whole.length - 1}/${whole.length}`,
  ]);
  expect(rest.rawPayload).toEqual(whole.subarray(100));
  expect((await get({ range: 'bytes=-999999' })).rawPayload).toEqual(whole);
  expect((await get({ range: 'bytes=999999-' })).statusCode).toBe(416);
  expect((await get({ 'if-none-match': etag })).statusCode).toBe(304);

  const replace = (file: Buffer) => send(file, 'PUT', `/staff/eresources/${titleId}/file`);
  const before = await stored();
  expect((await replace(makeMp3(2))).json().message).toBe('That file is an audiobook, and this title is an e-book.');
  expect(await stored()).toEqual(before);
  expect((await replace(await makeEpub({ title: 'Ranges, corrected' }))).statusCode).toBe(200);
  expect((await stored()).length).toBe(before.length);
  expect((await get({ range: 'bytes=100-', 'if-range': etag })).statusCode).toBe(200);

  await call(member, 'POST', `/loans/${loan.id}/return`);
  expect((await get()).statusCode).toBe(403);
});

describe('refusals name the cause and store nothing', () => {
  const withBody = (body: string) => makeEpub({ chapters: [{ title: 'A', body }] });
  const withFile = (name: string, data: string | Buffer) => makeEpub({}, (files) => (files[name] = data));
  const patched = async (zip: Promise<Buffer>, from: string, to: string) =>
    Buffer.from((await zip).toString('latin1').replaceAll(from, to), 'latin1');
  /** A chapter of a megabyte whose entry in the zip's directory states another size. */
  const claiming = async (size: number) => {
    const zip = await withBody('a'.repeat(2 ** 20));
    zip.writeUInt32LE(size, zip.lastIndexOf('book/c1.xhtml') - 22);
    return zip;
  };
  const drm =
    '<encryption><EncryptedData><EncryptionMethod Algorithm="http://www.w3.org/2001/04/xmlenc#aes128-cbc"/></EncryptedData></encryption>';

  test.each<[string, () => Promise<Buffer>, RegExp]>([
    ['an empty file', async () => Buffer.alloc(0), /empty/],
    ['a PDF', async () => Buffer.from('%PDF-1.7\n'), /PDF/],
    ['half a zip', async () => (await makeEpub()).subarray(0, 1500), /zip is damaged/],
    ['a zip of something else', () => zipOf({ 'notes.txt': 'hello' }), /not an EPUB/],
    ['a path that climbs out', () => patched(withFile('xx/evil', 'x'), 'xx/evil', '../evil'), /leads outside/],
    ['an absolute path', () => patched(withFile('xevil', 'x'), 'xevil', '/evil'), /leads outside/],
    [
      'a chapter outside the book',
      () =>
        makeEpub(
          {},
          (files) => (files['book/package.opf'] = String(files['book/package.opf']).replace('c1', '../../c1')),
        ),
      /leads outside/,
    ],
    ['a file that unpacks too large', () => claiming(2 ** 30), /unpacks to more than 64 MB/],
    ['a file larger than it says', () => claiming(100), /zip is damaged/],
    ['deep nesting', () => withBody('<div>'.repeat(5000)), /nested too deeply/],
    ['deeply nested styles', () => makeEpub({ css: '@media all{'.repeat(5000) }), /nested too deeply/],
    ['DRM', () => withFile('META-INF/encryption.xml', drm), /DRM/],
  ])('%s', async (_name, make, reason) => {
    const before = await stored();
    const answer = await send(await make());
    expect(answer.json().message).toMatch(reason);
    expect([413, 422]).toContain(answer.statusCode);
    expect(await stored()).toEqual(before);
  });

  test('a book past the caps on time or memory', async () => {
    const path = await onDisk(await withBody('<b>a</b>'.repeat(2_000_000)));
    const job = { path, name: 'heavy', zipPath: `${path}.zip` };
    await expect(prepareInWorker(job, { heapMb: 64, ms: 100_000 })).rejects.toThrow(/too much memory/);
    await expect(prepareInWorker(job, { heapMb: 1024, ms: 1 })).rejects.toThrow(/too long/);
  });
});

test('originals can be prepared again', async () => {
  const titleId = await addEbook(region, { title: 'Again' });
  const row = () =>
    region.db.selectFrom('eresources').selectAll().where('titleId', '=', titleId).executeTakeFirstOrThrow();
  const before = await row();
  await rm(region.media.pathOf(before.fileKey));
  const changed: unknown[] = [];
  await prepareAllAgain(region, (id, outcome) => outcome !== 'unchanged' && changed.push([id, outcome]));
  expect(changed).toEqual([[titleId, 'changed']]);
  expect(await stored()).toContain((await row()).fileKey);
  expect((await row()).fileMd5).toBe(before.fileMd5);
});

test('an upload that nobody finishes is gone after a day', async () => {
  const { coverUrl } = await upload({ title: 'Forgotten', cover: COVER });
  await discardStaleUploads(region);
  expect((await call({}, 'GET', coverUrl)).statusCode).toBe(200);
  region.advance(DAY_MS + 1000);
  await discardStaleUploads(region);
  expect((await call({}, 'GET', coverUrl)).statusCode).toBe(404);
});
