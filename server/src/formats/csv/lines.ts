import Papa from 'papaparse';

export const MAX_ROW_CHARACTERS = 2 ** 20;

export interface Line {
  /** Where the row starts, counted from 1 as an editor does. */
  line: number;
  cells: string[];
  /** Why the row cannot be trusted. */
  fault?: string;
}

const QUOTE_FAULT = 'A quotation mark is not closed. Put the cell in quotes and double the quotes inside it.';

/** Text with every kind of line end turned into `\n`. */
export async function* withPlainLineEnds(pieces: AsyncIterable<string>): AsyncGenerator<string> {
  let held = '';
  for await (const piece of pieces) {
    const text = held + piece;
    held = /\r{0,2}$/.exec(text.slice(-2))![0];
    yield text.slice(0, text.length - held.length).replace(/\r{0,2}\n|\r/g, '\n');
  }
}

function countLineEnds(text: string, from: number, to: number): number {
  let count = 0;
  for (let at = text.indexOf('\n', from); at >= 0 && at < to; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

/** Splits text into rows as it arrives. A stray quote costs only its own line, never the rows after it. */
export class RowSplitter {
  private pending = '';
  private line = 1;

  constructor(private readonly separator: string) {}

  /** Whether the unfinished row has outgrown the limit. */
  get overflowing(): boolean {
    return this.pending.length > MAX_ROW_CHARACTERS;
  }

  /** The rows that `text` completes. */
  take(text: string, last = false): Line[] {
    this.pending += text;
    const rows: Line[] = [];
    while (this.takeSoundRows(rows, last) === 'stray quote' || (this.overflowing && this.pending.includes('\n'))) {
      rows.push({ line: this.line++, cells: [], fault: QUOTE_FAULT });
      const end = this.pending.indexOf('\n');
      this.pending = end < 0 ? '' : this.pending.slice(end + 1);
    }
    return rows;
  }

  private takeSoundRows(rows: Line[], last: boolean): 'stray quote' | 'done' {
    const text = this.pending;
    let start = 0;
    let outcome: 'stray quote' | 'done' = 'done';
    const parser: Papa.Parser = new Papa.Parser({
      delimiter: this.separator,
      newline: '\n',
      fastMode: false,
      step: ({ data, errors, meta }: Papa.ParseStepResult<string[][]>) => {
        if (errors.length) {
          outcome = 'stray quote';
          return parser.abort();
        }
        rows.push({ line: this.line, cells: data[0]! });
        this.line += countLineEnds(text, start, meta.cursor);
        start = meta.cursor;
      },
    });
    parser.parse(text, 0, !last);
    this.pending = text.slice(start);
    return outcome;
  }
}
