import type { Format, Medium } from '@library/domain/formats';
import { allValues, control, type MarcRecord } from '../../../formats/marc/record';

/** By the leader's type of record. Scores, maps, kits and the rest are `other`. */
const MEDIUMS: Record<string, Medium> = { a: 'book', t: 'book', ' ': 'book', i: 'spoken', j: 'music', g: 'film' };

function mediumOf(record: MarcRecord, designation: string): Medium {
  const type = record.leader[6] ?? 'a';
  if (type === 'm') return control(record, '008')[26] === 'd' ? 'book' : 'other';
  const medium = MEDIUMS[type] ?? 'other';
  if (medium !== 'book') return medium;
  // Older records leave the leader at "text" and name the material in the title.
  if (/video|dvd/i.test(designation)) return 'film';
  return /sound rec|audio/i.test(designation) ? 'spoken' : 'book';
}

/** What a record describes. A link to an online copy, in 856 or a second 007, does not make a printed book an e-book. */
export function kindOf(record: MarcRecord): { format: Format; medium: Medium } {
  const designation = allValues(record, '245', 'h').join(' ');
  const medium = mediumOf(record, designation);
  if (medium !== 'book' && medium !== 'spoken') return { format: 'print', medium };

  const form = control(record, '008')[23];
  const carrier = [...allValues(record, '300', 'a'), ...allValues(record, '338', 'ab')].join(' ');
  const electronic = form === 's' || /electronic|e-?book/i.test(designation);
  const remote = record.controls.some(([tag, value]) => tag === '007' && value.startsWith('cr'));
  const onDisc = /dis[ck]|cd-rom|player|cassette/i.test(carrier);
  const online =
    form === 'o' || /online resource|\bcr\b/i.test(carrier) || (electronic && !onDisc && (remote || medium === 'book'));
  if (!online) return { format: 'print', medium };
  return { format: medium === 'book' ? 'ebook' : 'audiobook', medium: 'book' };
}

/** The category that a book's 008 states through its audience, literary form and biography codes. */
export function codedCategory(record: MarcRecord): string | undefined {
  if ('cd'.includes(record.leader[6] ?? 'a')) return 'Music';
  if (!/^[at][^sbi]/.test(record.leader.slice(6, 8))) return undefined;
  const { 22: audience = ' ', 33: form = ' ', 34: biography = ' ' } = control(record, '008');
  if ('abcj'.includes(audience)) return 'Children';
  if ('1fj'.includes(form)) return 'Fiction';
  return { p: 'Poetry', d: 'Drama' }[form] ?? ('ab'.includes(biography) ? 'Biography' : undefined);
}
