import type { Format, Medium } from '@library/domain/formats';

/** What loans and reservations select from the `titles` row that they call `t`. */
export const BRIEF_COLUMNS = ['t.title', 't.volume', 't.author', 't.format', 't.medium', 't.coverKey'] as const;

export interface BriefColumns {
  titleId: string;
  title: string;
  volume: string;
  author: string;
  format: Format;
  medium: Medium;
  coverKey: string | null;
}
