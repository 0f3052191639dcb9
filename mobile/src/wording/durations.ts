import { counted } from '@library/domain/counts';
import { DAY_MS, HOUR_MS } from '@library/domain/limits';

const twoDigits = (part: number): string => String(part).padStart(2, '0');

/** "0:07", "12:30", "1:02:09". */
export function clockTime(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}

/** "14 days left", "5 hours left". */
export function timeLeft(ms: number): string {
  if (ms < HOUR_MS) return 'Under an hour left';
  return `${ms < DAY_MS ? counted(Math.floor(ms / HOUR_MS), 'hour') : counted(Math.round(ms / DAY_MS), 'day')} left`;
}
