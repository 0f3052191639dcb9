import { firstPassing } from '../book/map';
import type { Spot } from '../protocol';
import { isPlacedAside, SCROLLS } from './fit';
import { isText, type Atom, type TextIndex } from './textIndex';

/** The way that a part's pages follow one another inside its frame. */
export type Flow = 'right' | 'left' | 'down';

type Place = Omit<Spot, 'part'>;

/** The geometry of a part laid out in columns: which page a place is on, and which place a page starts with. */
export class Columns {
  readonly pages: number;
  private readonly root: HTMLElement;
  private readonly probe: Range;
  /** How far the pages of running text reach. */
  private readonly flowEnd: number;
  private readonly starts = new Map<number, Place>();

  /** The root must not be shifted yet. `pitch` is the distance from one page to the next. */
  constructor(
    private readonly document: Document,
    private readonly index: TextIndex,
    private readonly flow: Flow,
    private readonly pitch: number,
  ) {
    this.root = document.documentElement;
    this.probe = document.createRange();
    const body = document.body.getBoundingClientRect();
    this.flowEnd = Math.ceil((flow === 'down' ? body.height : body.width) / pitch) * pitch;
    const extent = flow === 'down' ? this.root.scrollHeight : this.root.scrollWidth;
    const laidOut = Math.max(Math.ceil((extent - 1) / pitch), 1);
    // A margin or a forced break can spill into a last page with nothing on it.
    let last = 0;
    for (let at = index.atoms.length - 1; at >= 0 && last < laidOut - 1; at--) {
      last = Math.max(last, this.lastPageOf(index.atoms[at]!) ?? 0);
    }
    this.pages = Math.min(last + 1, laidOut);
  }

  /** The page of a place, and the place itself as it should be saved. */
  find({ offset, pictures, anchor }: Place): { page: number; place: Place } {
    const { atoms } = this.index;
    const element = anchor === undefined ? null : this.document.getElementById(anchor);
    for (let at = element ? this.index.atomFrom(element) : this.index.atomAt(offset, pictures); atoms[at]; at++) {
      const atom = atoms[at]!;
      const found = this.firstDrawn(atom, element ? 0 : Math.max(offset - atom.offset, 0));
      if (found) return { page: Math.min(found.page, this.pages - 1), place: this.placeOf(at, found.within) };
    }
    return { page: this.pages - 1, place: { offset } };
  }

  startOf(page: number): Place {
    if (!this.starts.has(page)) this.starts.set(page, this.searchStart(page));
    return this.starts.get(page)!;
  }

  private searchStart(page: number): Place {
    const { atoms } = this.index;
    const reaches = (from: number): boolean => {
      for (let at = from; atoms[at]; at++) {
        const last = this.lastPageOf(atoms[at]!);
        if (last !== undefined) return last >= page;
      }
      return true;
    };
    const startIn = (at: number): Place | undefined => {
      const atom = atoms[at]!;
      if ((this.lastPageOf(atom) ?? -1) < page) return undefined;
      const from = firstPassing(atom.length, (within) => (this.firstDrawn(atom, within)?.page ?? page) >= page);
      const found = this.firstDrawn(atom, from);
      return found?.page === page ? this.placeOf(at, found.within) : undefined;
    };
    // Floats and table cells can be drawn out of order, so the search goes round if it has to.
    const likely = page ? firstPassing(atoms.length, reaches) : 0;
    for (let tried = 0; tried < atoms.length; tried++) {
      const place = startIn((likely + tried) % atoms.length);
      if (place) return place;
    }
    return { offset: page ? (atoms[likely]?.offset ?? this.index.text.length) : 0 };
  }

  private placeOf(at: number, within: number): Place {
    const offset = this.index.atoms[at]!.offset + within;
    const pictures = at - this.index.atomAt(offset);
    return pictures > 0 ? { offset, pictures } : { offset };
  }

  /** The first character of an atom, from an index on, that is drawn. */
  private firstDrawn({ node }: Atom, from: number): { within: number; page: number } | undefined {
    if (!isText(node)) {
      const page = this.pageOf(node, node.getClientRects()[0]);
      return page === undefined ? undefined : { within: 0, page };
    }
    for (let within = from; within < node.length; within++) {
      if (/[\s\udc00-\udfff]/.test(node.data[within]!)) continue;
      this.probe.setStart(node, within);
      this.probe.setEnd(node, within + (node.data.codePointAt(within)! > 0xffff ? 2 : 1));
      const page = this.pageOf(node, lastDrawn(this.probe.getClientRects()));
      if (page !== undefined) return { within, page };
    }
    return undefined;
  }

  private lastPageOf({ node }: Atom): number | undefined {
    if (!isText(node)) return this.pageOf(node, node.getClientRects()[0]);
    this.probe.selectNodeContents(node);
    return this.pageOf(node, lastDrawn(this.probe.getClientRects()));
  }

  /** Undefined for what is hidden, or placed off the page for screen readers alone. */
  private pageOf(node: Node, drawn: DOMRect | undefined): number | undefined {
    if (!drawn) return undefined;
    const box = node.parentElement!.closest(`[${SCROLLS}]`)?.getClientRects()[0] ?? drawn;
    const root = this.root.getBoundingClientRect();
    const [x, y] = [box.left + box.width / 2, box.top + box.height / 2];
    if (this.flow === 'down' && (x < root.left || x > root.right)) return undefined;
    const distance = { right: x - root.left, left: root.right - x, down: y - root.top }[this.flow];
    const hidden = distance < 0 || (distance > this.flowEnd && isPlacedAside(node.parentElement!));
    return hidden ? undefined : Math.floor(distance / this.pitch);
  }
}

/** A character at the start of a line can also have an empty box, or a hyphen's, on the line before. */
function lastDrawn(boxes: DOMRectList): DOMRect | undefined {
  for (let at = boxes.length - 1; at >= 0; at--) if (boxes[at]!.width && boxes[at]!.height) return boxes[at];
  return undefined;
}
