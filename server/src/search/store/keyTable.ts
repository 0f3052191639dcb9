import { floats, integers, type Column } from './column';

export interface KeyTableData {
  /** For each bucket, its newest entry, or -1. */
  heads: Int32Array;
  next: Int32Array;
  keys: Float64Array;
  docs: Int32Array;
}

const MIN_BUCKETS = 2 ** 14;

/** A hash table from whole numbers to documents, in typed arrays: a million entries cost the collector nothing. */
export class KeyTable {
  private readonly heads: Int32Array;
  private readonly next: Column<Int32Array>;
  private readonly keys: Column<Float64Array>;
  private readonly docs: Column<Int32Array>;

  constructor(data: KeyTableData) {
    this.heads = data.heads;
    this.next = integers(data.next);
    this.keys = floats(data.keys);
    this.docs = integers(data.docs);
  }

  static sizedFor(entries: number): KeyTable {
    const heads = new Int32Array(Math.max(MIN_BUCKETS, entries) | 1).fill(-1);
    const table = new KeyTable({ heads, next: new Int32Array(), keys: new Float64Array(), docs: new Int32Array() });
    for (const column of [table.next, table.keys, table.docs]) column.reserve(entries);
    return table;
  }

  add(key: number, doc: number): void {
    const bucket = key % this.heads.length;
    this.next.push(this.heads[bucket]!);
    this.heads[bucket] = this.keys.length;
    this.keys.push(key);
    this.docs.push(doc);
  }

  /** The last added comes first. */
  docsOf(key: number): number[] {
    const docs: number[] = [];
    for (let entry = this.heads[key % this.heads.length]!; entry >= 0; entry = this.next.values[entry]!) {
      if (this.keys.values[entry] === key) docs.push(this.docs.values[entry]!);
    }
    return docs;
  }

  data(): KeyTableData {
    return { heads: this.heads, next: this.next.filled(), keys: this.keys.filled(), docs: this.docs.filled() };
  }
}
