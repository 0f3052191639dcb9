import type { Loan } from '@library/domain/schemas/loan';
import { askToNotify, notificationPermission, scheduleOnly, withdrawShown } from '../device/notifications';
import { keptStore } from './kept';
import { planReminders, REMINDER_DAYS, type ReminderDays } from './reminderRules';
import { onMemberLeft } from './session';

/** How many days ahead of a due date the member wants to be told. Nothing is sent until the system allows it too. */
export const useReminders = keptStore<{ daysAhead: ReminderDays[] }>('reminders', { daysAhead: [...REMINDER_DAYS] });

/** Unknown until the loans have been listed. Until then, what an earlier launch scheduled stands. */
let currentLoans: Loan[] | undefined;
let scheduling = Promise.resolve();

async function schedule(): Promise<void> {
  if (!currentLoans) return;
  const allowed = (await notificationPermission()) === 'granted';
  await scheduleOnly(allowed ? planReminders(currentLoans, useReminders.getState().daysAhead, Date.now()) : []);
}

/** One at a time, so that two changes never leave a reminder doubled. A failure is mended by the next change. */
function reschedule(): Promise<void> {
  return (scheduling = scheduling.then(schedule).catch(() => {}));
}

export function remindOf(loans: Loan[]): void {
  currentLoans = loans;
  void reschedule();
}

export const remindersScheduled = (): Promise<void> => scheduling;

export function setReminder(days: ReminderDays, on: boolean): void {
  const others = useReminders.getState().daysAhead.filter((chosen) => chosen !== days);
  useReminders.setState({ daysAhead: on ? [...others, days] : others });
  void reschedule();
}

/** Puts the system's question about notifications. */
export async function allowReminders(): Promise<void> {
  await askToNotify();
  await reschedule();
}

export function forgetRemindersOnLeaving(): void {
  onMemberLeft(() => {
    remindOf([]);
    withdrawShown().catch(Boolean);
  });
}
