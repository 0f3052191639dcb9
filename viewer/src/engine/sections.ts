import type { Look, Mark, PagedBook, PartSource, Step } from '../protocol';
import type { Size } from '../zoom';
import { Fonts } from './fonts';
import { Frame } from './frame';
import { layOutFixed, layOutReflowing, type Section } from './section';
import { groupParts, showsTwoPages } from './spreads';

interface Entry {
  loading: Promise<Section>;
  section?: Section;
}

interface Needs {
  stage: HTMLElement;
  read(part: number): Promise<PartSource>;
  onNewFrame(frame: Frame): void;
}

/** Lays out sections on demand, on a small pool of frames, and keeps those that are near the reader. */
export class Sections {
  readonly fonts = new Fonts();
  private entries = new Map<number, Entry>();
  private outdated: Entry[] = [];
  private readonly frames: Frame[] = [];
  private readonly idle: Frame[] = [];
  private marks: Mark[] = [];
  private layout!: { book: PagedBook; look: Look; size: Size; groups: number[][] };

  constructor(private readonly needs: Needs) {}

  /** From now on sections are laid out this way. The old ones stay on screen until `keepAround`. */
  arrange(book: PagedBook, look: Look, size: Size): void {
    this.layout = { book, look, size, groups: groupParts(book, showsTwoPages(size)) };
    this.outdated.push(...this.entries.values());
    this.entries = new Map();
  }

  setMarks(marks: Mark[]): void {
    this.marks = marks;
    for (const { section } of this.entries.values()) section?.frames.forEach((frame) => frame.paint(marks));
  }

  /** The part that a step out of a section leads to, unless the book ends there. */
  beyond({ frames }: Section, step: Step): number | undefined {
    const part = frames[step > 0 ? frames.length - 1 : 0]!.part + step;
    return this.layout.book.parts[part] ? part : undefined;
  }

  /** The section beside another, if it is laid out already. */
  beside(section: Section, step: Step): Section | undefined {
    const part = this.beyond(section, step);
    return part === undefined ? undefined : this.entries.get(this.keyOf(part))?.section;
  }

  load(part: number): Promise<Section> {
    const { entries } = this;
    const key = this.keyOf(part);
    if (!entries.has(key)) {
      const entry: Entry = { loading: this.layOut(part).then((section) => (entry.section = section)) };
      entry.loading.catch(() => entries.delete(key));
      entries.set(key, entry);
    }
    return entries.get(key)!.loading;
  }

  /** Lets go of all but a section and its two neighbours. */
  keepAround(section: Section): void {
    const near = [section.frames[0]!.part, this.beyond(section, 1), this.beyond(section, -1)];
    const keys = near.map((part) => (part === undefined ? part : this.keyOf(part)));
    for (const [key, entry] of this.entries) {
      if (keys.includes(key)) continue;
      this.entries.delete(key);
      this.outdated.push(entry);
    }
    for (const { loading } of this.outdated.splice(0)) {
      loading.then(({ frames }) => this.release(frames)).catch(() => {});
    }
  }

  deselect(): void {
    for (const frame of this.frames) frame.document.getSelection()?.removeAllRanges();
  }

  private keyOf(part: number): number {
    return this.layout.groups[part]![0]!;
  }

  private async layOut(part: number): Promise<Section> {
    const { book, look, size, groups } = this.layout;
    const group = groups[part]!;
    const reading = Promise.all(group.map(this.needs.read));
    const frames = group.map(() => this.idle.pop() ?? this.newFrame());
    try {
      const sources = await reading;
      // With its main font at hand, a part is laid out once rather than twice.
      await this.fonts.ready;
      frames.forEach((frame, at) => frame.fill(group[at]!, book.parts[group[at]!]!, sources[at]!));
      for (const frame of frames) this.fonts.lend(frame.document, frame.index.text);
      const section = book.parts[part]!.fixed
        ? await layOutFixed(frames, book, size)
        : await layOutReflowing(frames[0]!, book.parts[part]!, look, size);
      for (const frame of frames) frame.paint(this.marks);
      return section;
    } catch (error) {
      this.release(frames);
      throw error;
    }
  }

  private release(frames: Frame[]): void {
    for (const frame of frames) frame.park();
    this.idle.push(...frames);
  }

  private newFrame(): Frame {
    const frame = new Frame(this.needs.stage);
    this.frames.push(frame);
    this.needs.onNewFrame(frame);
    return frame;
  }
}
