import { conflicts, type WorkSignature } from '@library/domain/catalogue/works';
import { foldText } from '@library/domain/text/fold';
import type { KnownTitle } from '../../../repositories/catalogue/bulk';
import { isBlank, type TitleField } from '../../catalogue/fields';
import type { Entry } from './entry';

export interface Candidate {
  row: KnownTitle;
  signature: WorkSignature;
}

const EDITION_FIELDS = ['isbn', 'publisher', 'year', 'edition', 'language'] satisfies TitleField[];
const NO_MATCH = 0;

/** How many of the fields that tell editions apart agree, from 1 up; 0 when one of them conflicts. */
function editionAgreement({ fields }: Entry, { row }: Candidate, blanksFit: boolean): number {
  let agreement = 1;
  for (const field of EDITION_FIELDS) {
    const [given, stored] = [fields[field], row[field]];
    if (given === stored || row.editedFields.includes(field) || foldText(`${given}`) === foldText(`${stored}`))
      agreement++;
    else if (!blanksFit || !(isBlank(given) || isBlank(stored))) return NO_MATCH;
  }
  return agreement;
}

/** How surely an entry describes a stored title. `met` says that an earlier entry of the same file did. */
function likeness(entry: Entry, signature: WorkSignature, candidate: Candidate, met: boolean): number {
  const { fields, controlNumber } = entry;
  const { row, signature: stored } = candidate;
  const edited = (field: TitleField): boolean => row.editedFields.includes(field);
  if (fields.format !== row.format && !edited('format')) return NO_MATCH;
  const sameKey = signature.key === stored.key || signature.key === row.formerKey;
  const sameIsbn = fields.isbn !== null && fields.isbn === row.isbn;
  const sameAuthor = signature.author !== '' && signature.author === stored.author;
  const sameTitle = sameKey || (signature.main === stored.main && signature.volume === stored.volume);

  if (controlNumber && row.controlNumber) {
    // Two systems can both have a record 17, so the number needs something to bear it out.
    const sameImprint = fields.year === row.year && fields.publisher === row.publisher;
    if (controlNumber !== row.controlNumber) return NO_MATCH;
    if (sameKey) return 40 + editionAgreement(entry, candidate, true);
    return !met && (sameTitle || sameIsbn || (sameAuthor && sameImprint)) ? 30 : NO_MATCH;
  }
  const sameSubtitle = signature.subtitle === stored.subtitle || edited('subtitle');
  // The books of a set can share an ISBN, so it never stands alone either.
  if (sameIsbn && sameTitle && (sameSubtitle || !met)) return sameSubtitle ? 21 : 20;
  if (sameIsbn) return sameAuthor && signature.volume === stored.volume && !met ? 10 : NO_MATCH;
  const sameBook = sameKey && sameSubtitle && (row.editedFields.length > 0 || !conflicts(signature, stored));
  return sameBook ? editionAgreement(entry, candidate, signature.author !== '') : NO_MATCH;
}

/** The stored title that an entry describes, if any. Among equals, the first. */
export function matchTitle(
  entry: Entry,
  signature: WorkSignature,
  candidates: Candidate[],
  isMet: (row: KnownTitle) => boolean,
): Candidate | undefined {
  let best: Candidate | undefined;
  let bestLikeness = NO_MATCH;
  for (const candidate of candidates) {
    const found = likeness(entry, signature, candidate, isMet(candidate.row));
    if (found > bestLikeness) [best, bestLikeness] = [candidate, found];
  }
  return best;
}
