import type { TitleRow, TitleRowsJson } from '../../repositories/searchRows';
import { pack } from '../store/bitmaps';
import { invert, listAt, ListWriter, type Lists, type Postings } from '../store/column';
import { KeyTable, type KeyTableData } from '../store/keyTable';
import { rangeKey } from '../store/terms';
import { Vocabulary } from '../store/vocabulary';
import { textOf } from '../text/fields';
import { titlesByWork, weightOf } from '../work';
import { inverse, Numbering, upTo } from './numbering';

/** The half of a built index that finds works. */
export interface TextData {
  /** The sorted terms, some thousands to a string, with a line feed between them. */
  vocabulary: string[];
  texts: Lists<Int32Array>;
  postings: Postings;
  termBitmaps: { keys: Float64Array; packed: Lists<Uint8Array> };
  keys: KeyTableData;
}

/** Fewer postings than this are made into a bitmap when a query asks. */
const BITMAP_FROM = 600;
const TERMS_PER_STRING = 10_000;

function packFrequent(vocabulary: Vocabulary, { docs, starts }: Postings): TextData['termBitmaps'] {
  const keys = new Set<number>();
  const packed = new ListWriter(new Uint8Array());
  const keep = (from: number, to: number): boolean => {
    if (starts[to]! - starts[from]! < BITMAP_FROM) return false;
    if (keys.has(rangeKey(from, to))) return true;
    keys.add(rangeKey(from, to));
    const bytes = pack(docs.subarray(starts[from], starts[to]));
    packed.reserve(bytes.length);
    packed.values.set(bytes, packed.length);
    packed.length += bytes.length;
    packed.endList();
    return true;
  };
  const descend = (depth: number, from: number, to: number): void =>
    vocabulary.forEachBranch(depth, from, to, (first, end) => keep(first, end) && descend(depth + 1, first, end));
  descend(0, 0, vocabulary.terms.length);
  vocabulary.terms.forEach((_, term) => keep(term, term + 1));
  return { keys: Float64Array.from(keys), packed: packed.arrange(upTo(keys.size)) };
}

/** Takes the catalogue's rows in any order, then inverts their text. */
export class TextBuilder {
  private readonly numbering = new Numbering();
  private readonly texts = new ListWriter(new Int32Array());
  private readonly keys = new ListWriter(new Float64Array());
  private readonly termIds = new Map<string, number>();

  /** Room for that many titles is set aside: unused room takes no memory, whereas growing holds two copies. */
  constructor(titles = 0) {
    this.texts.reserve(titles * 64);
    this.keys.reserve(titles * 8);
  }

  add(rows: TitleRowsJson): void {
    for (const titles of titlesByWork(rows)) this.addWork(titles);
  }

  private addWork(titles: TitleRow[]): void {
    const { texts, keys, termIds } = this;
    this.numbering.add(titles[0]!.work, weightOf(titles));
    const text = textOf(titles);
    for (const term of text.terms) {
      texts.push(typeof term === 'number' ? term : (termIds.get(term) ?? termIds.set(term, termIds.size).size - 1));
    }
    for (const key of text.keys) keys.push(key);
    texts.endList();
    keys.endList();
  }

  finish(): TextData {
    const arrivals = this.numbering.arrivals();
    return { keys: this.finishKeys(arrivals), ...this.finishText(arrivals) };
  }

  private finishKeys(arrivals: Uint32Array): KeyTableData {
    const table = KeyTable.sizedFor(this.keys.length);
    const keys = this.keys.arrange(arrivals);
    for (let doc = 0; doc < arrivals.length; doc++) for (const key of listAt(keys, doc)) table.add(key, doc);
    return table.data();
  }

  private finishText(arrivals: Uint32Array): Omit<TextData, 'keys'> {
    const terms = [...this.termIds.keys()].sort();
    const places = inverse(Uint32Array.from(terms, (term) => this.termIds.get(term)!));
    this.termIds.clear();
    const texts = this.texts.arrange(arrivals);
    const { values } = texts;
    for (let at = 0; at < values.length; at++) if (values[at]! >= 0) values[at] = places[values[at]!]!;
    const postings = invert(texts, terms.length);
    const vocabulary = Array.from({ length: Math.ceil(terms.length / TERMS_PER_STRING) }, (_, part) =>
      terms.slice(part * TERMS_PER_STRING, (part + 1) * TERMS_PER_STRING).join('\n'),
    );
    return { vocabulary, texts, postings, termBitmaps: packFrequent(new Vocabulary(terms), postings) };
  }
}
