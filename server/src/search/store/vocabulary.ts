export type TermRange = [from: number, to: number];

/** Terms in code-unit order, so those that share a prefix are neighbours and the list can be walked as a trie. */
export class Vocabulary {
  constructor(readonly terms: string[] = []) {}

  /** Where `term` is or would go. */
  placeOf(term: string, from = 0, to = this.terms.length): number {
    while (from < to) {
      const middle = (from + to) >>> 1;
      if (this.terms[middle]! < term) from = middle + 1;
      else to = middle;
    }
    return from;
  }

  insert(term: string): void {
    this.terms.splice(this.placeOf(term), 0, term);
  }

  startingWith(prefix: string): TermRange {
    const from = this.placeOf(prefix);
    return [from, this.placeOf(`${prefix}\uffff`, from)];
  }

  /** Among terms that agree before `depth`, the first whose character there is above `code`. */
  private after(code: number, depth: number, from: number, to: number): number {
    while (from < to) {
      const middle = (from + to) >>> 1;
      const term = this.terms[middle]!;
      if (term.length <= depth || term.charCodeAt(depth) <= code) from = middle + 1;
      else to = middle;
    }
    return from;
  }

  /** Splits terms that agree before `depth` by their next character. */
  forEachBranch(
    depth: number,
    from: number,
    to: number,
    visit: (from: number, to: number, code: number) => void,
  ): void {
    if (from < to && this.terms[from]!.length === depth) from++;
    while (from < to) {
      const code = this.terms[from]!.charCodeAt(depth);
      const end = this.after(code, depth, from + 1, to);
      visit(from, end, code);
      from = end;
    }
  }

  /**
   * The terms that `word` becomes with at most `edits` letters added, dropped, replaced or swapped.
   * With `partial`, also the beginnings of terms.
   */
  near(word: string, edits: number, partial: boolean): Set<string> {
    const found = new Set<string>();
    const walk = (from: number, to: number, depth: number, rest: string, left: number): void => {
      if (!left) {
        const wanted = this.terms[from]!.slice(0, depth) + rest;
        const term = this.terms[this.placeOf(wanted, from, to)];
        if (partial ? term?.startsWith(wanted) : term === wanted) found.add(wanted);
        return;
      }
      const tail = rest.slice(1);
      walk(from, to, depth, tail, rest ? left - 1 : 0);
      if (tail) walk(from, to, depth, tail[0]! + rest[0]! + tail.slice(1), left - 1);
      this.forEachBranch(depth, from, to, (first, end, code) => {
        if (rest) walk(first, end, depth + 1, tail, code === rest.charCodeAt(0) ? left : left - 1);
        walk(first, end, depth + 1, rest, left - 1);
      });
    };
    if (this.terms.length) walk(0, this.terms.length, 0, word, edits);
    return found;
  }
}
