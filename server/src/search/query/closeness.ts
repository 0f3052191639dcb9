import type { TermIndex } from '../store/terms';
import { AUTHOR, CONTRIBUTOR, SERIES, SUBTITLE, TITLE } from '../text/fields';
import { ARTICLES } from '../text/words';

/** No popularity lifts a work from one tier into the next. */
const TIER = 100;
const EXACT_AUTHOR = 7 * TIER;
const EXACT_TITLE = 6 * TIER;
const TITLE_WITH_AUTHOR = 5 * TIER;
/** A query of one word, found whole in a title or a name. */
const WHOLE_WORD = 4 * TIER;
/** The words side by side in a title, or all in one name. */
const TOGETHER = 3 * TIER;
const SCATTERED = 2 * TIER;
/** Within a tier, each point is worth a doubling of loans. */
const POINTS = { sameArticle: 4, ownTitle: 5, titleStart: 2, wholeLastWord: 2, mainTitle: 1, firstAuthor: 2 };

/** Each query unit has a bit in a mask, so later units go unscored. */
const MAX_UNITS = 24;

/** Scores how closely works' titles and names match one query. */
export class Closeness {
  private readonly ids: number[];
  private readonly articles: number[];
  private readonly begunByLast?: (id: number) => boolean;
  private readonly count: number;
  /** The mask of every unit, and the bit above them that says the last was matched whole. */
  private readonly all: number;
  private readonly whole: number;
  /** For each word of the title being scored, the units that it matches. */
  private readonly masks: number[] = [];

  constructor(
    private readonly terms: TermIndex,
    units: string[],
    open: boolean,
  ) {
    this.ids = units.slice(0, MAX_UNITS).map((unit) => terms.idOf(unit));
    this.articles = ARTICLES.map((article) => terms.idOf(article));
    this.count = this.ids.length;
    this.whole = 1 << this.count;
    this.all = this.whole - 1;
    if (open) this.begunByLast = terms.prefixTest(units[this.count - 1]!);
  }

  of(doc: number): number {
    const text = this.terms.textOf(doc);
    let best = 0;
    let inNames = 0;
    let inTitles = 0;
    let at = 0;
    while (text[at] === AUTHOR || text[at] === CONTRIBUTOR) {
      const isAuthor = text[at] === AUTHOR;
      const start = ++at;
      let found = 0;
      for (; text[at]! >= 0; at++) found |= this.maskOf(text[at]!);
      inNames |= found;
      if ((found & this.all) === this.all) best = Math.max(best, this.ofName(found, at - start, isAuthor));
    }
    while (text[at] === TITLE) {
      const hasArticle = this.articles.includes(text[++at]!);
      let length = 0;
      let mainLength = -1;
      for (; text[at]! >= 0 || text[at] === SUBTITLE; at++) {
        if (text[at] === SUBTITLE) mainLength = length;
        else inTitles |= this.masks[length++] = this.maskOf(text[at]!);
      }
      if (inTitles)
        best = Math.max(best, this.ofTitle(mainLength < 0 ? length : mainLength, length, hasArticle, inNames));
    }
    let isSeries = false;
    while (text[at] === SERIES) {
      let length = 0;
      for (at++; text[at]! >= 0; at++) this.masks[length++] = this.maskOf(text[at]!);
      isSeries ||= length === this.count && this.runs(0, 0, length) && Boolean(this.masks[length - 1]! & this.whole);
    }
    // A series' books stand level with a companion called "Series: Something", and behind the one that it is named after.
    if (isSeries && best >= EXACT_TITLE) return Math.max(best, EXACT_TITLE + POINTS.sameArticle + POINTS.ownTitle);
    if (isSeries) return EXACT_TITLE + POINTS.sameArticle;
    return best || (((inNames | inTitles) & this.all) === this.all ? SCATTERED : 0);
  }

  private maskOf(id: number): number {
    const last = this.count - 1;
    let mask = id === this.ids[last] ? 3 << last : this.begunByLast?.(id) ? 1 << last : 0;
    for (let unit = 0; unit < last; unit++) if (id === this.ids[unit]) mask |= 1 << unit;
    return mask;
  }

  private together(lastMask: number): number {
    if (!(lastMask & this.whole)) return TOGETHER;
    return this.count === 1 ? WHOLE_WORD : TOGETHER + POINTS.wholeLastWord;
  }

  private ofName(found: number, length: number, isAuthor: boolean): number {
    if (isAuthor && found & this.whole && length === this.count && length > 1) return EXACT_AUTHOR;
    return this.together(found) + (isAuthor ? POINTS.firstAuthor : 0);
  }

  /** Whether `length` words of the title from `word` on are the query's units from `unit` on. */
  private runs(word: number, unit: number, length: number): boolean {
    for (let step = 0; step < length; step++) if (!(this.masks[word + step]! & (1 << (unit + step)))) return false;
    return true;
  }

  private ofTitle(mainLength: number, length: number, hasArticle: boolean, inNames: number): number {
    const { count, masks, all } = this;
    const lastStart = hasArticle && mainLength > 1 ? 1 : 0;
    for (let start = 0; start <= lastStart; start++) {
      const words = mainLength - start;
      if (words === count || length - start === count) {
        const isExact = this.runs(start, 0, count) && masks[start + count - 1]! & this.whole;
        if (isExact)
          return EXACT_TITLE + (start ? 0 : POINTS.sameArticle) + (length - start === count ? POINTS.ownTitle : 0);
      }
      if (words < count && words > 0) {
        const [after, before] = [all ^ ((1 << words) - 1), all >> words];
        if ((inNames & after) === after && this.runs(start, 0, words)) return TITLE_WITH_AUTHOR;
        if ((inNames & before) === before && this.runs(start, count - words, words)) return TITLE_WITH_AUTHOR;
      }
    }
    let best = 0;
    for (let start = 0; start + count <= length; start++) {
      if (!this.runs(start, 0, count)) continue;
      const place = (start <= lastStart ? POINTS.titleStart : 0) + (start < mainLength ? POINTS.mainTitle : 0);
      best = Math.max(best, this.together(masks[start + count - 1]!) + place);
    }
    return best;
  }
}
