import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { IndexData } from './build/halves';
import { recordOf } from './build/numbering';
import { NUMBERS, type WorkNumber } from './build/stockBuilder';
import type { Card } from './card';
import { SORT_KEYS, FIXED_ORDERS, type FixedOrder, type SortKey } from './sortKeys';
import { Bitmap, NONE, unpack } from './store/bitmaps';
import { floats, listAt, type Column } from './store/column';
import { KeyTable } from './store/keyTable';
import { Tallies } from './store/tallies';
import { TermIndex } from './store/terms';
import { Vocabulary } from './store/vocabulary';
import { textOf } from './text/fields';
import { COUNTED_FACETS, FACETS, STOCK_FACETS, type Facet, type Work } from './work';

const BITMAPS_PER_SLICE = 200;

/**
 * The catalogue in memory. A work is a document, numbered by its popularity when the index was built. A loan changes
 * its document in place; an edit retires the document and adds another after the built ones.
 */
export class WorkIndex {
  /** Goes up with every change. */
  version = 0;
  readonly builtSize: number;
  /** The documents that have not been retired. */
  readonly live: Bitmap;
  /** Documents added since the build. */
  readonly added = new Bitmap();
  /** Documents whose number no longer tells their popularity, the added ones among them. */
  readonly moved = new Bitmap();
  readonly facets = recordOf(FACETS, () => new Map<string, Bitmap>());
  readonly numbers: Record<WorkNumber, Column<Float64Array>>;
  readonly tallies: Tallies;
  readonly keys: KeyTable;
  readonly orders: IndexData['orders'];
  private readonly workIds: KeyTable;
  private readonly cardBytes: Buffer;
  private readonly cardBounds: Uint32Array;
  private readonly changedCards = new Map<number, string>();
  private readonly addedSortKeys = recordOf(FIXED_ORDERS, (): SortKey[] => []);
  private nextExpiry = -Infinity;

  private constructor(
    data: IndexData,
    readonly terms: TermIndex,
  ) {
    this.builtSize = data.numbers.id.length;
    this.live = Bitmap.fromRange(0, this.builtSize);
    this.numbers = recordOf(NUMBERS, (name) => floats(data.numbers[name]));
    this.keys = new KeyTable(data.keys);
    this.workIds = new KeyTable(data.workIds);
    this.orders = data.orders;
    this.cardBytes = Buffer.from(data.cards.values.buffer);
    this.cardBounds = data.cards.bounds;
    const counted = new Map<Bitmap, number>();
    data.facets.forEach(([facet, value, bytes], number) => {
      const docs = unpack(bytes);
      this.facets[facet].set(value, docs);
      if (COUNTED_FACETS.has(facet)) counted.set(docs, number);
    });
    this.tallies = new Tallies(data.tallies, counted, data.facets.length);
  }

  /** Unpacks in slices, so that requests are served in between. */
  static async load(data: IndexData): Promise<WorkIndex> {
    const terms: string[] = [];
    for (const part of data.vocabulary) {
      terms.push(...part.split('\n'));
      await letOthersRun();
    }
    const bitmaps = new Map<number, Bitmap>();
    for (const [at, key] of data.termBitmaps.keys.entries()) {
      bitmaps.set(key, unpack(listAt(data.termBitmaps.packed, at)));
      if (at % BITMAPS_PER_SLICE === 0) await letOthersRun();
    }
    return new WorkIndex(data, new TermIndex(new Vocabulary(terms), data.postings, bitmaps, data.texts));
  }

  /** How many documents differ from what was built. */
  get overlaySize(): number {
    return this.changedCards.size;
  }

  get hasRetired(): boolean {
    return this.live.size < this.numbers.id.length;
  }

  facet(facet: Facet, value: string): Bitmap {
    return this.facets[facet].get(value) ?? NONE;
  }

  card(doc: number): Card {
    const { cardBytes, cardBounds } = this;
    return JSON.parse(
      this.changedCards.get(doc) ?? cardBytes.toString('utf8', cardBounds[2 * doc], cardBounds[2 * doc + 1]),
    );
  }

  sortKey(order: FixedOrder, doc: number): SortKey {
    return this.addedSortKeys[order][doc - this.builtSize] ?? SORT_KEYS[order](this.card(doc));
  }

  /** The works that the clock has made out of date: a loan has run out, or is now 30 days old. */
  expiredWorks(now: number): number[] {
    if (now < this.nextExpiry) return [];
    const until = this.numbers.until.filled();
    const expired: number[] = [];
    let soonest = Infinity;
    for (let doc = 0; doc < until.length; doc++) {
      if (until[doc]! <= now) expired.push(this.numbers.id.values[doc]!);
      else if (until[doc]! < soonest) soonest = until[doc]!;
    }
    this.nextExpiry = soonest;
    return expired;
  }

  /** Brings one work up to date; without `work`, it has left the catalogue. */
  update(workId: number, work: Work | undefined): void {
    this.version++;
    const [doc] = this.workIds.docsOf(workId);
    if (doc !== undefined && this.live.has(doc)) {
      for (const facet of STOCK_FACETS) for (const docs of this.facets[facet].values()) docs.remove(doc);
      if (work?.fingerprint === this.numbers.fingerprint.values[doc]) return this.restock(doc, work!);
      this.live.remove(doc);
      this.numbers.until.values[doc] = Infinity;
    }
    if (work) this.restock(this.append(work), work);
  }

  private append(work: Work): number {
    const doc = this.numbers.id.length;
    for (const name of NUMBERS) this.numbers[name].push(work[name]);
    for (const order of FIXED_ORDERS) this.addedSortKeys[order].push(SORT_KEYS[order](work.card));
    for (const docs of [this.live, this.added, this.moved]) docs.add(doc);
    const { terms, keys } = textOf(work.titles);
    this.terms.add(doc, terms);
    for (const key of keys) this.keys.add(key, doc);
    this.workIds.add(work.id, doc);
    return doc;
  }

  private restock(doc: number, work: Work): void {
    if (this.numbers.weight.values[doc] !== work.weight) this.moved.add(doc);
    for (const name of NUMBERS) this.numbers[name].values[doc] = work[name];
    this.nextExpiry = Math.min(this.nextExpiry, work.until);
    this.changedCards.set(doc, JSON.stringify(work.card));
    for (const [facet, value] of work.facets) {
      const values = this.facets[facet];
      if (!values.has(value)) values.set(value, new Bitmap());
      values.get(value)!.add(doc);
    }
    const counted = work.facets.filter(([facet]) => COUNTED_FACETS.has(facet));
    this.tallies.place(
      doc,
      counted.map(([facet, value]) => this.facet(facet, value)),
    );
  }
}
