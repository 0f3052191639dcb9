import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldText } from '../src/text/fold';

test.each([
  ['She’s at the Café & Bar', 'shes at the cafe and bar'],
  ['ŒUVRES, Straße, Łódź, İstanbul', 'oeuvres strasse lodz istanbul'],
  ['Dostoevskiĭ, Fi︠o︡dor; Gogolʹ', 'dostoevskii fiodor gogol'],
  ['C++11, C# and Java™', 'c++ 11 c# and java'],
  ['ｶﾞｲﾄﾞ　１４', 'ガイド 14'],
  ['ΟΔΥΣΣΕΎΣ', 'οδυσσευσ'],
  ['كِتَاب שָׁלוֹם', 'كتاب שלום'],
  ['हिन्दी 편의점', 'हिन्दी 편의점'],
  ['li\u00adbrary', 'library'],
])('%s folds to %s', (text, folded) => expect(foldText(text)).toBe(folded));

test('composed and decomposed spellings fold alike', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      (text) => foldText(text.normalize('NFD')) === foldText(text.normalize('NFC')),
    ),
    { seed: 1, numRuns: 1000 },
  );
});
