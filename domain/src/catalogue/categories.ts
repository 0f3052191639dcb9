import type { Medium } from '../formats';

/** Ranges of the Dewey Decimal Classification, each from its number up to the next. */
const DEWEY: [number, string][] = [
  [0, 'Reference'],
  [4, 'Computing'],
  [7, 'Reference'],
  [100, 'Philosophy'],
  [150, 'Psychology'],
  [160, 'Philosophy'],
  [200, 'Religion'],
  [300, 'Society & Politics'],
  [330, 'Business & Economics'],
  [340, 'Society & Politics'],
  [398, 'Myths & Folk Tales'],
  [400, 'Languages'],
  [500, 'Science & Nature'],
  [600, 'Technology'],
  [610, 'Health'],
  [620, 'Technology'],
  [635, 'Home & Food'],
  [650, 'Business & Economics'],
  [660, 'Technology'],
  [700, 'Art & Design'],
  [741.5, 'Comics'],
  [741.6, 'Art & Design'],
  [780, 'Music'],
  [790, 'Sport & Leisure'],
  [791, 'Film'],
  [792, 'Drama'],
  [793, 'Sport & Leisure'],
  [800, 'Literature'],
  [900, 'History'],
  [910, 'Travel'],
  [920, 'Biography'],
  [929, 'History'],
];
/** In the literatures, one digit gives the form: 821 is English poetry, 822 drama and 823 fiction. */
const LITERARY_FORM = /^8(?:[1-6]|91\.7|95\.[167])([123])/;
const FORMS: Record<string, string> = { 1: 'Poetry', 2: 'Drama', 3: 'Fiction' };

/** Library of Congress classes. The first that fits counts. */
const CONGRESS: [RegExp, string][] = [
  [/^BF/, 'Psychology'],
  [/^B[L-X]/, 'Religion'],
  [/^B/, 'Philosophy'],
  [/^CT/, 'Biography'],
  [/^[C-F]/, 'History'],
  [/^GR/, 'Myths & Folk Tales'],
  [/^GV/, 'Sport & Leisure'],
  [/^G[B-E]/, 'Science & Nature'],
  [/^G[F-T]/, 'Society & Politics'],
  [/^G/, 'Travel'],
  [/^H[B-J]/, 'Business & Economics'],
  [/^[HJKLUV]/, 'Society & Politics'],
  [/^M/, 'Music'],
  [/^(N|TR)/, 'Art & Design'],
  [/^PZ/, 'Fiction'],
  [/^P[E-M]?\W*\d/, 'Languages'],
  [/^P/, 'Literature'],
  [/^QA\W*76/, 'Computing'],
  [/^Q/, 'Science & Nature'],
  [/^R/, 'Health'],
  [/^(TX|SB)/, 'Home & Food'],
  [/^[ST]/, 'Technology'],
  [/^[AZ]/, 'Reference'],
];

const GENRES: [RegExp, string][] = [
  [/science fiction|fantasy/, 'Science Fiction & Fantasy'],
  [/detective|mystery|thriller|crime|suspense/, 'Crime & Mystery'],
  [/horror|ghost stories|gothic/, 'Horror'],
  [/adventure|sea stories/, 'Adventure'],
];
const TOPICS: [RegExp, string][] = [
  [/\bjuvenile|children's (stories|literature)/, 'Children'],
  [/comic books|graphic novels/, 'Comics'],
  [/\bfiction\b/, 'Fiction'],
  [/\bpoetry\b/, 'Poetry'],
  [/\bdrama\b/, 'Drama'],
  [/biography\b/, 'Biography'],
  [/fairy tales|folklore|fables|mythology/, 'Myths & Folk Tales'],
  [/\bcook(ing|ery|books)|gardening/, 'Home & Food'],
  [/guidebooks|\btravel\b/, 'Travel'],
  [/\bcomputer|programming/, 'Computing'],
  [/\bmusic\b/, 'Music'],
  [/\bliterature\b|criticism/, 'Literature'],
  [/\bphilosophy\b/, 'Philosophy'],
  [/\bhistory\b/, 'History'],
];

export interface CategoryClues {
  /** Dewey or Library of Congress numbers, best first. Call numbers that start with one will do. */
  classNumbers?: string[];
  subjects?: string[];
  medium?: Medium;
  /** What a record's coded fields say outright, such as `Fiction` or `Children`. */
  coded?: string;
}

const firstFit = (rules: [RegExp, string][], text: string): string | undefined =>
  rules.find(([pattern]) => pattern.test(text))?.[1];

function categoryOfClass(classNumber: string): string | undefined {
  const text = classNumber.replace(/[/[\]]/g, '').trim();
  if (/^(F|FIC|Fic|FICTION|Fiction)\b(?!\W*\d)/.test(text)) return 'Fiction';
  if (/^[A-Z]{1,2}[ ']?\d/.test(text)) return firstFit(CONGRESS, text);
  const dewey = /^\d{3}(?!\d)(\.\d+)?/.exec(text)?.[0];
  if (!dewey) return undefined;
  return FORMS[LITERARY_FORM.exec(dewey)?.[1] ?? ''] ?? DEWEY.findLast(([from]) => Number(dewey) >= from)?.[1];
}

/** The category that members browse a title under, or `''` when nothing tells. */
export function categoryOf({ classNumbers = [], subjects = [], medium, coded }: CategoryClues): string {
  if (medium === 'music') return 'Music';
  if (medium === 'film') return 'Film';
  const topics = subjects.join('; ').toLowerCase();
  const bySubject = firstFit(TOPICS, topics);
  if (bySubject === 'Children' || bySubject === 'Comics') return bySubject;
  const byClass = classNumbers.map(categoryOfClass).find(Boolean);
  const refinesLiterature = byClass === 'Literature' && ['Fiction', 'Poetry', 'Drama'].includes(bySubject ?? '');
  const category = coded ?? (refinesLiterature ? bySubject : byClass) ?? bySubject;
  if (category === 'Fiction' && topics.includes('criticism')) return 'Literature';
  return (category && category !== 'Fiction' ? category : (firstFit(GENRES, topics) ?? category)) ?? '';
}
