import { formatName } from '@library/domain/formats';
import { writeCsv, type Cell } from '../../formats/csv/write';
import { titlesToExport, type ExportedTitle } from '../../repositories/catalogue/lists';
import { CATALOGUE_COLUMNS, type CatalogueColumn } from '../imports/catalogue/columns';
import type { Region } from '../region';

const BATCH_SIZE = 250;
const TITLE_COLUMNS = [
  'title',
  'subtitle',
  'volume',
  'author',
  'publisher',
  'year',
  'edition',
  'isbn',
  'language',
  'series',
  'category',
  'subjects',
  'description',
  'format',
  'added',
  'controlNumber',
] satisfies CatalogueColumn[];
const HOLDING_COLUMNS = ['library', 'callNumber', 'copies'] satisfies CatalogueColumn[];

function rowsOf(title: ExportedTitle): Cell[][] {
  const values = {
    ...title,
    author: title.author && [title.author, ...title.contributors].join('; '),
    subjects: title.subjects.join('; '),
    format: formatName(title.format, title.medium),
    added: title.addedAt.toISOString().slice(0, 10),
  };
  const cells = TITLE_COLUMNS.map((column) => values[column]);
  return (title.holdings ?? [['', '', '']]).map((holding) => [...cells, ...holding]);
}

/** The catalogue in the columns that its import reads, with a row for each library and call number of a title. */
export function exportCatalogue({ db }: Region): AsyncGenerator<string> {
  async function* batches(): AsyncGenerator<Cell[][]> {
    for (let lastId: string | undefined = '0'; lastId;) {
      const titles: ExportedTitle[] = await titlesToExport(db, lastId, BATCH_SIZE);
      yield titles.flatMap(rowsOf);
      lastId = titles.at(-1)?.id;
    }
  }
  const headers = [...TITLE_COLUMNS, ...HOLDING_COLUMNS].map((column) => CATALOGUE_COLUMNS[column].label);
  return writeCsv(headers, batches());
}
