import type { TitleRowsJson } from '../repositories/searchRows';
import { compareKeys, FIXED_ORDERS, SORT_KEYS, type FixedOrder, type SortKey } from './sortKeys';
import { pack } from './store/bitmaps';
import { floats, invert, listAt, ListWriter, type Lists, type Postings } from './store/column';
import { KeyTable, type KeyTableData } from './store/keyTable';
import { packTallies, type TallyData } from './store/tallies';
import { rangeKey } from './store/terms';
import { Vocabulary } from './store/vocabulary';
import { textOf } from './text/fields';
import { COUNTED_FACETS, FACETS, worksOf, type Facet, type Work } from './work';

export const NUMBERS = ['id', 'weight', 'fingerprint', 'until'] as const;
export type WorkNumber = (typeof NUMBERS)[number];

/** A built index, in parts that pass between threads without being copied. Works are numbered by popularity. */
export interface IndexData {
  numbers: Record<WorkNumber, Float64Array>;
  cards: Lists<Uint8Array>;
  /** The sorted terms, some thousands to a string, with a line feed between them. */
  vocabulary: string[];
  texts: Lists<Int32Array>;
  postings: Postings;
  termBitmaps: { keys: Float64Array; packed: Lists<Uint8Array> };
  facets: [Facet, string, Uint8Array][];
  /** Its values are places in `facets`. */
  tallies: TallyData;
  keys: KeyTableData;
  workIds: KeyTableData;
  /** `docs` lists the works in the order, and `places` gives each work's place in it. */
  orders: Record<FixedOrder, { docs: Uint32Array; places: Uint32Array }>;
}

/** Fewer postings than this are made into a bitmap when a query asks. */
const BITMAP_FROM = 600;
const TERMS_PER_STRING = 10_000;
const encoder = new TextEncoder();

export const recordOf = <Key extends string, Value>(
  keys: readonly Key[],
  make: (key: Key) => Value,
): Record<Key, Value> => Object.fromEntries(keys.map((key) => [key, make(key)])) as Record<Key, Value>;

const upTo = (count: number): Uint32Array => new Uint32Array(count).map((_, at) => at);

function inverse(order: Uint32Array): Uint32Array {
  const places = new Uint32Array(order.length);
  order.forEach((item, place) => (places[item] = place));
  return places;
}

function packFrequent(vocabulary: Vocabulary, { docs, starts }: Postings): IndexData['termBitmaps'] {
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

/** Takes the catalogue's rows in any order, then numbers the works and inverts their text. */
export class IndexBuilder {
  private readonly numbers = recordOf(NUMBERS, () => floats());
  private readonly cards = new ListWriter(new Uint8Array());
  private readonly texts = new ListWriter(new Int32Array());
  private readonly keys = new ListWriter(new Float64Array());
  private readonly facets = new ListWriter(new Int32Array());
  private readonly sortKeys = recordOf(FIXED_ORDERS, (): SortKey[] => []);
  private readonly termIds = new Map<string, number>();
  private readonly facetIds = recordOf(FACETS, () => new Map<string, number>());
  private readonly facetValues: [Facet, string][] = [];

  add(rows: TitleRowsJson): void {
    for (const work of worksOf(rows)) this.addWork(work);
  }

  private addWork(work: Work): void {
    const { cards, texts, keys, facets, termIds } = this;
    for (const name of NUMBERS) this.numbers[name].push(work[name]);
    for (const order of FIXED_ORDERS) this.sortKeys[order].push(SORT_KEYS[order](work.card));
    const card = JSON.stringify(work.card);
    cards.reserve(card.length * 3);
    cards.length += encoder.encodeInto(card, cards.values.subarray(cards.length)).written;
    const text = textOf(work.titles);
    for (const term of text.terms) {
      texts.push(typeof term === 'number' ? term : (termIds.get(term) ?? termIds.set(term, termIds.size).size - 1));
    }
    for (const key of text.keys) keys.push(key);
    for (const [facet, value] of work.facets) {
      const ids = this.facetIds[facet];
      facets.push(ids.get(value) ?? ids.set(value, this.facetValues.push([facet, value]) - 1).get(value)!);
    }
    for (const lists of [cards, texts, keys, facets]) lists.endList();
  }

  finish(): IndexData {
    const [ids, weights] = [this.numbers.id.filled(), this.numbers.weight.filled()];
    const arrivals = upTo(ids.length).sort((one, other) => weights[other]! - weights[one]! || ids[one]! - ids[other]!);
    const docOfArrival = inverse(arrivals);
    const orders = recordOf(FIXED_ORDERS, (order) => {
      const keys = this.sortKeys[order].splice(0);
      const docs = upTo(ids.length)
        .sort((one, other) => compareKeys(keys[one]!, keys[other]!) || ids[one]! - ids[other]!)
        .map((arrival) => docOfArrival[arrival]!);
      return { docs, places: inverse(docs) };
    });
    const numbers = recordOf(NUMBERS, (name) => {
      const { values } = this.numbers[name];
      return new Float64Array(ids.length).map((_, doc) => values[arrivals[doc]!]!);
    });
    const workIds = KeyTable.sizedFor(ids.length);
    numbers.id.forEach((id, doc) => workIds.add(id, doc));
    return {
      numbers,
      orders,
      workIds: workIds.data(),
      cards: this.cards.arrange(arrivals),
      keys: this.finishKeys(arrivals),
      ...this.finishFacets(arrivals),
      ...this.finishText(arrivals),
    };
  }

  private finishKeys(arrivals: Uint32Array): KeyTableData {
    const table = KeyTable.sizedFor(this.keys.length);
    const keys = this.keys.arrange(arrivals);
    for (let doc = 0; doc < arrivals.length; doc++) for (const key of listAt(keys, doc)) table.add(key, doc);
    return table.data();
  }

  private finishFacets(arrivals: Uint32Array): Pick<IndexData, 'facets' | 'tallies'> {
    const lists = this.facets.arrange(arrivals);
    const { docs, starts } = invert(lists, this.facetValues.length);
    return {
      facets: this.facetValues.map(([facet, value], id) => [
        facet,
        value,
        pack(docs.subarray(starts[id], starts[id + 1])),
      ]),
      tallies: packTallies(
        lists,
        this.facetValues.map(([facet]) => COUNTED_FACETS.has(facet)),
      ),
    };
  }

  private finishText(arrivals: Uint32Array): Pick<IndexData, 'vocabulary' | 'texts' | 'postings' | 'termBitmaps'> {
    const terms = [...this.termIds.keys()].sort();
    const places = inverse(Uint32Array.from(terms, (term) => this.termIds.get(term)!));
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
