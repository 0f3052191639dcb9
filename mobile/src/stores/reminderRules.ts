import { counted } from '@library/domain/counts';
import type { Loan } from '@library/domain/schemas/loan';
import dayjs from 'dayjs';
import type { Reminder } from '../device/notificationTypes';

export const REMINDER_DAYS = [3, 1] as const;
export type ReminderDays = (typeof REMINDER_DAYS)[number];

/** Print loans fall due at midnight, which is no time to be told. */
const HOUR_OF_DAY = 10;
/** iOS keeps 64 pending notifications. */
const MOST_PENDING = 60;

function wording(loans: Loan[], days: number): Omit<Reminder, 'at'> {
  const when = days === 1 ? 'tomorrow' : `in ${days} days`;
  const { kind, title } = loans[0]!;
  if (loans.length > 1)
    return {
      title: `${counted(loans.length, 'loan')} are due ${when}`,
      body: loans.map((loan) => loan.title.title).join(' · '),
    };
  return { title: kind === 'print' ? `A loan is due back ${when}` : `A loan ends ${when}`, body: title.title };
}

/** The reminders still to come, soonest first. Loans that are due on the same day share one. */
export function planReminders(loans: Loan[], daysAhead: readonly number[], now: number): Reminder[] {
  return daysAhead
    .flatMap((days) => {
      const timeOf = ({ dueDate }: Loan): number => dayjs(dueDate).subtract(days, 'day').hour(HOUR_OF_DAY).valueOf();
      return [...new Set(loans.map(timeOf))].map((at) => ({
        at,
        ...wording(
          loans.filter((loan) => timeOf(loan) === at),
          days,
        ),
      }));
    })
    .filter(({ at }) => at > now)
    .sort((one, other) => one.at - other.at)
    .slice(0, MOST_PENDING);
}
