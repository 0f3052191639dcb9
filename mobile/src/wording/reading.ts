import { counted } from '@library/domain/counts';

/** "under a minute", "12 min", "3 hr 5 min", "41 hr". */
export function readingTime(minutes: number): string {
  const whole = Math.round(minutes);
  if (whole < 1) return 'under a minute';
  if (whole < 60) return `${whole} min`;
  if (whole >= 600 || whole % 60 === 0) return `${Math.round(whole / 60)} hr`;
  return `${Math.floor(whole / 60)} hr ${whole % 60} min`;
}

export const pagesLeftInChapter = (pages: number): string =>
  pages ? `${counted(pages, 'page')} left in chapter` : 'Last page in chapter';

export const percentOf = (fraction: number): number => Math.floor(fraction * 100);

/** Books label their pages "xii", "[12]", "[Pg 12]" or "p. 12". */
export const pageNumberOf = (label: string): string =>
  label.replace(/^\W*(page|pg|p)(?![a-z])|[\s.[\]{}()]/gi, '') || label;
