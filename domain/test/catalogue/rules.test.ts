import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { categoryOf } from '../../src/catalogue/categories';
import { completeIsbn, restoreIsbn } from '../../src/catalogue/damagedIsbn';
import { languageCode } from '../../src/catalogue/languages';
import { nameKey, splitNames } from '../../src/catalogue/names';

describe('names', () => {
  it.each([
    ['Milne, A. A. (Alan Alexander), 1882-1956.', ['A. A. Milne']],
    ['Le Guin, Ursula K.', ['Ursula K. Le Guin']],
    ['García Márquez, Gabriel', ['Gabriel García Márquez']],
    ['King, Martin Luther, Jr.', ['Martin Luther King Jr.']],
    ['김, 호연', ['김호연']],
    ['J.K. Rowling, Mary GrandPré', ['J.K. Rowling', 'Mary GrandPré']],
    ['Plato, Desmond Lee', ['Plato', 'Desmond Lee']],
    ['Gaiman, Neil; Pratchett, Terry', ['Neil Gaiman', 'Terry Pratchett']],
    ['Neil Gaiman and Terry  Pratchett', ['Neil Gaiman', 'Terry Pratchett']],
    ['', []],
  ])('reads %j', (typed, names) => expect(splitNames(typed)).toEqual(names));

  it('gives one key to the spellings of a name', () => {
    expect(new Set(['Milne, A. A., 1882-1956', 'A.A. Milne', 'AA Milne', 'milne a a'].map(nameKey)).size).toBe(1);
    expect(nameKey('Christopher Milne')).not.toBe(nameKey('A. A. Milne'));
  });
});

describe('an ISBN from a spreadsheet', () => {
  it.each([
    ['740748475', '9780740748479'],
    ['740748475.0', '9780740748479'],
    ['978-0-7407-4847-9 (pbk.)', '9780740748479'],
    ['9.780740748479E+12', '9780740748479'],
    ['740748476', null],
    ['9.79117E+12', null],
    ['9791170000000', null],
  ])('%s gives %s', (cell, isbn) => expect(restoreIsbn(cell)).toBe(isbn));

  it('is restored or dropped after any rounding, and never becomes another', () => {
    fc.assert(
      fc.property(fc.nat(999_999_999), fc.integer({ min: 5, max: 12 }), (body, decimals) => {
        const isbn = completeIsbn(`978${String(body).padStart(9, '0')}`)!;
        expect([isbn, null]).toContain(restoreIsbn(Number(isbn).toExponential(decimals)));
      }),
      { seed: 13, numRuns: 2000 },
    );
  });
});

it.each([
  ['en-GB', 'en'],
  ['fre', 'fr'],
  ['Korean', 'ko'],
  ['Deutsch', 'de'],
  ['grc', 'grc'],
  ['und', ''],
  ['|||', ''],
])('reads the language %s', (typed, code) => expect(languageCode(typed)).toBe(code));

it.each([
  [{ classNumbers: ['823/.7'] }, 'Fiction'],
  [{ classNumbers: ['821.914'] }, 'Poetry'],
  [{ classNumbers: ['QA76.73'] }, 'Computing'],
  [{ classNumbers: ['5490', 'DA30'] }, 'History'],
  [{ classNumbers: ['PR4622'], subjects: ['Detective and mystery stories', 'England – Fiction'] }, 'Crime & Mystery'],
  [{ classNumbers: ['599'], subjects: ['Whales – Juvenile literature'] }, 'Children'],
  [{ classNumbers: ['823'], medium: 'film' as const }, 'Film'],
  [{}, ''],
])('files %j under %s', (clues, category) => expect(categoryOf(clues)).toBe(category));
