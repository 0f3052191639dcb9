import { Bitmap } from './bitmaps';
import type { Lists } from './column';

/** Past this many works, intersecting bitmaps is quicker than visiting each work. */
const VISIT_UP_TO = 1200;

/** Each built work's counted facet values, by number: work `n` has `values` from `starts[n]` to `starts[n + 1]`. */
export interface TallyData {
  values: Uint16Array | Uint32Array;
  starts: Uint32Array;
}

/** Copies the lists end to end in their own order, each value once, leaving out the values that are not `counted`. */
export function packTallies({ values, bounds }: Lists<Int32Array>, counted: boolean[]): TallyData {
  const packed = new (counted.length > 2 ** 16 ? Uint32Array : Uint16Array)(values.length);
  const starts = new Uint32Array(bounds.length / 2 + 1);
  const lastDoc = new Int32Array(counted.length).fill(-1);
  let length = 0;
  for (let doc = 0; doc < starts.length - 1; doc++) {
    for (let at = bounds[2 * doc]!; at < bounds[2 * doc + 1]!; at++) {
      const value = values[at]!;
      if (counted[value] && lastDoc[value] !== doc) packed[length++] = value;
      lastDoc[value] = doc;
    }
    starts[doc + 1] = length;
  }
  return { values: packed.subarray(0, length), starts };
}

/** Counts how many of some works are in each facet's bitmap. For few works, one pass over them counts every facet. */
export class Tallies {
  private readonly changed = new Bitmap();
  private readonly changedValues = new Map<number, number[]>();

  /** `numbers` gives the number in `built` of each counted bitmap. Later values are numbered on from `size`. */
  constructor(
    private readonly built: TallyData,
    private readonly numbers: Map<Bitmap, number>,
    private size: number,
  ) {}

  /** Records the counted bitmaps that a work is now in. */
  place(doc: number, bitmaps: Bitmap[]): void {
    for (const bitmap of bitmaps) if (!this.numbers.has(bitmap)) this.numbers.set(bitmap, this.size++);
    this.changed.add(doc);
    this.changedValues.set(doc, [...new Set(bitmaps.map((bitmap) => this.numbers.get(bitmap)!))]);
  }

  /** A function that gives the size of any bitmap's intersection with `among`. */
  within(among: Bitmap): (docs: Bitmap) => number {
    if (among.size > VISIT_UP_TO) return (docs) => among.andCardinality(docs);
    const counts = new Uint32Array(this.size);
    const { values, starts } = this.built;
    const hasChanged = among.intersects(this.changed);
    const built = (hasChanged ? Bitmap.andNot(among, this.changed) : among).toUint32Array();
    for (let place = 0; place < built.length; place++) {
      const doc = built[place]!;
      for (let at = starts[doc]!, end = starts[doc + 1]!; at < end; at++) counts[values[at]!]!++;
    }
    for (const doc of hasChanged ? Bitmap.and(among, this.changed).toUint32Array() : []) {
      for (const value of this.changedValues.get(doc)!) counts[value]!++;
    }
    return (docs) => {
      const number = this.numbers.get(docs);
      return number === undefined ? among.andCardinality(docs) : counts[number]!;
    };
  }
}
