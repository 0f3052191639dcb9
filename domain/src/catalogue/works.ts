import type { Medium } from '../formats';
import { foldText } from '../text/fold';
import { nameKey } from './names';

/** What decides which work a title belongs to. */
export interface WorkFacts {
  title: string;
  subtitle: string;
  volume: string;
  author: string;
  language: string;
  series: string;
  medium: Medium;
}

const MAX_KEY_LENGTH = 600;
const SUBTITLE_MARK = /: |[;,] or,? /i;
const VOLUME_WORD = String.raw`(?:v|vol|volume|bk|book|no|pt|part|t|tome|bd|band)\.? ?`;
const VOLUME_NUMBER = new RegExp(`^(?:${VOLUME_WORD}|#|제 ?|第)?0*(\\d+)(?:\\.0)?(?:권|巻|卷)?\\.?$`, 'i');
const VOLUME_ENDING = new RegExp(`[,.]? (${VOLUME_WORD}\\d+)$`, 'i');
/** Subtitles that name only the kind of book. */
const EMPTY_SUBTITLE =
  /^((an?|un|una|ein) )?(novel|novella|memoir|thriller|mystery|romance|story|roman|novela|romanzo|роман)$|^(\S+ )?(장편 ?)?소설$/;
/** Subtitles that name a part or an adaptation, and so conflict even with a blank one. */
const SEPARATING_SUBTITLE =
  /\b(graphic novel|the play|screenplay|guide|companion|(part|vol|volume|book|level) (\d+|[ivx]+|one|two|three|four|five)|(first|second|third) (part|volume))\b|^[\d ]+$/;

/** `Vol. 03` gives `3`. Anything but a plain number stays as it is. */
export function plainVolume(volume: string): string {
  return VOLUME_NUMBER.exec(volume)?.[1] ?? volume;
}

/** Titles without a letter or digit, such as `?`, are compared as they are written. */
const squeezed = (text: string): string => foldText(text).replace(/^the /, '').replaceAll(' ', '') || text;

/** A title's parts as they are compared, wherever the record put its subtitle and volume. */
function comparedParts(facts: WorkFacts): { main: string; subtitle: string; volume: string } {
  const [head = '', ...rest] = facts.title.split(SUBTITLE_MARK);
  const ending = facts.volume ? null : VOLUME_ENDING.exec(head);
  const subtitles = [...rest, ...facts.subtitle.split(SUBTITLE_MARK)].map((part) => foldText(part).replace(/^or /, ''));
  const subtitle = subtitles.filter((part) => part && !EMPTY_SUBTITLE.test(part)).join(' ');
  const separating = SEPARATING_SUBTITLE.exec(subtitle);
  const part = separating?.[0] ?? '';
  // `Tides: No Regrets, Volume 1` numbers a series of its own, and is not the first volume of `Tides`.
  const subseries = plainVolume(part) === part ? '' : subtitle.slice(0, separating!.index);
  return {
    main: squeezed(head.slice(0, ending?.index).replace(/, the$/i, '')) + squeezed(subseries),
    subtitle: squeezed(subtitle),
    volume: squeezed(plainVolume(ending?.[1] ?? (facts.volume || part))),
  };
}

/** A title's place among works. Titles with different keys are never grouped. */
export interface WorkSignature {
  key: string;
  main: string;
  author: string;
  volume: string;
  subtitle: string;
  language: string;
  /** A numbered place in a series, such as `Discworld, #3`. */
  instalment: string;
}

/** A reading on disc is the book. Music and film are never. */
export const workKind = (medium: Medium): Medium => (medium === 'spoken' ? 'book' : medium);

export function workSignature(facts: WorkFacts): WorkSignature {
  const { main, subtitle, volume } = comparedParts(facts);
  const author = nameKey(facts.author);
  const key = [workKind(facts.medium), volume, author, main].join('|');
  return {
    key: key.length > MAX_KEY_LENGTH ? [...key].slice(0, MAX_KEY_LENGTH).join('') : key,
    main,
    author,
    volume,
    subtitle,
    language: facts.language.split('-')[0]!.toLowerCase(),
    instalment: facts.series.includes('#') ? squeezed(facts.series) : '',
  };
}

const TELLING = ['subtitle', 'language', 'instalment'] as const;

/** A blank conflicts with nothing. */
export function conflicts(one: WorkSignature, other: WorkSignature): boolean {
  return TELLING.some((part) => one[part] && other[part] && one[part] !== other[part]);
}

/**
 * The work that a title joins, given the titles that have its key, oldest first; undefined for a work of its own. It
 * must conflict with no title of the work. When it fits several equally and matches none exactly, it stays apart.
 */
export function chooseWork(
  title: WorkSignature,
  others: { workId: string; signature: WorkSignature }[],
): string | undefined {
  if (!title.author) return undefined;
  const exact = 3;
  const scores = new Map<string, number>();
  const barred = new Set<string>();
  for (const { workId, signature } of others) {
    if (conflicts(title, signature)) barred.add(workId);
    const score = (title.subtitle === signature.subtitle ? 2 : 0) + (title.language === signature.language ? 1 : 0);
    // An exact match stands even in a work that staff joined across languages or subtitles.
    if (score === exact && !conflicts(title, signature)) return workId;
    scores.set(workId, Math.max(score, scores.get(workId) ?? 0));
  }
  const [best, next] = [...scores].filter(([workId]) => !barred.has(workId)).sort((a, b) => b[1] - a[1]);
  return best && best[1] !== next?.[1] ? best[0] : undefined;
}
