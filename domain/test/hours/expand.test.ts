import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { timeAt } from '../../src/hours/calendar';
import { expandOutlook, expandSchedule } from '../../src/hours/expand';
import { isOpen, openStatus } from '../../src/hours/status';

const FIRST = DateTime.utc(2027, 1, 1);
const dayOf = (number) => FIRST.plus({ days: number });
const upTo = (max, min = 0) => fc.integer({ min, max });
const period = fc
  .tuple(upTo(47), upTo(47, 1), fc.boolean())
  .map(([start, length, selfService]) => ({
    opens: timeAt(start * 30),
    closes: timeAt((start + length) * 30),
    selfService,
  }));
const periods = fc.array(period, { maxLength: 3 });
const week = fc.array(periods, { minLength: 7, maxLength: 7 });
const yearly = upTo(364).map((day) => dayOf(day).toFormat('MM-dd'));

/** A week that holds a change of the clocks in one of the zones, or the turn of the year. */
const scenario = fc.constantFrom(69, 83, 90, 272, 300, 307, 361).chain((first) => {
  const near = upTo(first + 7, first - 2).map(dayOf);
  return fc.record({
    first: fc.constant(first),
    timeZone: fc.constantFrom('Europe/London', 'America/Los_Angeles', 'Australia/Lord_Howe', 'Asia/Kolkata'),
    holidays: fc.array(
      near.map((day) => ({ date: day.toFormat('MM-dd'), name: 'Holiday' })),
      { maxLength: 1 },
    ),
    rules: fc.record({
      week,
      followsHolidays: fc.boolean(),
      seasons: fc.array(fc.record({ name: fc.constant('Season'), from: yearly, to: yearly, week }), { maxLength: 2 }),
      closures: fc.array(
        fc.record({ every: fc.constant('month'), weekday: upTo(6), nth: fc.subarray([1, 2, 3, 4, 5, -1]) }),
        { maxLength: 2 },
      ),
      exceptions: fc.array(
        fc
          .tuple(near, upTo(2), periods)
          .map(([day, more, periods]) => ({
            from: day.toISODate(),
            to: day.plus({ days: more }).toISODate(),
            periods,
          })),
        { maxLength: 1 },
      ),
    }),
  });
});

/** What the door says of one day, read without the code under test. */
function posted(day, { rules, holidays }) {
  const [date, monthDay] = [day.toISODate(), day.toFormat('MM-dd')];
  const exception = rules.exceptions.find(({ from, to }) => from <= date && date <= to);
  if (exception) return exception.periods;
  if (rules.followsHolidays && holidays.some((holiday) => holiday.date === monthDay)) return [];
  const places = [Math.floor((day.day - 1) / 7) + 1, day.day + 7 > day.daysInMonth ? -1 : 0];
  if (rules.closures.some(({ weekday, nth }) => weekday === day.weekday - 1 && nth.some((n) => places.includes(n))))
    return [];
  const season = rules.seasons.find(({ from, to }) =>
    from <= to ? from <= monthDay && monthDay <= to : !(to < monthDay && monthDay < from),
  );
  return (season ?? rules).week[day.weekday - 1];
}

test('the schedule and the status agree with a day-by-day reading of the rules', () => {
  fc.assert(
    fc.property(scenario, fc.array(upTo(6 * 48), { minLength: 20, maxLength: 20 }), (timetable, halfHours) => {
      const today = dayOf(timetable.first).toISODate();
      const outlook = expandOutlook(timetable, today, 8);
      const expanded = expandSchedule(timetable, dayOf(timetable.first - 1).toISODate(), 9).flatMap(
        (day) => day.periods,
      );
      for (const step of halfHours) {
        const clock = DateTime.fromISO(today, { zone: timetable.timeZone }).plus({ minutes: step * 30 + 10 });
        // A time that the clocks show twice has no one reading.
        if (clock.getPossibleOffsets().length > 1) continue;
        const time = clock.toFormat('HH:mm');
        const open =
          posted(clock, timetable).some(({ opens, closes }) => opens <= time && (time < closes || closes < opens)) ||
          posted(clock.minus({ days: 1 }), timetable).some(({ opens, closes }) => closes < opens && time < closes);
        const instant = clock.toUTC().toISO();
        expect(isOpen(openStatus(outlook, clock.toMillis())), instant).toBe(open);
        expect(
          expanded.some(({ opensAt, closesAt }) => opensAt <= instant && instant < closesAt),
          instant,
        ).toBe(open);
      }
    }),
    { seed: 5, numRuns: 80 },
  );
});
