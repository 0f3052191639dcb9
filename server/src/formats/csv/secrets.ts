import { invalid } from '@library/domain/errors';
import { matchColumns, placesOf, type Columns } from './columns';
import type { Line } from './lines';
import type { CsvTable } from './read';

type Heading = Pick<CsvTable, 'headers' | 'mapping'>;

const hasSecrets = (columns: Columns): boolean => Object.values(columns).some(({ secret }) => secret);

/** The places that are read as a secret or headed like one. */
function secretPlaces(columns: Columns, { headers, mapping }: Heading): number[] {
  return Object.entries(columns).flatMap(([key, column]) =>
    column.secret ? [mapping[key] ?? [], placesOf(column, headers)].flat() : [],
  );
}

/** A file without a header has someone's password in its first row, which must not be shown as one. */
export function requireKnownHeader(columns: Columns, headers: string[]): void {
  if (hasSecrets(columns) && !Object.keys(matchColumns(columns, headers)).length) {
    const labels = Object.values(columns).flatMap(({ label, required }) => (required ? `"${label}"` : []));
    throw invalid(`The file needs a header row that names its columns, such as ${labels.join(', ')}.`);
  }
}

/** Refuses to read a secret as anything else, which would store it or quote it in a message. */
export function requireSecretsKept(columns: Columns, heading: Heading): void {
  const secrets = secretPlaces(columns, heading);
  for (const [key, { label, secret }] of Object.entries(columns)) {
    if (!secret && secrets.includes(heading.mapping[key] ?? -1)) {
      throw invalid(`A column of passwords cannot be read as "${label}".`);
    }
  }
}

/**
 * A row's cells as staff may see them. Where a file has secrets, those are only the cells known to be something else,
 * and none of a row that is too long or short, whose cells may have moved.
 */
export function cellsToShow(columns: Columns, heading: Heading): (row: Line) => string[] {
  if (!hasSecrets(columns)) return ({ cells }) => cells;
  const secrets = secretPlaces(columns, heading);
  const known = Object.values(heading.mapping).filter((place) => !secrets.includes(place!));
  const { headers } = heading;
  return ({ cells }) =>
    headers.map((_, place) => (cells.length === headers.length && known.includes(place) ? cells[place]! : ''));
}
