import { Refusal } from '@library/domain/errors';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitBody } from '../../src/formats/epub/split';
import { tag, textOf, walk, type Content, type Tag } from '../../src/formats/epub/tree';
import { makeMp3 } from '../support/makeAudio';
import { makeEpub } from '../support/makeEpub';
import { expectSoundBook, prepared } from '../support/preparedZip';

const seed = 20;
const SMALL = { whole: 200, part: 100 };
const prose = fc.string({ unit: fc.constantFrom('a', 'word ', '\n', '𝒳', '。'), maxLength: 80, size: 'max' });
const many = <Item>(item: fc.Arbitrary<Item>, maxLength: number) => fc.array(item, { maxLength, size: 'max' });

const { content } = fc.letrec<{ content: Content; block: Tag; list: Tag; table: Tag }>((tie) => ({
  content: fc.oneof({ maxDepth: 3, depthSize: 'large' }, prose, tie('block'), tie('list'), tie('table')),
  block: fc
    .tuple(fc.constantFrom('p', 'div', 'section', 'h2', 'span', 'pre'), many(tie('content'), 4))
    .map(([name, children]) => tag(name, {}, children)),
  list: fc
    .tuple(fc.integer({ min: 1, max: 50 }), fc.boolean(), many(tie('content'), 5))
    .map(([start, reversed, items]) =>
      tag(
        'ol',
        { start: String(start), ...(reversed && { reversed: '' }) },
        items.map((item, at) => tag('li', { title: String(reversed ? start - at : start + at) }, [item])),
      ),
    ),
  table: many(fc.tuple(fc.integer({ min: 1, max: 3 }), fc.constantFrom('cell', 'a longer cell')), 12).map((rows) =>
    tag(
      'table',
      {},
      rows.map(([span, text], at) =>
        tag('tr', {}, [tag('td', { rowspan: String(Math.min(span, rows.length - at)) }, [text])]),
      ),
    ),
  ),
}));

const elementsIn = (parent: Tag) => parent.children.filter((child) => typeof child === 'object');

test('splitting keeps every character once, every list number and every spanned row', () => {
  let splits = 0;
  fc.assert(
    fc.property(many(content, 6), (children) => {
      const body = tag('body', {}, children);
      const parts = splitBody(body, SMALL);
      splits += parts.length - 1;
      expect(parts.map(textOf).join('')).toBe(textOf(body));
      for (const part of parts) {
        expect(textOf(part)).not.toMatch(/\p{Surrogate}/u);
        walk(part, (element) => {
          const items = elementsIn(element);
          const step = 'reversed' in element.attributes ? -1 : 1;
          if (element.name === 'ol') {
            const shown = items.map((_, at) => String(Number(element.attributes.start) + step * at));
            expect(shown).toEqual(items.map(({ attributes }) => attributes.title));
          } else if (element.name === 'table') {
            const reaches = items.map((row, at) => at + Number(elementsIn(row)[0]!.attributes.rowspan));
            expect(Math.max(0, ...reaches)).toBe(items.length);
          }
        });
      }
    }),
    { seed, numRuns: 150 },
  );
  expect(splits).toBeGreaterThan(500);
});

test('a chapter of megabytes in one paragraph is cut into small parts', async () => {
  const text = 'All work and no play. '.repeat(100_000);
  const texts = expectSoundBook(
    await prepared(await makeEpub({ chapters: [{ title: 'One', body: `<p>${text}</p>` }] })),
  );
  expect(texts.join('') === text).toBe(true);
  expect(Math.max(...texts.map(({ length }) => length))).toBeLessThan(50_000);
});

const SCRAPS =
  `<p> </p> <div> </div> <svg> </svg> <math> <mfenced> <foreignObject> <style> </style> <script> </script> <title> <table> <tr> <pre>
  <a href="#n"> <a href="c1.xhtml#%E0"> </a> <aside id="n"> epub:type="noteref" <img src="x.svg" <image href="x.svg"/> <![CDATA[ ]]> <!-- --> <?x
  <body> </body> <html> onload="go()" style=" id=" " ' > < & &#0; &#xD800; &#xFFFF; &amp; \u0001 \r url( javascript:go() { } ; : @import @media \\ text`.split(
    /[ \n]+/,
  );

test('any soup of markup and styles is refused, or becomes a sound book with nothing that runs', async () => {
  const soup = many(fc.constantFrom(...SCRAPS, ' '), 40).map((scraps) => scraps.join(''));
  await fc.assert(
    fc.asyncProperty(soup, soup, soup, async (body, css, drawing) => {
      const draft = {
        css,
        files: { 'x.svg': `<svg>${drawing}` },
        chapters: [{ title: 'A', body: `kept<img src="x.svg"/>${body}` }],
      };
      const book = await prepared(await makeEpub(draft));
      expect(expectSoundBook(book)[0]).toMatch(/^kept/);
      const markup = [...book.files].filter(([name]) => /xhtml|svg/.test(name)).join();
      expect(markup).not.toMatch(/<script|<[^>]*\s(on\w+="|href="javascript)/);
    }),
    { seed, numRuns: 80 },
  );
});

test.each([
  ['an EPUB', () => makeEpub()],
  ['an MP3', async () => makeMp3(0.2, { TIT2: 'Title', chapters: [['One', 0]] })],
])('%s with damaged bytes is prepared or refused, and never crashes', async (_name, make) => {
  const whole = await make();
  const place = fc.nat(whole.length - 1);
  await fc.assert(
    fc.asyncProperty(many(fc.tuple(place, fc.nat(255)), 4), fc.option(place, { freq: 2 }), async (changes, end) => {
      const bytes = Buffer.from(whole.subarray(0, end ?? undefined));
      for (const [at, byte] of changes) bytes[at] = byte;
      const outcome = await prepared(bytes).catch((error) => error);
      if (outcome instanceof Error) expect(outcome).toBeInstanceOf(Refusal);
      else if (outcome.manifest.kind === 'book') expectSoundBook(outcome);
    }),
    { seed, numRuns: 60 },
  );
});
