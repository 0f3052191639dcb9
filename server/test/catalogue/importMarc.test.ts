import { expect, it } from 'vitest';
import { makeMarc, makeMarcXml } from '../support/makeMarc';
import { catalogueRegion, csv } from './support';

const at = catalogueRegion();
const file = (...records: Buffer[]) => Buffer.concat(records);
const fixed = (form = ' ') => `008 200304s2019    ko      ${form}     000 0 kor d`;
const NOVEL = ['100 1  $aRoe, Jo,$d1970-', '245 10 $aThe shore /$cJo Roe.'];

it('reads a whole record, the same from binary and XML', async () => {
  const record = [
    '001 17',
    fixed(),
    '020    $a9780160833083 (pt. 1)$z0740748475',
    '082 04 $a895.735',
    '100 1  $6880-01$aKim, Ho-yŏn,$d1974-$eauthor.',
    "245 10 $6880-02$aPulp'yŏnhan p'yŏnŭijŏm :$bsosŏl.$nVol. 2 /$cKim Ho-yŏn.",
    '264  1 $aSŏul :$bNamu,$c2021.',
    '490 0  $aNight shift ;$v4',
    '520    $aA shop.',
    '650  0 $aConvenience stores$vFiction.',
    '700 1  $aLee, Janet,$etranslator.',
    '880 1  $6100-01$a김 호연,',
    '880 10 $6245-02$a불편한 편의점 /',
  ];
  await at.load(makeMarc(record));
  expect(await at.titles()).toMatchObject([
    {
      title: "Pulp'yŏnhan p'yŏnŭijŏm",
      subtitle: 'sosŏl',
      volume: '2',
      author: 'Ho-yŏn Kim',
      contributors: ['Janet Lee'],
      originalTitle: '불편한 편의점',
      originalAuthor: '김 호연',
      isbn: '9780160833083',
      otherIsbns: ['9780740748479'],
      publisher: 'Namu',
      year: 2019,
      language: 'ko',
      series: 'Night shift',
      subjects: ['Convenience stores – Fiction'],
      category: 'Fiction',
      description: 'A shop.',
      addedAt: new Date('2020-03-04T12:00Z'),
    },
  ]);
  expect(await at.load(makeMarcXml([record], 'marc:'))).toMatchObject({ read: 1, unchanged: 1 });
});

it('stores MARC-8 as composed text, and rejects what is no title by position', async () => {
  const cafe = makeMarc(['245 00 $aCaf\xe2e'], { coding: ' ', encoding: 'latin1' });
  const report = await at.load(file(makeMarc(['100 1  $aNobody']), cafe.subarray(0, 30), Buffer.from('\x1d'), cafe));
  expect(report).toMatchObject({ read: 3, created: 1, rejected: [{ at: 1 }, { at: 2 }] });
  expect(await at.titles()).toMatchObject([{ title: 'Café' }]);
});

it('never merges through a cancelled ISBN', async () => {
  await at.load(makeMarc([...NOVEL, '020    $a9780160833083$z0740748475']));
  expect(await at.load(csv('title,author,isbn', 'The shore,Jo Roe,0740748475'))).toMatchObject({ created: 1 });
});

it('takes the format from the record, and keeps music and film out of the novel', async () => {
  const record = (id: number, type: string, ...more: string[]) => makeMarc([`001 ${id}`, ...NOVEL, ...more], { type });
  await at.load(
    file(
      record(1, 'nam', '007 cr', fixed(), '856 41 $uhttp://example.org'),
      record(2, 'nam', fixed('o'), '952    $aCEN$p1'),
      record(3, 'nim', '300    $a1 online resource (1 audio file)'),
      record(4, 'nim', fixed('s'), '300    $a9 audio discs'),
      record(5, 'njm', fixed('o')),
      record(6, 'ngm'),
    ),
  );
  expect((await at.titles()).map(({ format, medium }) => `${format} ${medium}`)).toEqual([
    'print book',
    'ebook book',
    'audiobook book',
    'print spoken',
    'print music',
    'print film',
  ]);
  expect(await at.works()).toEqual([0, 0, 0, 0, 4, 5]);
  expect(await at.copies()).toEqual([]);
});

it.each([
  ['Koha', '952    $00$10$aCEN$bHAR$oF ROE$pA1', '952    $aHAR$pA2$q2026-01-01', '952    $01$aCEN$pA3', undefined],
  [
    'Evergreen',
    '852 4  $bCEN$bHAR$jF ROE$pA1$sAvailable',
    '852 4  $bHAR$pA2$sChecked out',
    '949    $mOLD$iZ',
    undefined,
  ],
  ['Sirsi 949', '949    $aF ROE$iA1$mCEN$rY', '949    $iA2$mHAR$kCHECKEDOUT', '852    $bOLD', undefined],
  ['Sirsi 999', '999    $aF ROE$iA1$mcen', '999    $iA2$mHAR$rN', '999    $iA3$mCEN$lWITHDRAWN', undefined],
  [
    'a named field',
    '945    $lCEN$aF$bROE$iA1$s-',
    '945    $lHAR$iA2$smissing',
    '952    $aCEN$pZ',
    '945:library=l,call=ab,barcode=i,status=s',
  ],
])('reads the items of %s', async (_, first, second, ignored, itemField) => {
  expect(await at.load(makeMarc([...NOVEL, first, second, ignored]), { itemField })).toMatchObject({ warnings: [] });
  expect(await at.copies()).toMatchObject([
    { libraryId: at.central, barcode: 'A1', callNumber: 'F ROE', state: 'on_shelf' },
    { libraryId: at.harbour, barcode: 'A2', state: 'unavailable' },
  ]);
});

it('warns of an unknown branch, and adds its copies once it is mapped', async () => {
  const records = file(
    makeMarc(['245 00 $aOther']),
    makeMarc([...NOVEL, '952    $aCPL$p1', '952    $aCPL$p2', '952    $aHAR$p3']),
  );
  expect(await at.load(records)).toMatchObject({
    created: 2,
    warnings: [{ at: 2, reason: expect.stringContaining('"CPL": 2 copies') }],
  });
  await expect(at.load(records, { branches: { CPL: 'Nowhere' } })).rejects.toThrow('Nowhere');
  await expect(at.load(records, { itemField: '945' })).rejects.toThrow('item field');
  expect(await at.load(records, { branches: { cpl: 'Central' } })).toMatchObject({
    updated: 1,
    unchanged: 1,
    warnings: [],
  });
  expect(await at.copies()).toHaveLength(3);
});

it('follows a changed record, but leaves a lent copy and another system’s record of the same number', async () => {
  const record = (title: string, item: string) =>
    makeMarc(['001 9', '020    $a0740748475', `245 00 $a${title}`, `952    $aCEN$p1${item}`, `952    $aCEN$p2${item}`]);
  await at.load(record('The shor', ''));
  await at.region.db.updateTable('copies').set({ state: 'on_loan' }).where('barcode', '=', '1').execute();
  expect(await at.load(record('The shore', '$11'))).toMatchObject({ updated: 1 });
  expect((await at.copies()).map(({ state }) => state)).toEqual(['on_loan', 'unavailable']);

  await at.region.db.updateTable('copies').set({ state: 'on_shelf' }).execute();
  expect(await at.load(record('The shore', '$11'))).toMatchObject({ unchanged: 1 });
  const stranger = await at.load(makeMarc(['001 9', '245 00 $aTides', '952    $aCEN$p1']));
  expect(stranger).toMatchObject({ created: 1, warnings: [{ reason: expect.stringContaining('another title') }] });
  expect((await at.titles()).map(({ title }) => title)).toEqual(['The shore', 'Tides']);
  expect((await at.copies()).map(({ state }) => state)).toEqual(['on_shelf', 'on_shelf']);
});
