import type { BookPart, ContentsEntry } from '@library/domain/book';
import type { PagedBook, Spot } from '../protocol';

/** What a part with little or no text, such as a plate, counts for in progress. */
const LEAST_WEIGHT = 400;

export interface Chapter extends Spot {
  label: string;
  /** The label, with its parent's where it says little alone: "Part Two · IV". */
  name: string;
  depth: number;
}

export const compareSpots = (a: Spot, b: Spot): number =>
  a.part - b.part || a.offset - b.offset || (a.pictures ?? 0) - (b.pictures ?? 0);

/** The least index below `count` at which `passes`, or `count`. Once it passes, it must go on passing. */
export function firstPassing(count: number, passes: (index: number) => boolean): number {
  let [low, high] = [0, count];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The index of the last of the sorted `spots` that is not after `spot`, or -1. */
export const lastReached = (spots: Spot[], spot: Spot): number =>
  firstPassing(spots.length, (index) => compareSpots(spots[index]!, spot) > 0) - 1;

function flatten(entries: ContentsEntry[], depth: number, parent?: string): Chapter[] {
  return entries.flatMap(({ children, ...entry }) => {
    const name = parent && /^([IVXLC]+|\d+)\.?$/.test(entry.label) ? `${parent} · ${entry.label}` : entry.label;
    return [{ ...entry, name, depth }, ...flatten(children, depth + 1, entry.label)];
  });
}

const weightOf = (part: BookPart): number => Math.max(part.chars, LEAST_WEIGHT);

/** Where things are in a book, from its manifest alone. */
export class BookMap {
  /** The contents in the publisher's order. */
  readonly chapters: Chapter[];
  readonly length: number;
  private readonly parts: BookPart[];
  private readonly inReadingOrder: Chapter[];
  private readonly starts: number[];

  constructor({ parts, contents }: PagedBook) {
    this.parts = parts;
    this.chapters = flatten(contents, 0);
    this.inReadingOrder = [...this.chapters].sort(compareSpots);
    let length = 0;
    this.starts = parts.map((part) => (length += weightOf(part)) - weightOf(part));
    this.length = length;
  }

  /** How much of the book, of `length`, comes before a spot. */
  positionOf({ part, offset }: Spot): number {
    const within = this.parts[part];
    return within ? this.starts[part]! + (offset / (within.chars || 1)) * weightOf(within) : this.length;
  }

  fractionOf(spot: Spot): number {
    return this.positionOf(spot) / this.length;
  }

  spotAt(fraction: number): Spot {
    const position = Math.min(Math.max(fraction, 0), 1) * this.length;
    const part = firstPassing(this.starts.length, (index) => this.starts[index]! > position) - 1;
    const within = this.parts[part]!;
    return { part, offset: Math.round(((position - this.starts[part]!) / weightOf(within)) * within.chars) };
  }

  chapterAt(spot: Spot): Chapter | undefined {
    return this.inReadingOrder[lastReached(this.inReadingOrder, spot)];
  }

  /** The last chapter that starts before a spot. */
  chapterBefore(spot: Spot): Chapter | undefined {
    const chapters = this.inReadingOrder;
    return chapters[firstPassing(chapters.length, (index) => compareSpots(chapters[index]!, spot) >= 0) - 1];
  }

  /** Where the next chapter starts, or just past the last part. */
  chapterEnd(spot: Spot): Spot {
    return this.inReadingOrder[lastReached(this.inReadingOrder, spot) + 1] ?? { part: this.parts.length, offset: 0 };
  }
}
