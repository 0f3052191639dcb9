import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Vocabulary } from '../../src/search/store/vocabulary';

const word = fc.string({ unit: fc.constantFrom(...'abc'), minLength: 1, maxLength: 5 });

function oneEditFrom(text) {
  return Array.from({ length: text.length + 1 }, (_, at) => [text.slice(0, at), text.slice(at)]).flatMap(
    ([head, tail]) => [
      head + tail.slice(1),
      head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2),
      ...[...'abc'].flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
    ],
  );
}

test('near words are those that trying every edit would find', () => {
  fc.assert(
    fc.property(fc.uniqueArray(word, { maxLength: 60, size: 'max' }), word, (terms, typed) => {
      const vocabulary = new Vocabulary(terms.toSorted());
      const once = oneEditFrom(typed);
      const twice = once.flatMap(oneEditFrom);
      expect(vocabulary.near(typed, 1, false)).toEqual(new Set(terms.filter((term) => once.includes(term))));
      expect(twice).toEqual(expect.arrayContaining([...vocabulary.near(typed, 2, false)]));
      const begun = once.filter((start) => terms.some((term) => term.startsWith(start)));
      expect(vocabulary.near(typed, 1, true)).toEqual(new Set(begun));
    }),
    { seed: 1, numRuns: 300 },
  );
});
