export interface Column {
  /** The header that the docs and the console show. */
  label: string;
  /** Other headers for it, best first. Case, accents, spaces and punctuation are ignored. */
  synonyms?: string[];
  required?: boolean;
  /** Kept out of previews and rejected rows. */
  secret?: boolean;
}
export type Columns<Key extends string = string> = Record<Key, Column>;

/** Where each column is in a row, counted from 0. */
export type Mapping<Key extends string = string> = Partial<Record<Key, number>>;

export const hasSecrets = (columns: Columns): boolean => Object.values(columns).some(({ secret }) => secret);

/** A header as it is compared: `Call_No.` and `call no` are the same. */
export function headerKey(header: string): string {
  return header
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** The places of all the headers that name a column, best first. A remark in brackets may follow the name. */
export function placesOf({ label, synonyms = [] }: Column, headers: string[]): number[] {
  const names = [label, ...synonyms].map(headerKey);
  const placesAmong = (keys: string[]): number[] =>
    names.flatMap((name) => keys.flatMap((key, place) => (key === name ? [place] : [])));
  const withoutRemarks = headers.map((header) => header.replace(/[([][^([]*$/, ''));
  return [...new Set([...placesAmong(headers.map(headerKey)), ...placesAmong(withoutRemarks.map(headerKey))])];
}

export function matchColumns<Key extends string>(columns: Columns<Key>, headers: string[]): Mapping<Key> {
  const mapping: Mapping<Key> = {};
  const taken = new Set<number>();
  for (const key of Object.keys(columns) as Key[]) {
    const place = placesOf(columns[key], headers).find((candidate) => !taken.has(candidate));
    if (place === undefined) continue;
    mapping[key] = place;
    taken.add(place);
  }
  return mapping;
}

/** The labels of the required columns that a mapping lacks. */
export function missingColumns<Key extends string>(columns: Columns<Key>, mapping: Mapping<Key>): string[] {
  return (Object.keys(columns) as Key[])
    .filter((key) => columns[key].required && mapping[key] === undefined)
    .map((key) => columns[key].label);
}
