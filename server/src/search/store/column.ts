type Numbers = Uint8Array | Int32Array | Uint32Array | Float64Array;

/** A typed array that grows. The room beyond `length` is never touched, so it takes no memory. */
export class Column<Values extends Numbers> {
  constructor(
    public values: Values,
    public length = values.length,
  ) {}

  reserve(more: number): void {
    if (this.length + more <= this.values.length) return;
    const grown = new (this.values.constructor as new (length: number) => Values)((this.length + more) * 2);
    grown.set(this.filled());
    this.values = grown;
  }

  push(value: number): void {
    this.reserve(1);
    this.values[this.length++] = value;
  }

  filled(): Values {
    return this.values.subarray(0, this.length) as Values;
  }
}

export const floats = (values: Float64Array = new Float64Array()): Column<Float64Array> => new Column(values);
export const integers = (values: Int32Array = new Int32Array()): Column<Int32Array> => new Column(values);

/** Many lists in one array: list `n` runs from `bounds[2n]` to `bounds[2n + 1]`. */
export interface Lists<Values extends Numbers> {
  values: Values;
  bounds: Uint32Array;
}

export function listAt<Values extends Numbers>({ values, bounds }: Lists<Values>, at: number): Values {
  return values.subarray(bounds[2 * at], bounds[2 * at + 1]) as Values;
}

/** Collects lists as they arrive, to be numbered in another order afterwards. */
export class ListWriter<Values extends Numbers> extends Column<Values> {
  private readonly ends = integers();

  endList(): void {
    this.ends.push(this.length);
  }

  /** `order` gives the arrival number of each list. */
  arrange(order: Uint32Array): Lists<Values> {
    const bounds = new Uint32Array(order.length * 2);
    order.forEach((arrival, at) => {
      bounds[2 * at] = arrival && this.ends.values[arrival - 1]!;
      bounds[2 * at + 1] = this.ends.values[arrival]!;
    });
    return { values: this.filled(), bounds };
  }
}

/** For each value, the lists that hold it, ascending: value `v` has `docs` from `starts[v]` to `starts[v + 1]`. */
export interface Postings {
  docs: Uint32Array;
  starts: Uint32Array;
}

/** A counting sort. Negative values are passed over. */
export function invert({ values, bounds }: Lists<Int32Array>, distinctValues: number): Postings {
  const forEachPair = (visit: (value: number, doc: number) => void): void => {
    const lastDoc = new Int32Array(distinctValues).fill(-1);
    for (let doc = 0; doc < bounds.length / 2; doc++) {
      for (let at = bounds[2 * doc]!; at < bounds[2 * doc + 1]!; at++) {
        const value = values[at]!;
        if (value < 0 || lastDoc[value] === doc) continue;
        lastDoc[value] = doc;
        visit(value, doc);
      }
    }
  };
  const starts = new Uint32Array(distinctValues + 1);
  forEachPair((value) => starts[value + 1]!++);
  for (let value = 0; value < distinctValues; value++) starts[value + 1]! += starts[value]!;
  const docs = new Uint32Array(starts[distinctValues]!);
  const next = starts.slice();
  forEachPair((value, doc) => (docs[next[value]!++] = doc));
  return { docs, starts };
}
