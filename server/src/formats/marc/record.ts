export type Subfield = [code: string, value: string];

export interface MarcField {
  tag: string;
  indicators: string;
  subfields: Subfield[];
}

export interface MarcRecord {
  leader: string;
  /** Fields 001 to 009, which have no subfields. */
  controls: [tag: string, value: string][];
  fields: MarcField[];
}

/** A reader's result for one record. `at` counts records from 1; a damaged one has a `fault` instead. */
export type MarcResult = { at: number } & ({ record: MarcRecord; repair?: string } | { fault: string });

/** Far above ISO 2709's 99,999, which exports of titles with many items exceed. */
export const MAX_RECORD_BYTES = 8 * 2 ** 20;

export function control({ controls }: MarcRecord, tag: string): string {
  return controls.find((field) => field[0] === tag)?.[1] ?? '';
}

export function fieldsOf({ fields }: MarcRecord, ...tags: string[]): MarcField[] {
  return fields.filter(({ tag }) => tags.includes(tag));
}

/** The values of the subfields with any of these one-letter codes, in the field's order. */
export function valuesOf(field: MarcField | undefined, codes: string): string[] {
  return field?.subfields.filter(([code]) => code && codes.includes(code)).map(([, value]) => value) ?? [];
}

export function allValues(record: MarcRecord, tag: string, codes: string): string[] {
  return fieldsOf(record, tag).flatMap((field) => valuesOf(field, codes));
}
