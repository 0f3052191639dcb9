import { Refusal } from '@library/domain/errors';
import { DAY_MINUTES, WEEKDAYS } from '@library/domain/hours/calendar';
import { describeClosure, describePeriod } from '@library/domain/hours/describe';
import { parseClosures, type Closures } from '@library/domain/hours/parseClosures';
import { parseDay, parseWeek } from '@library/domain/hours/parseHours';
import { stretchOf } from '@library/domain/hours/rules';
import type { DatedException, HoursRules, Period, Week } from '@library/domain/schemas/hours';
import type { LibraryCells } from './columns';

export type Warn = (reason: string) => void;

const hasDayColumns = (cells: LibraryCells): boolean =>
  WEEKDAYS.some((day) => cells[day] || cells[`${day}SelfService`]);

/** A blank day is closed when another day has something. */
function readWeek(cells: LibraryCells): Week | undefined {
  if (!hasDayColumns(cells)) return cells.hours ? parseWeek(cells.hours) : undefined;
  return WEEKDAYS.map((day) => [
    ...parseDay(cells[day]),
    ...parseDay(cells[`${day}SelfService`]).map((period) => ({ ...period, selfService: true })),
  ]);
}

function asText(cells: LibraryCells): string {
  const labelled = (label: string, text: string): string => text && `${label}: ${text}`;
  const days = WEEKDAYS.flatMap((day) => [
    labelled(day, cells[day]),
    labelled(`${day}, self-service`, cells[`${day}SelfService`]),
  ]);
  return (hasDayColumns(cells) ? days : [cells.hours]).filter(Boolean).join('; ');
}

/** Hours such as 00:00-17:00 and 10:00-05:00 are possible, but more often a slip of the keyboard. */
function looksMistyped(period: Period): boolean {
  const { start, end, selfService } = stretchOf(period);
  if (selfService || end - start === DAY_MINUTES) return false;
  return start < 5 * 60 || (end > DAY_MINUTES && end - start > 18 * 60);
}

/** The file's rules, each as it is already held if it is, then those that staff gave a reason or hours for. */
function merged<Rule extends { note: string }>(
  held: Rule[],
  given: Rule[],
  keyOf: (rule: Rule) => string,
  isStaffs: (rule: Rule) => boolean,
): Rule[] {
  const fresh = new Map(given.map((rule) => [keyOf(rule), rule]));
  const heldKeys = new Set(held.map(keyOf));
  const kept = held
    .filter((rule) => fresh.has(keyOf(rule)) || isStaffs(rule))
    .map((rule) => ({ ...rule, note: fresh.get(keyOf(rule))?.note || rule.note }));
  return [...kept, ...[...fresh].filter(([key]) => !heldKeys.has(key)).map(([, rule]) => rule)];
}

function withClosures(rules: HoursRules, { weekdays, closures, exceptions }: Closures): HoursRules {
  const spanOf = ({ from, to, periods }: DatedException): string => `${from} ${to} ${periods.length}`;
  return {
    ...rules,
    week: rules.week?.map((periods, weekday) => (weekdays.includes(weekday) ? [] : periods)) ?? null,
    closures: merged(rules.closures, closures, describeClosure, ({ note }) => Boolean(note)),
    exceptions: merged(rules.exceptions, exceptions, spanOf, ({ note, periods }) => Boolean(note || periods.length)),
  };
}

/** A library's hours once a row has been applied. If any part cannot be read, no status may be claimed from the rest. */
export function readHours(cells: LibraryCells, held: HoursRules, warn: Warn): HoursRules {
  function attempt<Value>(read: () => Value): Value | null {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      warn(`The hours are kept as text, with no open or closed status: ${error.message}.`);
      return null;
    }
  }
  const week = attempt(() => readWeek(cells));
  const closed = cells.closed ? attempt(() => parseClosures(cells.closed)) : undefined;
  let rules = week === undefined ? held : { ...held, week, text: week ? '' : asText(cells) };
  if (closed) rules = withClosures(rules, closed);
  if (closed === null || (closed?.weekdays.length && !rules.week)) {
    return { ...rules, week: null, text: [asText(cells), `Closed: ${cells.closed}`].filter(Boolean).join('; ') };
  }
  const doubtful = week?.flat().find(looksMistyped);
  if (doubtful) warn(`The hours ${describePeriod(doubtful)} are taken as written, but look mistyped.`);
  return rules;
}
