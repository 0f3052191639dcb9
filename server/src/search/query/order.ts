import { compareKeys, type FixedOrder } from '../sortKeys';
import { Bitmap, firstOf } from '../store/bitmaps';
import type { WorkIndex } from '../workIndex';

export type Order = FixedOrder | 'popularity';
type Compare = (one: number, other: number) => number;

/** The `count` first of `docs`, in order, without sorting them all. */
export function smallest(docs: Iterable<number>, count: number, compare: Compare): number[] {
  const kept: number[] = [];
  let worst: number | undefined;
  for (const doc of docs) {
    if (worst !== undefined && compare(doc, worst) > 0) continue;
    if (kept.push(doc) < 2 * count) continue;
    kept.sort(compare).length = count;
    worst = kept.at(-1);
  }
  return kept.sort(compare).slice(0, count);
}

function comparing(index: WorkIndex, order: Order): Compare {
  const [ids, weights] = [index.numbers.id.values, index.numbers.weight.values];
  if (order === 'popularity') return (one, other) => weights[other]! - weights[one]! || ids[one]! - ids[other]!;
  return (one, other) => compareKeys(index.sortKey(order, one), index.sortKey(order, other)) || ids[one]! - ids[other]!;
}

/** The `count` first of documents that still stand where the build put them. */
function firstBuilt(index: WorkIndex, docs: Bitmap, order: Order, count: number): ArrayLike<number> {
  if (order === 'popularity') return firstOf(docs, count);
  const { docs: ordered, places } = index.orders[order];
  // Where matches are dense, walking down the order meets enough of them sooner than placing them all.
  const found: number[] = [];
  const steps = docs.size / 8;
  if ((count * ordered.length) / docs.size < steps) {
    for (let place = 0; place < steps; place++) {
      if (docs.has(ordered[place]!) && found.push(ordered[place]!) === count) return found;
    }
  }
  const taken = new Bitmap(docs.toUint32Array().map((doc) => places[doc]!));
  return firstOf(taken, count).map((place) => ordered[place]!);
}

/** Places `from` up to `to` of two ordered lists merged. */
function mergedSlice(one: ArrayLike<number>, other: number[], from: number, to: number, compare: Compare): number[] {
  let low = Math.max(0, from - other.length);
  for (let high = Math.min(from, one.length); low < high;) {
    const middle = (low + high) >>> 1;
    if (compare(one[middle]!, other[from - middle - 1]!) < 0) low = middle + 1;
    else high = middle;
  }
  const slice: number[] = [];
  for (let inOne = low, inOther = from - low; slice.length < to - from;) {
    const oneIsNext = inOther >= other.length || (inOne < one.length && compare(one[inOne]!, other[inOther]!) < 0);
    slice.push(oneIsNext ? one[inOne++]! : other[inOther++]!);
  }
  return slice;
}

/** The documents in places `from` up to `to` when `docs` are put in `order`. */
export function inOrder(index: WorkIndex, docs: Bitmap, order: Order, from: number, to: number): number[] {
  to = Math.min(to, docs.size);
  if (from >= to) return [];
  const compare = comparing(index, order);
  const unplaced = order === 'popularity' ? index.moved : index.added;
  if (!docs.intersects(unplaced)) return mergedSlice(firstBuilt(index, docs, order, to), [], from, to, compare);
  const recent = smallest(Bitmap.and(docs, unplaced).toUint32Array(), to, compare);
  return mergedSlice(firstBuilt(index, Bitmap.andNot(docs, unplaced), order, to), recent, from, to, compare);
}
