import type { BookManifest } from '@library/domain/book';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toLocator, toSpot } from '../src/book/locator';
import { BookMap } from '../src/book/map';
import { searchBook, searchText } from '../src/book/search';
import { blocksOf, bodyOf, plainMarkup, textOf } from '../src/book/text';
import { groupParts } from '../src/engine/spreads';
import { gripOf, UNZOOMED, zoomWith } from '../src/zoom';

const SEEDED = { seed: 4, numRuns: 200 };
const page = (body: string) => `<html><head><title>Title</title></head><body class="a">${body}</body></html>`;

/** One document, cut into parts of these lengths. */
function cutInto(lengths: number[]) {
  let offset = 0;
  const parts = lengths.map((chars) => ({ href: 'one.xhtml', charOffset: (offset += chars) - chars, chars }));
  const book = { parts, contents: [] } as unknown as BookManifest;
  return [book, new BookMap(book)] as const;
}
const lengths = fc.array(fc.integer({ min: 1, max: 5000 }), { minLength: 1, maxLength: 8 });
const fraction = fc.double({ min: 0, max: 1, noNaN: true });

test('a saved place names the same character however the document is cut', () => {
  const property = fc.property(lengths, fraction, (cuts, share) => {
    const [book, map] = cutInto(cuts);
    const [recut, remap] = cutInto([...cuts].reverse());
    const spot = map.spotAt(share);
    const found = toSpot(recut, remap, JSON.parse(JSON.stringify(toLocator(book, map, spot, ''))));
    expect(recut.parts[found.part].charOffset + found.offset).toBe(book.parts[spot.part].charOffset + spot.offset);
  });
  fc.assert(property, SEEDED);
});

test('progress never falls as the slider moves on', () => {
  const property = fc.property(lengths, fraction, fraction, (cuts, a, b) => {
    const [, map] = cutInto(cuts);
    const [low, high] = [Math.min(a, b), Math.max(a, b)].map((share) => map.fractionOf(map.spotAt(share)));
    return low >= 0 && low <= high && high <= 1;
  });
  fc.assert(property, SEEDED);
});

test.each([
  ['Said Natásha.', 'NATASHA', 'Natásha'],
  ['She’s not\n  there', "she's not there", 'She’s not\n  there'],
  ['a wa\u00adter\u2060—mill', 'water-mill', 'wa\u00adter\u2060—mill'],
  ['cafe\u0301 noir', 'café noir', 'cafe\u0301 noir'],
  ['in C++ (mostly)', 'c++ (m', 'C++ (m'],
  ['İstanbul ve İzmir', 'izmir', 'İzmir'],
  ['لأنّه يبدو', 'لأنه', 'لأنّه'],
  ['불편한 편의점', '편의점', '편의점'],
])('%j is found by %j', (text, query, words) => {
  expect(searchText(text, query, 0).map(({ start, end }) => text.slice(start, end))).toEqual([words]);
});

test('any query is only text, and finds itself', () => {
  const property = fc.property(fc.string({ unit: 'grapheme-ascii', minLength: 1 }), (query) => {
    expect(searchText(`«${query}»`, query, 0).length > 0).toBe(Boolean(query.trim()));
  });
  fc.assert(property, SEEDED);
});

test('a word is found through its ruby, at its true offset', async () => {
  const reader = { text: async () => page('<p>&amp;<ruby>小<rt>お</rt></ruby>川の水</p>'), url: String };
  let found;
  const options = { signal: new AbortController().signal, onHits: (hits) => (found = hits) };
  await searchBook(reader, cutInto([6])[0], '小川', options);
  expect(found).toMatchObject([{ start: 1, end: 4, match: '小川' }]);
});

test('the blocks of the text view hold all of the text, each at its offset', () => {
  const { markup } = fc.letrec<{ markup: string }>((again) => ({
    markup: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom('word', ' ', '&lt;b&gt;', '<br/>', '<img alt="a > b"/>'),
      fc
        .tuple(fc.constantFrom('p', 'div', 'em', 'ul', 'section', 'tr'), fc.array(again('markup'), { maxLength: 4 }))
        .map(([name, inner]) => `<${name}>${inner.join('')}</${name}>`),
    ),
  }));
  const property = fc.property(markup, (body) => {
    const text = textOf(bodyOf(page(body)));
    const blocks = blocksOf(page(body)).map(({ markup, offset }) => ({ offset, words: textOf(markup) }));
    expect(blocks.every(({ offset, words }) => text.startsWith(words, offset))).toBe(true);
    expect(blocks.map(({ words }) => words.replace(/ /g, '')).join('')).toBe(text.replace(/ /g, ''));
  });
  fc.assert(property, SEEDED);
});

test.each([
  ['x squared', 'x squared'],
  ['Alternative text not available', 'x 2'],
  ['', 'x 2'],
])('a formula whose alttext is "%s" reads as "%s"', (alttext, words) => {
  const plain = plainMarkup(`<math alttext="${alttext}"><msup><mi>x</mi><mn>2</mn></msup></math>`);
  expect(plain.replace(/\s+/g, ' ').trim()).toBe(words);
});

test('fixed pages pair up as they ask to, after a cover that stands alone', () => {
  const sides = [undefined, undefined, undefined, 'center', 'right', 'left', 'right'];
  const book = { direction: 'ltr', parts: sides.map((spread) => ({ fixed: { width: 2, height: 3, spread } })) };
  expect([...new Set(groupParts(book, true))]).toEqual([[0], [1, 2], [3], [4], [5, 6]]);
  expect(groupParts(book, false)).toEqual(sides.map((_, at) => [at]));
});

test('a pinch keeps the point between the fingers where it is', () => {
  const pinch = (span: number) => gripOf([-span, span].map((dx) => ({ x: 100 + dx, y: 200 })))!;
  expect(zoomWith(UNZOOMED, pinch(10), pinch(20), { width: 400, height: 800 })).toEqual({ x: 100, y: 200, scale: 2 });
});
