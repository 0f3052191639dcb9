import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS } from '../src/limits';
import { estimateWaitDays } from '../src/waitEstimate';

/** Lends the licences out day by day until the newcomer, who is last in line, gets one. */
function simulate(licences, daysLeft, ready, ahead) {
  let out = [...daysLeft, ...Array(ready).fill(14)];
  for (let day = 0; ; day++) {
    out = out.filter((end) => end > day);
    for (; out.length < licences; out.push(day + 14)) if (ahead-- === 0) return day || null;
  }
}

test('the estimate agrees with playing the queue out', () => {
  const queue = [
    fc.integer({ min: 1, max: 5 }),
    fc.array(fc.integer({ min: 1, max: 14 }), { maxLength: 7 }),
    fc.nat(2),
    fc.nat(12),
  ];
  fc.assert(
    fc.property(...queue, (licences, daysLeft, ready, ahead) => {
      const loanEnds = daysLeft.map((days) => 5000 + days * DAY_MS);
      expect(estimateWaitDays({ licences, loanEnds, ready, ahead }, 5000)).toBe(
        simulate(licences, daysLeft, ready, ahead),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('part of a day counts as a day, and without licences there is no estimate', () => {
  expect(estimateWaitDays({ licences: 1, loanEnds: [1000], ready: 0, ahead: 0 }, 0)).toBe(1);
  expect(estimateWaitDays({ licences: 0, loanEnds: [], ready: 0, ahead: 2 }, 0)).toBeNull();
});
