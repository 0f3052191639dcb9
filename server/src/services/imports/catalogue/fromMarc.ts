import { categoryOf } from '@library/domain/catalogue/categories';
import { languageCode } from '@library/domain/catalogue/languages';
import { naturalName, withoutFinalStop } from '@library/domain/catalogue/names';
import { plainVolume } from '@library/domain/catalogue/works';
import { invalid } from '@library/domain/errors';
import { toIsbn13 } from '@library/domain/isbn';
import { allValues, control, fieldsOf, valuesOf, type MarcField, type MarcRecord } from '../../../formats/marc/record';
import { checked, cleanText, quoted, yearIn, type Entry } from './entry';
import { readItems, type ItemLayout } from './marcItems';
import { codedCategory, kindOf } from './marcKind';

const CLOSING_PUNCTUATION = ' /:;=,،';

/** A subfield without the punctuation that cataloguing rules put before the next one. */
function plain(value = ''): string {
  const text = cleanText(value);
  let end = text.length;
  while (end && CLOSING_PUNCTUATION.includes(text[end - 1]!)) end--;
  return withoutFinalStop(text.slice(0, end)).trimEnd();
}

const first = (field: MarcField | undefined, code: string): string => plain(valuesOf(field, code)[0]);
const joined = (field: MarcField | undefined, codes: string, between: string): string =>
  valuesOf(field, codes).map(plain).filter(Boolean).join(between);
const distinct = (values: string[]): string[] => [...new Set(values.filter(Boolean))];

/** The tag that a field has, or for an 880 the one that it gives in another script. */
const standsFor = (field: MarcField): string =>
  field.tag === '880' ? (valuesOf(field, '6')[0] ?? '').slice(0, 3) : field.tag;

function nameIn(field: MarcField | undefined): string {
  if (!field) return '';
  if (!standsFor(field).endsWith('00')) return joined(field, 'ab', '. ');
  return [naturalName(first(field, 'a')), first(field, 'b')].join(' ').trim();
}

function titleIn(field: MarcField | undefined): string {
  return [first(field, 'a') || first(field, 'k'), joined(field, 'p', '. ')].filter(Boolean).join('. ');
}

function isbnsIn(record: MarcRecord, warnings: string[]): { isbn: string | null; otherIsbns: string[] } {
  const read = (value: string): string => {
    const number = /\d[\d-]{7,15}[\dX]/i.exec(value)?.[0] ?? '';
    // Before 1974 the number had nine digits, to which a zero was then prefixed.
    return toIsbn13(number) ?? toIsbn13(`0${number}`) ?? toIsbn13(value) ?? '';
  };
  const stated = allValues(record, '020', 'a');
  const [isbn = null, ...others] = distinct(stated.map(read));
  if (!isbn && stated[0]) warnings.push(`${quoted(stated[0])} is not a valid ISBN, and was left out.`);
  const cancelled = allValues(record, '020', 'z').map(read);
  return { isbn, otherIsbns: distinct([...others, ...cancelled]).filter((other) => other !== isbn) };
}

/** The day that 008 says the record was made. Its year has two digits, and MARC began in the 1960s. */
function enteredOn(fixed: string): Date | undefined {
  const [, year, month, day] = /^(\d\d)(\d\d)(\d\d)/.exec(fixed) ?? [];
  const date = new Date(`${Number(year) < 60 ? 20 : 19}${year}-${month}-${day}T12:00Z`);
  return Number.isNaN(date.getTime()) ? undefined : date;
}

function controlNumberOf(record: MarcRecord): string | null {
  const number = cleanText(control(record, '001'));
  const system = cleanText(control(record, '003'));
  return number ? (system && `(${system})`) + number : null;
}

function refuseOtherRecords(record: MarcRecord): void {
  if (/[uvxyz]/.test(record.leader[6] ?? '')) throw invalid('This is a holdings or authority record, not a title.');
  if (!fieldsOf(record, '245').length && fieldsOf(record, '200').length) {
    throw invalid('The record is UNIMARC. Export it as MARC 21.');
  }
}

export function entryFromMarc(record: MarcRecord, at: number, layouts: ItemLayout[]): Entry {
  refuseOtherRecords(record);
  const field = (...tags: string[]): MarcField | undefined => record.fields.find(({ tag }) => tags.includes(tag));
  const originals = fieldsOf(record, '880');
  const original = (...tags: string[]): MarcField | undefined =>
    originals.find((other) => tags.includes(standsFor(other)));

  const heading = field('245') ?? original('245');
  const title = titleIn(heading);
  if (!title) throw invalid('The record has no title in 245 $a.');
  const fixed = control(record, '008');
  const imprint = fieldsOf(record, '264').find(({ indicators }) => indicators[1] === '1') ?? field('260', '264');
  const author = nameIn(field('100', '110', '111'));
  const subjectFields = fieldsOf(record, '600', '610', '611', '630', '650', '651', '655');
  const subjects = distinct(subjectFields.map((subject) => joined(subject, 'abtvxyz', ' – ')));
  const items = readItems(record, layouts);
  const kind = kindOf(record);
  const classNumbers = [
    ...['082', '092', '050', '090'].flatMap((tag) => allValues(record, tag, 'a')),
    items[0]?.callNumber ?? '',
  ];
  const warnings =
    record.leader[5] === 'd' ? ['The record is marked as deleted. Withdraw the title if it has gone.'] : [];
  const fields = {
    title,
    subtitle: joined(heading, 'b', ': '),
    volume: plainVolume(joined(heading, 'n', ', ')),
    edition: first(field('250'), 'a'),
    author,
    contributors: distinct(fieldsOf(record, '700', '710', '711').map(nameIn)).filter((name) => name !== author),
    originalTitle: [titleIn(original('245')), joined(original('245'), 'b', ': ')].filter(Boolean).join(': '),
    originalAuthor: nameIn(original('100', '110', '111')),
    publisher: first(imprint, 'b').replace(/^\[(s\.n\.?|publisher not identified)\]?$|[[\]]/gi, ''),
    year: yearIn(fixed.slice(7, 11)) ?? yearIn(first(imprint, 'c')),
    ...isbnsIn(record, warnings),
    language: languageCode(fixed.slice(35, 38)) || languageCode(first(field('041'), 'a').slice(0, 3)),
    series: first(field('490', '440') ?? field('830'), 'a'),
    subjects,
    category: categoryOf({ classNumbers, subjects, medium: kind.medium, coded: codedCategory(record) }),
    ...kind,
    description: allValues(record, '520', 'ab').map(cleanText).join('\n\n'),
  };
  return checked({ at, fields, controlNumber: controlNumberOf(record), addedAt: enteredOn(fixed), items, warnings });
}
