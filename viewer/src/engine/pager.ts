import { BookMap } from '../book/map';
import { SNIPPET_LENGTH, type Look, type PagedBook, type PageReport, type Spot, type Step } from '../protocol';
import type { Size } from '../zoom';
import type { Section } from './section';
import type { Sections } from './sections';
import { Stage, uncoveredBy, type Scene } from './stage';

/** Neighbours are laid out after the page has come to rest, so that this never delays a turn. */
const LOOK_AHEAD_AFTER_MS = 120;
const INSIDE_WORD = /^\p{L}\S$/u;

/** A section remembers where its pages start, once it has been asked. */
function findStarts(section: Section, pages: number[]): void {
  for (const page of pages) if (page >= 0 && page < section.pages) section.startOf(page);
}

const textAround = ({ frames }: Section, { part }: Spot): string =>
  frames.find((frame) => frame.part === part)!.index.text;

/** Keeps the reader's place, and the page that shows it. */
export class Pager {
  readonly rightward: Step;
  section?: Section;
  private page = 0;
  private pulled = 0;
  private size!: Size;
  private look!: Look;
  private timer?: ReturnType<typeof setTimeout>;
  private readonly stage = new Stage();
  private readonly map: BookMap;

  constructor(
    private readonly book: PagedBook,
    private place: Spot,
    private readonly sections: Sections,
    private readonly report: (report: PageReport) => void,
  ) {
    this.map = new BookMap(book);
    this.rightward = book.direction === 'rtl' ? -1 : 1;
  }

  /** Lays the book out afresh, out of sight, and then shows the page that holds the place. */
  async arrange(look: Look, size: Size): Promise<void> {
    this.look = look;
    this.size = size;
    this.sections.arrange(this.book, look, size);
    await this.goTo(this.place, 'layout');
  }

  async goTo(spot: Spot, cause: 'jump' | 'layout'): Promise<void> {
    const section = await this.sections.load(spot.part);
    const { page, place } = section.find(spot);
    // The slider names any character at all. A bookmark made there should not start with half a word.
    const loose =
      cause === 'jump' &&
      spot.anchor === undefined &&
      INSIDE_WORD.test(textAround(section, place).slice(place.offset - 1, place.offset + 1));
    this.show(section, page, loose ? section.startOf(page) : place, cause, 0);
  }

  async turn(step: Step): Promise<void> {
    let { section } = this;
    if (!section) return;
    let page = this.page + step;
    if (page < 0 || page >= section.pages) {
      const part = this.sections.beyond(section, step);
      if (part === undefined) return this.letGo();
      section = this.sections.beside(section, step) ?? (await this.sections.load(part));
      page = step > 0 ? 0 : section.pages - 1;
    }
    this.show(section, page, section.startOf(page), 'turn', this.pulled + step * this.rightward * this.size.width);
  }

  pull(distance: number): void {
    this.pulled = distance;
    if (this.section) this.stage.pull(this.scene(), distance);
  }

  /** The step that a swipe of this distance asks for. */
  stepFor(distance: number): Step {
    return uncoveredBy(this, distance);
  }

  /** Lets a page that was pulled fall back. */
  letGo(): void {
    if (this.section) this.settleFrom(this.pulled);
  }

  get showsFixedPage(): boolean {
    return Boolean(this.book.parts[this.place.part]!.fixed);
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  private settleFrom(distance: number): void {
    this.pulled = 0;
    if (distance && this.look.animate) this.stage.glide(this.scene(), distance);
    else this.stage.rest(this.scene());
  }

  private scene(): Scene {
    const section = this.section!;
    const beside = (step: Step): Section | undefined => this.sections.beside(section, step);
    return { section, page: this.page, width: this.size.width, rightward: this.rightward, beside };
  }

  private show(section: Section, page: number, place: Spot, cause: PageReport['cause'], from: number): void {
    const hadFocus = this.section?.frames.some((frame) => frame.document.hasFocus());
    this.section = section;
    this.page = page;
    this.place = place;
    const report = this.describe(section, cause);
    this.sections.keepAround(section);
    this.settleFrom(from);
    if (hadFocus) section.frames[0]!.element.focus({ preventScroll: true });
    this.report(report);
    this.stop();
    this.timer = setTimeout(() => void this.lookAhead(section), LOOK_AHEAD_AFTER_MS);
  }

  /** Does ahead of time what the next turn, either way, would have to do. */
  private async lookAhead(section: Section): Promise<void> {
    findStarts(section, [this.page + 2, this.page - 1]);
    for (const step of [1, -1] as const) {
      const part = this.sections.beyond(section, step);
      if (this.section !== section || part === undefined || this.sections.beside(section, step)) continue;
      // A part that cannot be read is reported when the reader turns to it.
      const neighbour = await this.sections.load(part).catch(() => {});
      if (!neighbour || this.section !== section) continue;
      findStarts(neighbour, step > 0 ? [0, 1] : [neighbour.pages - 1]);
      this.stage.seat(this.scene(), step);
    }
  }

  private describe(section: Section, cause: PageReport['cause']): PageReport {
    const { page, place } = this;
    const onLast = page === section.pages - 1;
    const after = { part: section.frames.at(-1)!.part + 1, offset: 0 };
    return {
      cause,
      place,
      text: textAround(section, place).slice(place.offset, place.offset + SNIPPET_LENGTH),
      first: page ? section.startOf(page) : { part: section.frames[0]!.part, offset: 0 },
      next: onLast ? after : section.startOf(page + 1),
      pagesLeft: this.pagesLeft(section, after),
      atStart: page === 0 && section.frames[0]!.part === 0,
      atEnd: onLast && after.part === this.book.parts.length,
    };
  }

  private pagesLeft(section: Section, after: Spot): number {
    const end = this.map.chapterEnd(this.place);
    const { part } = this.place;
    if (this.book.parts[part]!.fixed) return Math.max(end.part - after.part, 0);
    if (end.part === part) {
      const { page, place } = section.find(end);
      const lastPage = section.startOf(page).offset < place.offset ? page : page - 1;
      return Math.max(lastPage - this.page, 0) * section.across;
    }
    const charsPerPage = Math.max(this.book.parts[part]!.chars / section.pages, 100);
    const beyond = Math.round((this.map.positionOf(end) - this.map.positionOf(after)) / charsPerPage);
    return (section.pages - 1 - this.page + beyond) * section.across;
  }
}
