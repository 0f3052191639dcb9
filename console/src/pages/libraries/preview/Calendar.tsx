import {
  addDays,
  datesFrom,
  dayOfMonth,
  monthName,
  shortDate,
  WEEKDAYS,
  weekdayOf,
} from '@library/domain/hours/calendar';
import type { List } from '@library/domain/schemas/common';
import type { ScheduleDay } from '@library/domain/schemas/hours';
import type { LibraryDraft } from '@library/domain/schemas/libraryDraft';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { postJson } from '../../../api/http';
import { TONES } from '../../../components/kit/Badge';
import { IconButton } from '../../../components/kit/Button';
import { Answered } from '../../../components/kit/States';
import { hoursOf, isUnusual } from './days';

const LONGEST_MONTH = 31;
const RULES = {
  week: 'The usual week',
  season: 'Season',
  closure: 'Recurring closure',
  holiday: 'Regional holiday',
  exception: 'Dated change',
};

const firstOfMonth = (date: string): string => `${date.slice(0, 8)}01`;

function fillOf(day?: ScheduleDay): string {
  if (!day?.periods.length) return day && isUnusual(day) ? TONES.bad : TONES.plain;
  return day.source === 'week' ? 'bg-white' : day.source === 'season' ? TONES.good : TONES.caution;
}

function Month({ first, days, today }: { first: string; days: ScheduleDay[]; today: string }): ReactElement {
  const [chosen, choose] = useState(today);
  const dates = datesFrom(first, LONGEST_MONTH).filter((date) => firstOfMonth(date) === first);
  const listed = days.filter((day) => dates.includes(day.date) && (day.date === chosen || isUnusual(day)));
  return (
    <>
      <div className="grid grid-cols-7 gap-1 text-center text-[11px] leading-tight tabular-nums">
        {WEEKDAYS.map((name) => (
          <span key={name} aria-hidden className="pb-1 font-semibold text-ink-soft">
            {name.slice(0, 3)}
          </span>
        ))}
        {dates.map((date) => {
          const day = days.find((known) => known.date === date);
          return (
            <button
              key={date}
              type="button"
              aria-pressed={date === chosen}
              onClick={() => choose(date)}
              style={{ gridColumn: weekdayOf(date) + 1 }}
              className={`flex h-14 flex-col rounded-lg py-1 ring-accent aria-pressed:ring-2 ${fillOf(day)}`}
            >
              <span className="sr-only">{`${shortDate(date)}: ${hoursOf(day)}`}</span>
              <span aria-hidden className="text-sm font-semibold">
                {dayOfMonth(date)}
              </span>
              <span aria-hidden>{day && (day.periods[0]?.opens ?? 'Closed')}</span>
              <span aria-hidden>{day?.periods.at(-1)?.closes}</span>
            </button>
          );
        })}
      </div>
      <ul className="flex flex-col gap-2">
        {listed.map((day) => (
          <li key={day.date} className="flex gap-3 rounded-lg bg-white px-3 py-2">
            <span className="w-22 shrink-0 font-medium">{shortDate(day.date)}</span>
            <span className="min-w-0">
              {hoursOf(day)}
              <span className="block text-xs text-ink-soft">
                {[RULES[day.source], day.note].filter(Boolean).join(': ')}
              </span>
            </span>
          </li>
        ))}
      </ul>
    </>
  );
}

/** A month of what a draft's rules produce, with the rule that decided each unusual day. */
export function Calendar({ draft: { hours, timeZone }, today }: { draft: LibraryDraft; today: string }): ReactElement {
  const [from, setFrom] = useState(firstOfMonth(today));
  const asked = { hours, timeZone, from, days: LONGEST_MONTH };
  const month = useQuery({
    queryKey: ['schedule', asked],
    queryFn: async () => ({ from, ...(await postJson<List<ScheduleDay>>('/staff/libraries/schedule', asked)) }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const turn = (days: number): void => setFrom(firstOfMonth(addDays(from, days)));
  return (
    <div className="flex flex-col gap-3 p-3">
      <div className="flex items-center justify-between">
        <IconButton icon={ChevronLeft} label="Previous month" onClick={() => turn(-1)} />
        <h3 aria-live="polite" className="text-base font-semibold">{`${monthName(from)} ${from.slice(0, 4)}`}</h3>
        <IconButton icon={ChevronRight} label="Next month" onClick={() => turn(LONGEST_MONTH)} />
      </div>
      <Answered query={month}>{(answer) => <Month first={answer.from} days={answer.items} today={today} />}</Answered>
    </div>
  );
}
