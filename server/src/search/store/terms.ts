import { Bitmap, NONE, union } from './bitmaps';
import { listAt, type Lists, type Postings } from './column';
import { Vocabulary } from './vocabulary';

export const NO_TERM = 2 ** 31 - 1;

/** Names the bitmap kept for the terms `from` up to `to`: a frequent term, or all that share a frequent prefix. */
export const rangeKey = (from: number, to: number): number => from * 2 ** 26 + to;

/** Which works hold which terms: the built part, and an overlay of the works indexed since. */
export class TermIndex {
  private readonly overlayVocabulary = new Vocabulary();
  private readonly overlay = new Map<string, { id: number; docs: number[] }>();
  private readonly overlayTexts = new Map<number, Int32Array>();
  /** Terms that the built part lacks. They are numbered on from its last. */
  private readonly newTerms: string[] = [];

  constructor(
    private readonly vocabulary: Vocabulary,
    private readonly postings: Postings,
    private readonly bitmaps: Map<number, Bitmap>,
    private readonly texts: Lists<Int32Array>,
  ) {}

  idOf(term: string): number {
    const place = this.vocabulary.placeOf(term);
    return this.vocabulary.terms[place] === term ? place : (this.overlay.get(term)?.id ?? NO_TERM);
  }

  /** Tells by a term's number whether it starts with `prefix`. */
  prefixTest(prefix: string): (id: number) => boolean {
    const [from, to] = this.vocabulary.startingWith(prefix);
    const built = this.vocabulary.terms.length;
    return (id) => (id < built ? id >= from && id < to : this.newTerms[id - built]!.startsWith(prefix));
  }

  /** The work's field marks and term numbers. */
  textOf(doc: number): Int32Array {
    return doc < this.texts.bounds.length / 2 ? listAt(this.texts, doc) : this.overlayTexts.get(doc)!;
  }

  /** Includes works that have since been edited or removed. */
  docsWith(term: string, asPrefix: boolean): Bitmap {
    const rangeIn = (vocabulary: Vocabulary): [number, number] => {
      if (asPrefix) return vocabulary.startingWith(term);
      const place = vocabulary.placeOf(term);
      return [place, vocabulary.terms[place] === term ? place + 1 : place];
    };
    const built = this.builtDocs(...rangeIn(this.vocabulary));
    const recent = this.overlayVocabulary.terms.slice(...rangeIn(this.overlayVocabulary));
    if (!recent.length) return built;
    const docs: number[] = [];
    for (const term of recent) for (const doc of this.overlay.get(term)!.docs) docs.push(doc);
    return union([built, new Bitmap(Uint32Array.from(docs))]);
  }

  private builtDocs(from: number, to: number): Bitmap {
    if (from === to) return NONE;
    const { docs, starts } = this.postings;
    return this.bitmaps.get(rangeKey(from, to)) ?? new Bitmap(docs.subarray(starts[from], starts[to]));
  }

  near(word: string, edits: number, partial: boolean): string[] {
    return [
      ...new Set([this.vocabulary, this.overlayVocabulary].flatMap((terms) => [...terms.near(word, edits, partial)])),
    ];
  }

  add(doc: number, terms: (string | number)[]): void {
    const ids = terms.map((term) => (typeof term === 'number' ? term : this.post(term, doc)));
    this.overlayTexts.set(doc, Int32Array.from(ids));
  }

  private post(term: string, doc: number): number {
    let entry = this.overlay.get(term);
    if (!entry) {
      const known = this.idOf(term);
      entry = { id: known === NO_TERM ? this.vocabulary.terms.length + this.newTerms.push(term) - 1 : known, docs: [] };
      this.overlay.set(term, entry);
      this.overlayVocabulary.insert(term);
    }
    if (entry.docs.at(-1) !== doc) entry.docs.push(doc);
    return entry.id;
  }
}
