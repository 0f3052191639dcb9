import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasIsbnLength, toIsbn13 } from '../src/isbn';

test.each([
  ['0740748475', '9780740748479'],
  ['0-7407-4847-5', '9780740748479'],
  ['ISBN 978 0 7407 4847 9', '9780740748479'],
  ['080442957x', '9780804429573'],
  ['9780740748470', null],
  ['5012345678900', null],
  ['740748475', null],
])('%s is %s', (typed, isbn) => expect(toIsbn13(typed)).toBe(isbn));

test('any nine digits have exactly one check character, and both lengths name the same book', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{9}$/), (body) => {
      const valid = [...'0123456789X'].map((check) => toIsbn13(body + check)).filter(Boolean);
      expect(valid).toHaveLength(1);
      expect(valid[0].slice(3, 12)).toBe(body);
      expect(toIsbn13(valid[0])).toBe(valid[0]);
      expect(hasIsbnLength(body)).toBe(false);
    }),
    { seed: 1 },
  );
});
