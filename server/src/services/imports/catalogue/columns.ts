import type { Columns } from '../../../formats/csv/columns';

export const CATALOGUE_COLUMNS = {
  title: { label: 'title', required: true, synonyms: ['book title', 'main title', 'title proper', 'titles', 'book'] },
  subtitle: { label: 'subtitle' },
  author: {
    label: 'author',
    synonyms: ['authors', 'author name', 'creator', 'writer', 'by', 'author first name', 'author forename'],
  },
  authorSurname: { label: 'author surname', synonyms: ['author last name'] },
  publisher: { label: 'publisher', synonyms: ['publishers', 'publisher name', 'published by', 'imprint'] },
  year: {
    label: 'year',
    synonyms: [
      'publication year',
      'year published',
      'year of publication',
      'pub year',
      'publication date',
      'pub date',
      'published',
      'original publication year',
      'copyright date',
    ],
  },
  isbn: { label: 'isbn', synonyms: ['isbn 10', 'isbns', 'isbn number'] },
  isbn13: { label: 'isbn 13', synonyms: ['ean'] },
  volume: { label: 'volume', synonyms: ['vol', 'volume no', 'volume number', 'part'] },
  edition: { label: 'edition' },
  series: { label: 'series', synonyms: ['series title'] },
  language: { label: 'language', synonyms: ['language code', 'lang'] },
  category: { label: 'category', synonyms: ['genre', 'categories'] },
  subjects: { label: 'subjects', synonyms: ['subject', 'subject headings', 'keywords', 'tags'] },
  description: { label: 'description', synonyms: ['summary', 'synopsis', 'abstract', 'blurb'] },
  format: { label: 'format', synonyms: ['material type', 'item type', 'medium', 'binding'] },
  library: {
    label: 'library',
    synonyms: [
      'library code',
      'branch code',
      'branch',
      'library name',
      'branch name',
      'home library',
      'home branch',
      'owning library',
      'holding library',
      'location',
    ],
  },
  callNumber: { label: 'call number', synonyms: ['call no', 'shelfmark', 'classmark', 'item call number', 'dewey'] },
  copies: {
    label: 'copies',
    synonyms: ['number of copies', 'no of copies', 'total copies', 'copies total', 'quantity', 'qty'],
  },
  barcode: { label: 'barcode', synonyms: ['item barcode', 'copy barcode'] },
  loans: {
    label: 'loans',
    synonyms: ['loans in the last 30 days', 'loans 30 days', 'loan count 30d', 'loan count', 'checkouts'],
  },
  added: { label: 'added', synonyms: ['date added', 'added at', 'added on', 'date acquired', 'accession date'] },
  controlNumber: { label: 'control number', synonyms: ['bib id', 'bib number', 'biblionumber'] },
} satisfies Columns;

export type CatalogueColumn = keyof typeof CATALOGUE_COLUMNS;
