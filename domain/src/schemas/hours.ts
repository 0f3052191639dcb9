import { z } from 'zod';
import { isDate, isYearlyDate } from '../hours/calendar';
import { LIBRARY_LIMITS as MAX } from '../libraryFacts';
import { instantSchema } from './common';

export const dateSchema = z
  .string()
  .refine((date) => isDate(date) && /^(19|2\d)/.test(date), 'must be a date such as 2027-03-01');
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time such as 09:30');
const closingTimeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'must be a time such as 17:30');
const datedOrYearlySchema = z
  .string()
  .refine((date) => isDate(date) || isYearlyDate(date), 'must be a date such as 2027-12-25, or 12-25 for every year');
const noteSchema = z.string().trim().max(MAX.name).default('');

const periodFields = z.object({
  opens: timeSchema,
  /** Earlier than `opens` for a period that runs past midnight. All day is 00:00 to 24:00. */
  closes: closingTimeSchema,
  selfService: z.boolean().optional(),
});
const periodSchema = periodFields.refine(({ opens, closes }) => opens !== closes, {
  path: ['closes'],
  message: 'must differ from the opening time (all day is 00:00 to 24:00)',
});
export type Period = z.infer<typeof periodSchema>;

const daySchema = z.array(periodSchema).max(MAX.periodsPerDay);

/** Seven days, Monday first. A closed day has no periods. */
export const weekSchema = z.array(daySchema).length(7);
export type Week = z.infer<typeof weekSchema>;

/** Another week that holds between two dates, inclusive. Without years it recurs, and may span New Year. */
export const seasonSchema = z
  .object({
    name: z.string().trim().min(1).max(MAX.name),
    from: datedOrYearlySchema,
    to: datedOrYearlySchema,
    week: weekSchema,
  })
  .refine(({ from, to }) => from.length === to.length && (isYearlyDate(from) || from <= to), {
    path: ['to'],
    message: 'must not be before the start, and needs a year exactly when the start has one',
  });
export type Season = z.infer<typeof seasonSchema>;

export const recurringClosureSchema = z.discriminatedUnion('every', [
  z.object({
    every: z.literal('month'),
    /** 0 is Monday. */
    weekday: z.int().min(0).max(6),
    /** Which of the month's such days: 1 to 5, or -1 for the last. */
    nth: z
      .array(z.literal([1, 2, 3, 4, 5, -1]) as z.ZodType<number>)
      .min(1)
      .max(6),
    note: noteSchema,
  }),
  z.object({
    every: z.literal('year'),
    date: z.string().refine(isYearlyDate, 'must be a month and day such as 12-25'),
    note: noteSchema,
  }),
]);
export type RecurringClosure = z.infer<typeof recurringClosureSchema>;

/** The hours of each day between two dates, inclusive. Without periods it is a closure. */
export const datedExceptionSchema = z
  .object({ from: dateSchema, to: dateSchema, periods: daySchema.default([]), note: noteSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'must not be before the first day' });
export type DatedException = z.infer<typeof datedExceptionSchema>;

export const hoursRulesSchema = z.object({
  /** Null when the hours are not known, which is not the same as closed. */
  week: weekSchema.nullable().default(null),
  /** Shown in place of the hours while `week` is null. */
  text: z.string().trim().max(MAX.text).default(''),
  seasons: z.array(seasonSchema).max(MAX.seasons).default([]),
  closures: z.array(recurringClosureSchema).max(MAX.closures).default([]),
  exceptions: z.array(datedExceptionSchema).max(MAX.exceptions).default([]),
  followsHolidays: z.boolean().default(true),
});
export type HoursRules = z.infer<typeof hoursRulesSchema>;

export const holidaySchema = z.object({ date: datedOrYearlySchema, name: z.string().trim().min(1).max(MAX.name) });
export type Holiday = z.infer<typeof holidaySchema>;

export const holidayCalendarSchema = z.object({ version: z.int32(), items: z.array(holidaySchema).max(MAX.holidays) });
export type HolidayCalendar = z.infer<typeof holidayCalendarSchema>;

export const scheduleDaySchema = z
  .object({
    date: z.string(),
    periods: z.array(periodFields.extend({ opensAt: instantSchema, closesAt: instantSchema })),
    /** The kind of rule that decided the day. */
    source: z.enum(['week', 'season', 'closure', 'holiday', 'exception']),
    note: z.string().optional(),
  })
  .meta({ id: 'ScheduleDay' });
export type ScheduleDay = z.infer<typeof scheduleDaySchema>;

export const scheduleQuerySchema = z.object({
  /** The library's today when left out. */
  from: dateSchema.optional(),
  days: z.coerce.number().int().min(1).max(MAX.scheduleDays).default(14),
});
export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>;

export const outlookSchema = z
  .object({
    from: instantSchema,
    minutes: z.number().describe('How long it holds. Like every moment below, in minutes after `from`.'),
    offsets: z.array(z.tuple([z.number(), z.number()])).describe("[since, the library's minutes ahead of UTC]"),
    periods: z.array(z.tuple([z.number(), z.number(), z.number()])).describe('[opens, closes, 1 if self-service]'),
    notes: z.array(z.tuple([z.number(), z.number(), z.string()])).describe('[from, until, reason]'),
  })
  .meta({ id: 'Outlook' });
export type Outlook = z.infer<typeof outlookSchema>;
