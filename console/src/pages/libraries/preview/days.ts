import { HOURS_NOT_LISTED } from '@library/domain/hours/describe';
import type { ScheduleDay } from '@library/domain/schemas/hours';
import { typeDay } from '../form/sheet';

export const isUnusual = ({ source }: ScheduleDay): boolean => source !== 'week' && source !== 'season';

export const hoursOf = (day?: ScheduleDay): string => (day ? typeDay(day.periods) || 'Closed' : HOURS_NOT_LISTED);
