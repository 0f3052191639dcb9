import { floats } from '../store/column';

export const recordOf = <Key extends string, Value>(
  keys: readonly Key[],
  make: (key: Key) => Value,
): Record<Key, Value> => Object.fromEntries(keys.map((key) => [key, make(key)])) as Record<Key, Value>;

export const upTo = (count: number): Uint32Array => new Uint32Array(count).map((_, at) => at);

export function inverse(order: Uint32Array): Uint32Array {
  const places = new Uint32Array(order.length);
  order.forEach((item, place) => (places[item] = place));
  return places;
}

/** Numbers works by popularity. Builders that are given the same works in the same order arrive at the same numbers. */
export class Numbering {
  private readonly ids = floats();
  private readonly weights = floats();

  add(id: number, weight: number): void {
    this.ids.push(id);
    this.weights.push(weight);
  }

  /** For each document number, the place in which its work was added. */
  arrivals(): Uint32Array {
    const [ids, weights] = [this.ids.filled(), this.weights.filled()];
    return upTo(ids.length).sort((one, other) => weights[other]! - weights[one]! || ids[one]! - ids[other]!);
  }
}
