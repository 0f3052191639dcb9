import { Refusal } from '@library/domain/errors';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readIso2709 } from '../../src/formats/marc/iso2709';
import { decodeMarc8 } from '../../src/formats/marc/marc8';
import { readMarcXml } from '../../src/formats/marc/marcxml';
import { allValues, type MarcResult } from '../../src/formats/marc/record';
import { entryFromMarc } from '../../src/services/imports/catalogue/fromMarc';
import { itemLayouts } from '../../src/services/imports/catalogue/marcItems';
import { makeMarc, makeMarcXml } from '../support/makeMarc';
import { collect, inPieces } from './support';

const lines = (title: string) => [
  '001 7',
  '008 260101s1999    enk           000 1 eng d',
  '100 1  $aRoe, Jo.',
  `245 10 $a${title}`,
];
const titlesIn = (results: MarcResult[]) =>
  results.map((result) => ('fault' in result ? result.at : allValues(result.record, '245', 'a')[0]));
const binary = (...records: Buffer[]) => collect(readIso2709(inPieces(Buffer.concat(records), 50)));
const xml = (text: string | Buffer) => collect(readMarcXml(inPieces(Buffer.from(text), 50)));
const [one, two, three] = ['One', 'Two é', 'Three'].map((title) => makeMarc(lines(title))) as [Buffer, Buffer, Buffer];

describe('MARC-8', () => {
  it.each([
    ['Caf\xe2e', 'Café'],
    ['\xa1\xe2od\xe2z', 'Łódź'],
    ['\x1b(NMIR\x1b(B!', 'мир!'],
    ['\x1b$1\x21\x30\x21\x1b(B', '一'],
    ['H\x1bb2\x1bsO', 'H₂O'],
    ['Stra\xc7e \xc8 \xae', 'Straße € ʼ'],
    ['&#x20AC;5', '€5'],
  ])('decodes %j', (bytes, text) => {
    expect(decodeMarc8(Buffer.from(bytes, 'latin1')).normalize()).toBe(text);
  });

  it('believes the bytes over the leader', async () => {
    const records = [' ', 'a'].flatMap((coding) => [
      makeMarc(lines('Caf\xe2e'), { coding, encoding: 'latin1' }),
      makeMarc(lines('Cafe\u0301'), { coding }),
    ]);
    expect(titlesIn(await binary(...records))).toEqual(Array(4).fill('Cafe\u0301'));
  });
});

describe('a damaged binary record', () => {
  it('is repaired when its length, offsets or terminator are wrong', async () => {
    const wrongLength = Buffer.concat([Buffer.from('99999'), two.subarray(5)]);
    const recoded = Buffer.from(makeMarc(lines('Two é'), { encoding: 'latin1' }).toString('latin1'));
    for (const damaged of [wrongLength, recoded, two.subarray(0, -1), Buffer.concat([Buffer.from('\r\n'), two])]) {
      expect(titlesIn(await binary(one, damaged, three, Buffer.from('\n')))).toEqual(['One', 'Two é', 'Three']);
    }
  });

  it('is otherwise reported by position', async () => {
    for (const damaged of [two.subarray(0, 90), Buffer.from('rubbish\x1d')]) {
      expect(titlesIn(await binary(one, damaged, three))).toEqual(['One', 2, 'Three']);
    }
    expect(titlesIn(await binary(one, two.subarray(0, 90)))).toEqual(['One', 2]);
  });
});

describe('MARCXML', () => {
  const records = ['One', 'Two & é', 'Three'].map(lines);

  it('reads the same with a prefix, in an envelope and past comments', async () => {
    const plain = await xml(makeMarcXml(records));
    expect(titlesIn(plain)).toEqual(['One', 'Two & é', 'Three']);
    const prefixed = makeMarcXml(records, 'marc:');
    const enveloped = prefixed
      .replaceAll('<marc:record>', '<record><header/><metadata>$&')
      .replaceAll('</marc:record>', '$&</metadata></record>');
    const commented = prefixed.replace('<marc:record>', '<!-- <record><leader>old</leader></record> -->$&');
    for (const variant of [prefixed, enveloped, commented]) expect(await xml(variant)).toEqual(plain);
  });

  it('reports a record that is not well formed, and reads on', async () => {
    const text = makeMarcXml(records);
    expect(titlesIn(await xml(text.replace('&amp;', '&')))).toEqual(['One', 2, 'Three']);
    expect(titlesIn(await xml(Buffer.from(text, 'latin1')))).toEqual(['One', 2, 'Three']);
    expect(titlesIn(await xml(text.slice(0, -60)))).toEqual(['One', 'Two & é', 3]);
    await expect(xml('<html><body/></html>')).rejects.toThrow('no MARCXML');
  });
});

describe('random damage to the middle record', () => {
  const middle = [...lines('Two é'), '020    $a0740748475', '880 10 $6245-01$a둘', '952    $aCEN$p1'];
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(0x1b, 0x1d, 0x1e, 0x1f, 0x24, 0x26, 0x3c));
  const edits = fc.array(fc.tuple(fc.nat(5000), fc.nat(3), fc.array(byte, { maxLength: 3 })), {
    minLength: 1,
    maxLength: 6,
  });
  const text = makeMarcXml([lines('One'), middle, lines('Three')]).split(/(?=<record>)/);
  it.each([
    ['binary', makeMarc(middle), (damaged: Buffer) => binary(one, damaged, three)],
    [
      'XML',
      Buffer.from(text[2]!),
      (damaged: Buffer) => xml(Buffer.concat([Buffer.from(text[0]! + text[1]!), damaged, Buffer.from(text[3]!)])),
    ],
  ])('of %s MARC spares its neighbours', (_, sound, read) =>
    fc.assert(
      fc.asyncProperty(edits, async (changes) => {
        const bytes = [...sound];
        for (const [at, cut, added] of changes) bytes.splice(at % bytes.length, cut, ...added);
        const results = await read(Buffer.from(bytes));
        expect([titlesIn(results)[0], titlesIn(results).at(-1)]).toEqual(['One', 'Three']);
        for (const result of results) {
          if ('fault' in result) continue;
          let stored = '';
          try {
            stored = JSON.stringify(entryFromMarc(result.record, result.at, itemLayouts(undefined)));
          } catch (error) {
            expect(error).toBeInstanceOf(Refusal);
          }
          expect(stored).not.toMatch(/\\u0000|\\ud[89a-f]/);
        }
      }),
      { seed: 2709, numRuns: 400 },
    ),
  );
});
