import { invalid } from '@library/domain/errors';
import { hasSecrets, matchColumns, placesOf, type Columns } from './columns';
import type { CsvTable } from './read';

type Heading = Pick<CsvTable, 'headers' | 'mapping'>;

/** The places that are read as a secret or headed like one. */
function secretPlaces(columns: Columns, { headers, mapping }: Heading): number[] {
  return Object.entries(columns).flatMap(([key, column]) =>
    column.secret ? [mapping[key] ?? [], placesOf(column, headers)].flat() : [],
  );
}

/**
 * A file without a header has someone's password in its first row, which must not be shown as one. A single
 * known word proves nothing, since a library may be called "Library" and a password "password".
 */
export function requireKnownHeader(columns: Columns, headers: string[]): void {
  if (hasSecrets(columns) && Object.keys(matchColumns(columns, headers)).length < 2) {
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
