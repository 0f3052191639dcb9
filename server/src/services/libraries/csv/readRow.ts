import { invalid } from '@library/domain/errors';
import { ACCESS_FACTS, ACCESS_LABELS } from '@library/domain/libraryFacts';
import { libraryDraftSchema, libraryFieldsSchema, type LibraryDraft } from '@library/domain/schemas/libraryDraft';
import { SUM_LABEL } from '../../../formats/csv/read';
import type { LibraryCells } from './columns';
import { readHours, type Warn } from './readHours';

const YES = /^(y|yes|true|1|x|✓)$/i;
const NO = /^(n|no|false|0)$/i;

export function addressOf({ address, address2, address3, town, postcode }: LibraryCells): string {
  const lines = [address, address2, address3, town, postcode].flatMap((cell) => cell.split('\n'));
  return [...new Set(lines.map((line) => line.replace(/[\s,]+$/, '').trim()).filter(Boolean))].join(', ');
}

/** `-4.14`, `-4,14` or `4.14° W`. */
function readDegrees(text: string): number {
  const [, minus, digits, side] =
    /^(?:\+|([-−–]))?\s?(\d+(?:[.,]\d+)?(?:e[-+]?\d+)?)\s?°?\s?(?:[NE]|([SW]))?$/i.exec(text) ?? [];
  return Number(digits?.replace(',', '.')) * (minus || side ? -1 : 1);
}

function readCoordinates(cells: LibraryCells, warn: Warn): Partial<LibraryDraft> {
  if (!cells.lat && !cells.lng) return {};
  const [lat, lng] = [readDegrees(cells.lat), readDegrees(cells.lng)];
  // Directories write 0, 0 for a place that they could not find.
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat || lng)) return { lat, lng };
  warn(`"${cells.lat}", "${cells.lng}" is not a latitude and longitude in degrees, so it is left out.`);
  return {};
}

/** `flags` are the row's yes-or-no columns, by service. Details that staff wrote stay with a service that stays. */
function readServices(
  listed: string,
  flags: [string, string][],
  held: LibraryDraft['services'],
): LibraryDraft['services'] {
  const key = (name: string): string => name.toLowerCase();
  const flagged = (answer: RegExp): string[] => flags.filter(([, cell]) => answer.test(cell)).map(([name]) => name);
  const names = listed ? listed.split(/[;\n]/.test(listed) ? /[;\n]/ : /[,|]/) : held.map(({ name }) => name);
  const services = new Map([...names, ...flagged(YES)].map((name) => [key(name.trim()), name.trim()]));
  for (const name of ['', ...flagged(NO)]) services.delete(key(name));
  return [...services].map(([known, name]) => ({
    name,
    detail: held.find((one) => key(one.name) === known)?.detail ?? '',
  }));
}

function readAccess(cells: LibraryCells, held: LibraryDraft['access'], warn: Warn): LibraryDraft['access'] {
  const access = { ...held };
  for (const fact of ACCESS_FACTS) {
    if (YES.test(cells[fact]) || NO.test(cells[fact])) access[fact] = YES.test(cells[fact]);
    else if (cells[fact])
      warn(`${ACCESS_LABELS[fact]} is "${cells[fact]}", which is neither yes nor no, so it is left out.`);
  }
  return access;
}

function readContact(field: 'email' | 'website', text: string, warn: Warn): string {
  const { success, error } = libraryFieldsSchema.shape[field].safeParse(text);
  if (!success) warn(`The ${field} "${text}" is left out: it ${error.issues[0]!.message}.`);
  return success ? text : '';
}

/** What a library is once a row has been applied to it. A blank cell leaves what is there. */
export function applyRow(cells: LibraryCells, flags: [string, string][], held: LibraryDraft, warn: Warn): LibraryDraft {
  if (SUM_LABEL.test(cells.name)) throw invalid('The row is a total, not a library.');
  const { name, code, area, timeZone, intro, phone, joining, transit } = cells;
  const texts = {
    name: name.replace(/\s+/g, ' '),
    code,
    area,
    timeZone,
    intro,
    phone,
    joining,
    transit,
    parking: cells.parkingNotes,
    address: addressOf(cells),
    email: readContact(
      'email',
      cells.email.split(/[\s<>(),;:]/).find((word) => word.includes('@')) ?? cells.email,
      warn,
    ),
    website: readContact('website', cells.website.replace(/^(?=[\w-]+(\.[\w-]+)+(\/|$))/, 'https://'), warn),
  };
  const { data, error } = libraryDraftSchema.safeParse({
    ...held,
    ...Object.fromEntries(Object.entries(texts).filter(([, text]) => text)),
    ...readCoordinates(cells, warn),
    hours: readHours(cells, held.hours, warn),
    services: readServices(cells.services, flags, held.services),
    access: readAccess(cells, held.access, warn),
  });
  if (data) return data;
  throw invalid(`${error.issues.map(({ path, message }) => `${path.join(' ')}: ${message}`).join('; ')}.`);
}
