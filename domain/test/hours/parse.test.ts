import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '../../src/errors';
import { describeWeek } from '../../src/hours/describe';
import { parseClosures } from '../../src/hours/parseClosures';
import { parseDay, parseWeek } from '../../src/hours/parseHours';
import { hoursRulesSchema } from '../../src/schemas/hours';

test.each([
  ['Mon-Fri 9-5; Sat 10-1', 'Mon–Fri 09:00–17:00; Sat 10:00–13:00'],
  ['TUESDAY to Thursday: 9.30am – 5pm', 'Tue–Thu 09:30–17:00'],
  ['Sat & Sun 2-5', 'Sat, Sun 14:00–17:00'],
  ['24/7', 'Daily 24 hours'],
])('"%s" is read as %s', (typed, meant) => expect(describeWeek(parseWeek(typed))).toBe(meant));

const piece = fc.constantFrom(
  ...'Mon |Fri |daily |-|-| to |9|5|12|0|00|24|:|:30|.|am|pm|h|noon|closed|,|; |9-5|10:00-13:00|self-service|2nd |last |12-25|2027-02-30|Dec |(|)|é'.split(
    '|',
  ),
);

test.each([
  ['a day', (text) => ({ week: Array(7).fill(parseDay(text)) })],
  ['a week', (text) => ({ week: parseWeek(`Mon ${text}`) })],
  ['closures', parseClosures],
])('any text for %s gives valid rules or a refusal', (_, read) => {
  let accepted = 0;
  fc.assert(
    fc.property(fc.array(piece, { minLength: 1, maxLength: 7 }), (pieces) => {
      try {
        hoursRulesSchema.parse(read(pieces.join('')));
        accepted++;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }),
    { seed: 5, numRuns: 5000 },
  );
  expect(accepted).toBeGreaterThan(20);
});
